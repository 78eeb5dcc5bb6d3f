import { cleanUp } from '../../server/database/cleanUp';
import { PASSWORD, until } from '../support/client';
import { startServer } from '../support/server';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const email = 'ana@example.com';
let server;
beforeEach(async () => {
  server = await startServer();
});
afterEach(() => {
  jest.restoreAllMocks();
  return server.stop();
});

const post = (path, body) => server.http.post(`/auth/${path}`, body);
const outcome = async (request) => request.then(({ status, data }) => [status, data.error].join(' ').trim());
const logIn = (password = PASSWORD) => outcome(post('login', { email, password }));
const signUp = (password = PASSWORD) => server.tokenMailedBy(() => post('signup', { email, password }));
const askForReset = () => server.tokenMailedBy(() => post('password-reset', { email }));
const refresh = async ({ refreshToken }) => (await post('refresh', { refreshToken })).data;
const wait = (ms) => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ms);

test('the verification page spends its link only with the right password', async () => {
  const token = await signUp();
  const form = (password) => post('verify', new URLSearchParams({ token, password }));
  expect((await server.http.get(`/auth/verify?token=${token}`)).data).toContain('type="password"');
  expect(await logIn()).toBe('403 email_unverified');
  expect((await form('not the password')).data).toContain('That is not the password.');
  expect((await form(PASSWORD)).data).toContain('Email verified');
  expect(await logIn()).toBe('200');
  expect(await outcome(post('verify', { token, password: PASSWORD }))).toBe('400 invalid_token');
});

test('a page never repeats what its address says', async () => {
  const { status, data } = await server.http.get('/auth/verify', { params: { token: '"><script>' } });
  expect([status, data.includes('<script>')]).toEqual([400, false]);
});

test('signing up again replaces an unverified password, and never a verified one', async () => {
  const token = await signUp('the first password');
  await signUp();
  expect(await outcome(post('verify', { token, password: 'the first password' }))).toBe(
    '401 invalid_credentials',
  );
  await post('verify', { token, password: PASSWORD });
  expect(await outcome(post('signup', { email, password: 'a third password' }))).toBe('202');
  expect([await logIn('a third password'), await logIn()]).toEqual(['401 invalid_credentials', '200']);
});

describe('asking for a new verification link', () => {
  const askAgain = (more) => server.tokenMailedBy(() => post('verification', { email, ...more }));
  const users = () => server.db.selectFrom('users').selectAll().execute();
  const subjects = () => server.output().match(/^.*(?=: http)/gm);

  test('mails one that works, and changes nothing about the account', async () => {
    await signUp();
    const before = await users();
    wait(2 * DAY);
    const token = await askAgain({ password: 'another password' });
    expect(await users()).toEqual(before);
    expect(await outcome(post('verify', { token, password: PASSWORD }))).toBe('200');
  });

  test('tells a verified address that it has an account, and mails an unknown one nothing', async () => {
    await server.newAccount(email);
    for (const address of ['nobody@example.com', email]) {
      expect(await post('verification', { email: address })).toMatchObject({ status: 202, data: {} });
    }
    await until(() => subjects().length > 1);
    expect(subjects().slice(1)).toEqual(['You already have a Goal Workspace account']);
  });

  test('gives none that outlives the unverified account', async () => {
    await signUp();
    wait(7 * DAY - 10 * MINUTE);
    const token = await askAgain();
    wait(10 * MINUTE);
    expect(await outcome(post('verify', { token, password: PASSWORD }))).toBe('400 invalid_token');
    await post('verification', { email });
    await server.http.get('/health');
    expect(subjects()).toHaveLength(2);
  });
});

test('a device can find out, with no sign-in, whether its account was deleted', async () => {
  const { user, headers } = await server.newAccount(email);
  const status = async () => (await post('account-status', { userId: user.id })).data;
  expect(await status()).toEqual({ exists: true });
  await server.http.delete('/account', { headers });
  await server.newAccount(email);
  expect(await status()).toEqual({ exists: false });
});

test('replies do not tell who has an account', async () => {
  await server.newAccount(email);
  for (const path of ['login', 'password-reset', 'verification', 'signup']) {
    const [known, unknown] = await Promise.all(
      [email, 'nobody@example.com'].map((address) =>
        post(path, { email: address, password: 'a wrong password' }),
      ),
    );
    expect([known.status, known.data]).toEqual([unknown.status, unknown.data]);
  }
});

test('passwords are stored as Argon2id, and tokens only as hashes', async () => {
  const { accessToken, refreshToken } = await server.newAccount(email);
  const user = await server.db.selectFrom('users').selectAll().executeTakeFirst();
  expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  expect(JSON.stringify(await server.db.selectFrom('tokens').selectAll().execute())).not.toMatch(
    new RegExp(`${accessToken}|${refreshToken}`),
  );
});

test('a reset ends every sign-in, clears the lock after ten wrong passwords, and works once', async () => {
  const account = await server.newAccount(email);
  const guesses = await Promise.all(Array.from({ length: 12 }, () => logIn('a wrong password')));
  expect(guesses.filter((guess) => guess === '401 invalid_credentials')).toHaveLength(10);
  expect(await logIn()).toBe('429 rate_limited');

  const token = await askForReset();
  const confirm = (password) => outcome(post('password-reset/confirm', { token, password }));
  expect([await confirm('short'), await confirm('a new password'), await confirm('yet another one')]).toEqual(
    ['400 invalid_request', '200', '400 invalid_token'],
  );
  expect([await outcome(account.pull()), (await refresh(account)).error]).toEqual([
    '401 invalid_token',
    'invalid_token',
  ]);
  expect(await logIn('a new password')).toBe('200');
});

test('the lock lifts after 15 minutes', async () => {
  await server.newAccount(email);
  for (let guess = 0; guess < 10; guess++) await logIn('a wrong password');
  wait(15 * MINUTE);
  expect(await logIn()).toBe('200');
});

test('a reset verifies the address', async () => {
  await signUp();
  await post('password-reset/confirm', { token: await askForReset(), password: 'a new password' });
  expect(await logIn('a new password')).toBe('200');
});

test('an old refresh token works until a successor is refreshed, and then ends the sign-in', async () => {
  const first = await server.newAccount(email);
  const [lost, received] = [await refresh(first), await refresh(first)];
  expect(await outcome(server.as(lost).pull())).toBe('200');
  const newest = await refresh(received);
  expect((await refresh(first)).error).toBe('invalid_token');
  expect([(await refresh(newest)).error, await outcome(server.as(newest).pull())]).toEqual([
    'invalid_token',
    '401 invalid_token',
  ]);
});

test('logout stops both tokens, and no other sign-in', async () => {
  const [leaving, staying] = [await server.newAccount(email), await server.logIn(email)];
  expect(await outcome(post('logout', { refreshToken: leaving.refreshToken }))).toBe('204');
  expect([
    (await refresh(leaving)).error,
    await outcome(leaving.pull()),
    await outcome(staying.pull()),
  ]).toEqual(['invalid_token', '401 invalid_token', '200']);
});

test('each token is good for its own purpose and lifetime only', async () => {
  const account = await server.newAccount(email);
  const token = await askForReset();
  expect(await outcome(server.as({ accessToken: account.refreshToken }).pull())).toBe('401 invalid_token');
  wait(15 * MINUTE);
  expect(await outcome(account.pull())).toBe('401 invalid_token');
  wait(15 * MINUTE);
  expect(await outcome(post('password-reset/confirm', { token, password: PASSWORD }))).toBe(
    '400 invalid_token',
  );
  wait(89 * DAY);
  const renewed = await refresh(account);
  expect(renewed.user).toEqual(account.user);
  wait(90 * DAY);
  expect((await refresh(renewed)).error).toBe('invalid_token');
});

test('expired tokens and accounts that were never verified are cleared away', async () => {
  await signUp();
  await server.newAccount();
  const counts = () =>
    Promise.all(
      ['users', 'sessions', 'tokens'].map(
        async (table) => (await server.db.selectFrom(table).selectAll().execute()).length,
      ),
    );
  const after = async (ms) => {
    wait(ms);
    await cleanUp(server.database, console.error);
    return counts();
  };
  expect([await after(0), await after(7 * DAY), await after(90 * DAY)]).toEqual([
    [2, 1, 3],
    [1, 1, 1],
    [1, 0, 0],
  ]);
});
