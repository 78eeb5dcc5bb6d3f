import { sql } from 'kysely';
import { PASSWORD } from '../support/client';
import { startServer } from '../support/server';

const email = "o'neil&lt@example.com";
const escaped = 'o&#39;neil&#38;lt@example.com';
const [VERIFY, RESET] = ['/auth/verify', '/auth/password-reset/confirm'];
const asBrowser = { headers: { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' } };
let server;
afterEach(() => server.stop());

const submit = (path, fields) => server.http.post(path, new URLSearchParams(fields));
const shown = ({ status, headers, data }) => [status, headers['content-type'], data];
const aPage = (status, text) => [status, 'text/html; charset=utf-8', expect.stringContaining(text)];

/** Starts a server, and returns the token of the link that opens `path`. */
async function linkTo(path, env) {
  server = await startServer({ env: { GOOGLE_CLIENT_ID: 'id', GOOGLE_CLIENT_SECRET: 'secret', ...env } });
  const ask = (call) => server.tokenMailedBy(() => server.http.post(call, { email, password: PASSWORD }));
  const token = await ask('/auth/signup');
  return path === VERIFY ? token : ask('/auth/password-reset');
}

describe.each([VERIFY, RESET])('%s', (path) => {
  test('names the account as text, for people and for password managers', async () => {
    const token = await linkTo(path);
    const { data } = await server.http.get(path, { params: { token } });
    expect(data).toContain(`<strong>${escaped}</strong>`);
    expect(data).toContain(`autocomplete="username" value="${escaped}"`);
    expect(shown(await submit(path, { token, password: PASSWORD }))).toEqual(aPage(200, escaped));
  });

  test('answers a form with a page past the rate limit, and JSON with JSON', async () => {
    const token = await linkTo(path, { AUTH_RATE_LIMIT: path === VERIFY ? '1' : '2' });
    const refused = await submit(path, { token, password: PASSWORD });
    expect(shown(refused)).toEqual(aPage(429, 'Too many attempts. Try again in a minute.'));
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    expect((await server.http.post(path, { token, password: PASSWORD })).data.error).toBe('rate_limited');
  });

  test('shows a page for a form that is empty or too large, and when the database fails', async () => {
    const token = await linkTo(path);
    expect(shown(await submit(path, {}))).toEqual(aPage(400, 'This link no longer works'));
    expect(shown(await submit(path, { password: 'x'.repeat(20_000) }))).toEqual(aPage(413, 'too large'));
    await sql`alter table tokens rename to lost`.execute(server.db);
    const failed = aPage(500, 'Try again soon.');
    expect(shown(await server.http.get(`${path}?token=${token}`, asBrowser))).toEqual(failed);
    expect(shown(await submit(path, { token, password: PASSWORD }))).toEqual(failed);
  });
});

test('the reset page changes the password only when its confirmation matches', async () => {
  const token = await linkTo(RESET);
  const password = 'caf\u00e9 au lait, please';
  for (const confirmation of ['cafe au lait, please', '']) {
    const { status, data } = await submit(RESET, { token, password, confirmation });
    expect(status).toBe(400);
    expect(data).toMatch(/name="confirmation"[^>]*><p [^>]*>The passwords do not match\./);
    expect(data).not.toContain('au lait');
  }
  await expect(server.logIn(email, password)).rejects.toThrow('invalid_credentials');
  await submit(RESET, { token, password, confirmation: password.normalize('NFD') });
  expect((await server.logIn(email, password)).user.email).toBe(email);
});

test('the script that shows a password is one that the policy allows', async () => {
  const token = await linkTo(RESET);
  const { data, headers } = await server.http.get(RESET, { params: { token } });
  expect(headers['content-security-policy']).not.toContain('script-src');
  const [, path] = data.match(/<script src="(\/[^"]+)"><\/script>/);
  expect(shown(await server.http.get(path))).toEqual([
    200,
    expect.stringContaining('text/javascript'),
    expect.stringContaining('Hide password'),
  ]);
});

test.each([
  ['/auth/oauth/google', 429, 'Too many attempts'],
  ['/auth/oauth/github/callback', 404, 'does not offer that provider'],
  ['/auth/oauth/google/callback?state=a&state=b', 400, 'That did not work'],
  ['/auth/oauth/%zz%3Cscript%3E', 400, 'That did not work'],
  ['/auth/password-reset/conf', 404, 'That did not work'],
])('%s shows a browser a page with its %i, and other callers JSON', async (path, status, text) => {
  await linkTo(VERIFY, { AUTH_RATE_LIMIT: '1' });
  for (let call = 0; call < 10; call++) await server.http.get(path);
  expect(shown(await server.http.get(path, asBrowser))).toEqual(aPage(status, text));
  expect(await server.http.get(path)).toMatchObject({ status, data: { error: expect.any(String) } });
});

test('no other call takes a form', async () => {
  server = await startServer();
  for (const call of ['signup', 'verification', 'password-reset', 'login', 'account-status']) {
    const { data } = await submit(`/auth/${call}`, { email, password: PASSWORD });
    expect(data).toEqual({ error: 'invalid_request', message: 'Send the body as application/json.' });
  }
});
