import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import serveFiles from '@fastify/static';
import { ApiError } from '../errors.js';

/** Addresses that are never answered with the app's page, here or by the service worker. */
export const NOT_A_SCREEN = /^\/(account|assets|auth|health|protocol|sync)([/?]|$)/;
const FOR_GOOD = 'public, max-age=31536000, immutable';

/**
 * The service worker holds the hash of the page, so its own hash stands for the build. The usual tag, of size and
 * time, can be the same in two releases: a tarball gives every file one fixed time.
 * @param {string} root
 */
const tagOfBuild = (root) => `W/"${hash('sha256', readFileSync(path.join(root, 'sw.js')), 'base64url')}"`;

/**
 * Serves the browser app, whose screens all load the one page, and answers whatever no route does.
 * @param {import('fastify').FastifyInstance} app
 * @param {string} [root]
 */
export function serveWebApp(app, root) {
  if (root) {
    app.register(serveFiles, {
      root,
      preCompressed: true,
      etag: false,
      lastModified: false,
      setHeaders(reply) {
        const { url, headers } = reply.request;
        if (url.startsWith('/assets/')) return void reply.header('cache-control', FOR_GOOD);
        const etag = tagOfBuild(root);
        reply.headers({ etag, 'cache-control': 'no-cache' });
        if (headers['if-none-match'] === etag) reply.status(304);
      },
    });
  }
  app.setNotFoundHandler(({ method, url, headers }, reply) => {
    const isScreen = method === 'GET' && !NOT_A_SCREEN.test(url) && headers.accept?.includes('text/html');
    if (root && isScreen) return reply.sendFile('index.html');
    throw new ApiError(404, 'not_found', 'There is no such route.');
  });
}
