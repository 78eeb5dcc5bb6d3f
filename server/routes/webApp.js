import serveFiles from '@fastify/static';
import { ApiError } from '../errors.js';

/**
 * Serves the browser app, whose screens all load the one page, and answers whatever no route does.
 * @param {import('fastify').FastifyInstance} app
 * @param {string} [webRoot]
 */
export function serveWebApp(app, webRoot) {
  if (webRoot) app.register(serveFiles, { root: webRoot });
  app.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === 'GET' && !request.url.startsWith('/auth/');
    if (webRoot && isScreen && request.headers.accept?.includes('text/html'))
      return reply.sendFile('index.html');
    throw new ApiError(404, 'not_found', 'There is no such route.');
  });
}
