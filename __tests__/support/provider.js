// Google and GitHub on loopback, shaped by their documented replies. It shows that this side handles
// them; it cannot show that the real services agree.
import { hash, randomUUID } from 'node:crypto';
import Fastify from 'fastify';

const CLIENT = { id: 'test-client', secret: 'test-secret' };
const encode = (json) => Buffer.from(JSON.stringify(json)).toString('base64url');

export async function startProviders() {
  const grants = new Map();
  const accessTokens = new Set();
  const providers = {
    /** Who is signed in at the provider, and what they will do. */
    person: { subject: 1, email: 'someone@gmail.com', isVerified: true, hd: undefined, cancels: false },
    refusesCodes: false,
  };
  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, text) => Object.fromEntries(new URLSearchParams(text)),
  );

  app.get('/:name/authorize', ({ query }, reply) => {
    const code = randomUUID();
    if (query.client_id === CLIENT.id && query.code_challenge_method === 'S256') grants.set(code, query);
    const answer = providers.person.cancels ? { error: 'access_denied' } : { code };
    return reply.redirect(`${query.redirect_uri}?${new URLSearchParams({ ...answer, state: query.state })}`);
  });

  app.post('/:name/token', async ({ params, body, headers }, reply) => {
    const grant = grants.get(body.code);
    grants.delete(body.code);
    const isValid =
      !providers.refusesCodes &&
      headers.authorization === `Basic ${btoa(`${CLIENT.id}:${CLIENT.secret}`)}` &&
      grant?.redirect_uri === body.redirect_uri &&
      grant.code_challenge === hash('sha256', body.code_verifier, 'base64url');
    if (!isValid) {
      return params.name === 'github'
        ? { error: 'bad_verification_code' }
        : reply.status(400).send({ error: 'invalid_grant' });
    }
    const { subject, email, isVerified, hd } = providers.person;
    const claims = {
      iss: 'https://accounts.google.com',
      aud: CLIENT.id,
      sub: String(subject),
      email,
      email_verified: isVerified,
      hd,
    };
    const token = randomUUID();
    if (grant.scope.includes('email')) accessTokens.add(`Bearer ${token}`);
    const idToken =
      params.name === 'google' ? `${encode({ alg: 'RS256' })}.${encode(claims)}.c2ln` : undefined;
    return { access_token: token, token_type: 'bearer', id_token: idToken };
  });

  const onRequest = async ({ headers }, reply) =>
    accessTokens.has(headers.authorization) || reply.status(401).send({ message: 'Bad credentials' });
  app.get('/github/user', { onRequest }, async () => ({
    id: providers.person.subject,
    login: 'someone',
    email: null,
  }));
  app.get('/github/user/emails', { onRequest }, async () => [
    { email: 'old@example.com', primary: false, verified: true, visibility: null },
    {
      email: providers.person.email,
      primary: true,
      verified: providers.person.isVerified,
      visibility: 'private',
    },
  ]);

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const env = Object.fromEntries(
    ['GOOGLE', 'GITHUB'].flatMap((name) => [
      [`${name}_CLIENT_ID`, CLIENT.id],
      [`${name}_CLIENT_SECRET`, CLIENT.secret],
    ]),
  );
  function adjust(settings) {
    for (const [name, provider] of settings.providers) {
      provider.urls = {
        authorize: `${url}/${name}/authorize`,
        token: `${url}/${name}/token`,
        api: `${url}/${name}`,
      };
    }
  }
  return Object.assign(providers, { serverOptions: { env, adjust }, stop: () => app.close() });
}
