// Google and GitHub on loopback, shaped by their documented replies. It shows that this side handles
// them; it cannot show that the real services agree.
import { hash, randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';

const CLIENT = { id: 'test-client', secret: 'test-secret' };
const ISSUERS = { google: 'https://accounts.google.com', github: 'https://github.com/login/oauth' };
const encode = (json) => Buffer.from(JSON.stringify(json)).toString('base64url');

export async function startProviders() {
  const grants = new Map();
  const accessTokens = new Map();
  const providers = {
    /** Who is signed in at the provider, and what they will do. */
    person: { subject: 1, email: 'someone@gmail.com', isVerified: true, hd: undefined, cancels: false },
    /** Whom they pick instead, if the provider is told to let them choose. */
    chosenPerson: null,
    refusesCodes: false,
    /** `{ token, api }`, each 'hangs', 'stalls' (in the middle of its body), or an HTTP status to fail with. */
    faults: {},
    /** Replace fields of the callback's query. Undefined leaves one out. */
    answer: {},
    /** Replace claims of Google's ID token. Null sends no ID token. */
    claims: {},
  };
  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);

  const misbehave = (endpoint) => (_request, reply, done) => {
    const fault = providers.faults[endpoint];
    if (!fault) done();
    else if (fault === 'stalls') reply.raw.writeHead(200, { 'content-type': 'application/json' }).write('{');
    else if (fault !== 'hangs') reply.status(fault).type('text/html').send('<h1>Not now</h1>');
  };

  app.get('/:name/authorize', ({ params, query }, reply) => {
    const isValid =
      query.client_id === CLIENT.id &&
      query.code_challenge_method === 'S256' &&
      (params.name === 'github' || (query.response_type === 'code' && query.scope));
    if (!isValid) return reply.status(400).send('invalid_request');
    const person = (query.prompt === 'select_account' && providers.chosenPerson) || providers.person;
    const code = randomUUID();
    grants.set(code, { ...query, name: params.name, person });
    const answer = Object.entries({
      ...(person.cancels ? { error: 'access_denied' } : { code }),
      ...(params.name === 'google' && { scope: query.scope, authuser: '0', prompt: 'none' }),
      state: query.state,
      iss: ISSUERS[params.name],
      ...providers.answer,
    });
    return reply.redirect(
      `${query.redirect_uri}?${new URLSearchParams(answer.filter(([, value]) => value))}`,
    );
  });

  /** The grant of a valid token request. A code works once. */
  function redeem(name, body) {
    const grant = grants.get(body.code);
    grants.delete(body.code);
    const isValid =
      !providers.refusesCodes &&
      grant?.name === name &&
      body.client_id === CLIENT.id &&
      body.client_secret === CLIENT.secret &&
      body.redirect_uri === grant.redirect_uri &&
      grant.code_challenge === hash('sha256', body.code_verifier ?? '', 'base64url');
    return isValid && grant;
  }

  app.post('/google/token', { preHandler: misbehave('token') }, async ({ body }, reply) => {
    const grant = body.grant_type === 'authorization_code' && redeem('google', body);
    if (!grant) return reply.status(400).send({ error: 'invalid_grant' });
    const { subject, email, isVerified, hd } = grant.person;
    const scopes = grant.scope.split(' ');
    const now = Math.floor(Date.now() / 1000);
    const claims = {
      iss: ISSUERS.google,
      aud: CLIENT.id,
      azp: CLIENT.id,
      sub: String(subject),
      iat: now,
      exp: now + 3600,
      ...(scopes.includes('email') && { email, email_verified: isVerified, hd }),
      ...providers.claims,
    };
    const hasIdToken = scopes.includes('openid') && providers.claims;
    return {
      access_token: randomUUID(),
      token_type: 'Bearer',
      expires_in: 3599,
      scope: grant.scope,
      id_token: hasIdToken ? `${encode({ alg: 'RS256', typ: 'JWT' })}.${encode(claims)}.c2ln` : undefined,
    };
  });

  // GitHub refuses with HTTP 200, and answers in JSON only when asked to.
  app.post('/github/token', { preHandler: misbehave('token') }, async ({ body, headers }, reply) => {
    const grant = redeem('github', body);
    const token = randomUUID();
    if (grant) accessTokens.set(`Bearer ${token}`, grant);
    const answer = grant
      ? { access_token: token, token_type: 'bearer', scope: grant.scope }
      : { error: 'bad_verification_code' };
    if (headers.accept?.includes('application/json')) return answer;
    return reply.type('application/x-www-form-urlencoded').send(String(new URLSearchParams(answer)));
  });

  const githubApi = (route, answer) =>
    app.get(`/github${route}`, { preHandler: misbehave('api') }, async ({ headers }, reply) => {
      const grant = accessTokens.get(headers.authorization);
      if (!headers['user-agent']) return reply.status(403).send('A User-Agent header is required');
      if (!grant) return reply.status(401).send({ message: 'Bad credentials' });
      return answer(grant) || reply.status(404).send({ message: 'Not Found' });
    });
  githubApi('/user', ({ person }) => ({ id: person.subject, login: 'someone', email: null }));
  githubApi(
    '/user/emails',
    ({ person, scope }) =>
      scope === 'user:email' && [
        { email: 'old@example.com', primary: false, verified: true, visibility: null },
        { email: person.email, primary: true, verified: person.isVerified, visibility: 'private' },
      ],
  );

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
