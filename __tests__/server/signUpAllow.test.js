import { PASSWORD } from '../support/client';
import { startServer } from '../support/server';

let server;
beforeEach(async () => {
  server = await startServer({
    env: { SIGNUP_ALLOW: ' Ana@Example.com, @Family.example;ben@example.com\n' },
  });
});
afterEach(() => server.stop());

const post = (path, body) => server.http.post(`/auth/${path}`, { password: PASSWORD, ...body });
const closed = { status: 403, data: { error: 'signup_closed' } };

test.each(['ANA@example.com', 'ben@example.com', 'anyone@family.example'])(
  '%s can create an account',
  async (email) => {
    expect((await server.newAccount(email)).user.email).toBe(email.toLowerCase());
  },
);

test.each(['carl@example.com', 'ana@example.com.au', 'a@notfamily.example', 'a@sub.family.example'])(
  '%s cannot',
  async (email) => {
    expect(await post('signup', { email })).toMatchObject(closed);
    expect(await server.db.selectFrom('users').selectAll().execute()).toEqual([]);
  },
);

test('leaving the list keeps an account, but no link finishes one that was not verified', async () => {
  const email = 'ben@example.com';
  await server.newAccount('ana@example.com');
  const verify = await server.tokenMailedBy(() => post('signup', { email }));
  const reset = await server.tokenMailedBy(() => post('password-reset', { email }));
  server.settings.signUpAllow.clear();
  expect(await post('verify', { token: verify })).toMatchObject(closed);
  expect(await post('password-reset/confirm', { token: reset })).toMatchObject(closed);
  expect((await post('login', { email: 'ana@example.com' })).status).toBe(200);
});
