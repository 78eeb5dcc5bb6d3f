import { PASSWORD } from '../support/client';
import { aCheckIn, aGoal, upsert } from '../support/records';
import { startServer } from '../support/server';
import { beforeEachRecord } from '../support/storage';

const POSTS = [
  'signup',
  'verify',
  'verification',
  'account-status',
  'login',
  'refresh',
  'logout',
  'password-reset',
  'password-reset/confirm',
  'oauth/exchange',
]
  .map((name) => `/auth/${name}`)
  .concat('/sync');
const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
const everyField = (json) =>
  `{${['email', 'password', 'token', 'refreshToken', 'code', 'codeVerifier', 'userId', 'changes'].map((name) => `"${name}":${json}`)}}`;

let server, account;
beforeAll(async () => {
  server = await startServer({ env: { GOOGLE_CLIENT_ID: 'id', GOOGLE_CLIENT_SECRET: 'secret' } });
  account = await server.newAccount();
});
afterAll(() => server.stop());

async function send(method, url, payload, type = 'application/json') {
  const reply = await server.app.inject({
    method,
    url,
    payload,
    headers: { ...account.headers, 'content-type': type },
  });
  return { status: reply.statusCode, ...(reply.headers['content-type']?.includes('json') && reply.json()) };
}

describe.each(POSTS)('POST %s', (url) => {
  test.each([
    ['cut-off JSON', '{"email":', /not valid JSON/],
    ['no body', '', /cannot be empty/],
    ['null', 'null', /Expected a JSON object/],
    ['no fields', '{}', /^\w+: /],
    ['wrong types', everyField('7'), /^\w+: /],
    ['deep nesting', everyField(nested(1000)), /^[\w.]+: /],
    ['a poisoned prototype', '{"__proto__":{"admin":true}}', /not valid JSON/],
  ])('%s gets 400 and the cause', async (_name, payload, cause) => {
    expect(await send('POST', url, payload)).toEqual({
      status: 400,
      error: 'invalid_request',
      message: expect.stringMatching(cause),
    });
  });

  test('another content type and an oversized body are refused', async () => {
    expect(await send('POST', url, '{}', 'text/xml')).toMatchObject({
      status: 400,
      message: 'Send the body as application/json.',
    });
    expect(await send('POST', url, everyField(nested(200_000)))).toMatchObject({
      status: 413,
      error: 'too_large',
    });
  });
});

test.each([
  ['GET', '/sync?limit=0', 400],
  ['GET', '/sync?limit=1e9', 400],
  ['GET', '/sync?since=a&since=b', 400],
  ['GET', '/sync?since=99999999999999999999.1', 410],
  ['GET', '/sync?mark=%00', 410],
  ['GET', '/auth/verify', 400],
  ['GET', '/auth/password-reset/confirm?token=a&token=b', 400],
  ['GET', '/auth/oauth/google', 400],
  ['GET', '/auth/oauth/google?state=s&code_challenge=short&client=app', 400],
  ['GET', '/auth/oauth/google/callback?state=a&state=b', 400],
  ['GET', '/auth/oauth/github', 404],
  ['GET', '/auth/oauth/__proto__/callback', 404],
  ['GET', '/auth/oauth/%zz', 400],
  ['PUT', '/health', 404],
  ['DELETE', '/account', 400, '{'],
])('%s %s gets %i', async (...[method, url, status, payload]) => {
  expect((await send(method, url, payload ?? (method === 'GET' ? undefined : '{}'))).status).toBe(status);
});

test('a push is refused past 500 changes, and survives half a million levels of nesting', async () => {
  expect((await account.push(Array.from({ length: 501 }, () => upsert(aGoal())))).data.error).toBe(
    'too_large',
  );
  const body = JSON.stringify({ changes: [upsert(aGoal({ title: 'DEEP' }))] }).replace(
    '"DEEP"',
    nested(500_000),
  );
  expect((await send('POST', '/sync', body)).results).toMatchObject([
    { status: 'rejected', error: 'title: Expected text.' },
  ]);
});

test('replies carry security headers, and are not cached', async () => {
  expect((await account.pull()).headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
  });
});

test('the log holds no check-in, password or token, on error paths too', async () => {
  const start = server.output().length;
  const checkIn = aCheckIn({ challenges: 'PRIVATE' });
  await account.push([upsert(checkIn), upsert({ ...checkIn, mood: 'PRIVATE' })]);
  await send('POST', '/sync', '{"mood": 2, PRIVATE');
  await server.http.post('/auth/login', { email: account.user.email, password: `${PASSWORD}!` });
  await server.http.get(`/auth/verify?token=${account.refreshToken}`);
  await server.http.get(`/PRIVATE/${account.accessToken}`);
  // A driver error that quotes what was being written.
  const mend = await beforeEachRecord(server.db, {
    sqlite: 'select raise(abort, new.json)',
    postgres: "raise '%', new.json",
  });
  const failed = await account.push([upsert(aCheckIn({ challenges: 'PRIVATE' }))]);
  await mend();

  expect([failed.status, JSON.stringify(failed.data).includes('PRIVATE')]).toEqual([500, false]);
  const lines = server.output().slice(start).trim().split('\n');
  expect(lines).toHaveLength(7);
  for (const line of lines)
    expect(line).toMatch(/^((GET|POST) (\*|[a-z/]+) \d{3} [\d.]+ms|Request failed: \w+ at [^{]+)$/);
});

test('a NUL in any text that reaches a query is refused or harmless', async () => {
  const statuses = [];
  for (const url of POSTS)
    statuses.push((await send('POST', url, everyField('"a\\u0000@example.com"'))).status);
  statuses.push((await send('POST', '/auth/logout', { refreshTokenHash: '\0' })).status);
  expect(statuses.filter((status) => status >= 500)).toEqual([]);
  const { data } = await account.push([{ ...upsert(aGoal()), entityId: '\0' }, upsert(aGoal())]);
  expect(data.results.map(({ status }) => status)).toEqual(['rejected', 'applied']);
});
