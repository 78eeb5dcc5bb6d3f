import { execSync } from 'node:child_process';
import { PASSWORD, until } from '../support/client';
import { lostToKills, readBesideWriters } from '../support/races';
import { aGoal, upsert } from '../support/records';
import { spawnServer } from '../support/serverProcess';
import { askPostgres, scratchStorage } from '../support/storage';

const email = 'ana@example.com';
let storage, servers;
beforeEach(async () => {
  storage = await scratchStorage();
});
afterEach(async () => {
  const codes = await Promise.all(servers.map((server) => server.stop()));
  await storage.remove();
  if (codes.some((code) => code !== 0)) throw new Error(`Stopped with ${codes}`);
});

/** Together, so that both find the database empty and only one may migrate it. */
async function startBoth(env) {
  servers = await Promise.all([0, 1].map(() => spawnServer({ env: { ...storage.env, ...env } })));
  return servers[0].newAccount(email);
}
const onEither = (length, call) =>
  Promise.all(Array.from({ length }, (_, turn) => call(servers[turn % 2], turn)));
const count = (replies, wanted) => replies.filter(({ status }) => status === wanted).length;
const logIn = ({ http }, password = PASSWORD) => http.post('/auth/login', { email, password });

/** The wait would end by itself, with false, only after 25 seconds. */
async function wakesAcross(account, [waitedOn, pushedTo]) {
  const since = (await waitedOn.as(account).pull()).data.cursor;
  const waiting = waitedOn.http.get('/sync/wait', { params: { since }, headers: account.headers });
  await waitedOn.as(account).copies();
  await pushedTo.as(account).seed([aGoal()]);
  return (await waiting).data.changed;
}

test('a reader misses nothing while 8 writers push to one account', async () => {
  await startBoth();
  const { written, read } = await readBesideWriters(servers);
  expect(read).toEqual(written);
});

test('a push to one wakes a device that waits on the other', async () => {
  const account = await startBoth();
  expect([await wakesAcross(account, servers), await wakesAcross(account, servers.toReversed())]).toEqual([
    true,
    true,
  ]);
});

test('limits and the quota hold across both', async () => {
  const account = await startBoth({ SYNC_RATE_LIMIT: '30', ACCOUNT_QUOTA_MB: '1' });
  const aFifth = () => Array.from({ length: 10 }, () => upsert(aGoal({ description: 'x'.repeat(20_000) })));
  expect(count(await onEither(10, (server) => server.as(account).push(aFifth())), 200)).toBe(5);
  expect(count(await onEither(30, (server) => server.as(account).pull({ limit: 1 })), 200)).toBe(20);
  expect(count(await onEither(16, (server) => logIn(server, 'a wrong password')), 401)).toBe(10);

  await onEither(12, ({ http }) => http.post('/auth/signup', { email, password: PASSWORD }));
  await onEither(2, (server) => server.newAccount());
  expect(servers.flatMap(({ output }) => output().match(/You already have/g) ?? [])).toHaveLength(5);
});

test('calls that race on one account take turns', async () => {
  const account = await startBoth();
  const signUps = await onEither(4, ({ http }) =>
    http.post('/auth/signup', { email: 'ben@example.com', password: PASSWORD }),
  );
  expect(count(signUps, 202)).toBe(4);

  const token = await servers[0].tokenMailedBy(() => servers[0].http.post('/auth/password-reset', { email }));
  let isReset = false;
  const renewals = onEither(6, async ({ http }) => {
    const replies = [];
    while (!isReset) replies.push(await http.post('/auth/refresh', { refreshToken: account.refreshToken }));
    return replies;
  });
  await servers[1].http.post('/auth/password-reset/confirm', { token, password: 'a new password' });
  isReset = true;
  expect(count((await renewals).flat(), 500)).toBe(0);
  const left = await askPostgres(
    `select kind from tokens where "userId" = '${account.user.id}'`,
    storage.env.DATABASE_URL,
  );
  expect(left).toEqual([]);
});

test('100 kills of either lose no acknowledged change', async () => {
  await startBoth();
  expect(await lostToKills(100, servers, storage.env)).toEqual([]);
}, 900_000);

test('both recover by themselves when PostgreSQL restarts', async () => {
  const account = await startBoth();
  const health = async () =>
    (await onEither(2, ({ http }) => http.get('/health'))).map(({ status }) => status);
  const acknowledged = [];
  let isWriting = true;
  const writers = onEither(4, async (server) => {
    while (isWriting) {
      const goal = aGoal();
      if ((await server.as(account).push([upsert(goal)])).status === 200) acknowledged.push(goal.id);
    }
  });
  await until(() => acknowledged.length > 20);

  // Only the PostgreSQL that scripts/with-postgres started is ours to stop. Any other just drops their connections.
  const control = process.env.POSTGRES_CONTROL;
  if (control) execSync(`${control} stop`);
  else
    await askPostgres(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
      storage.env.DATABASE_URL,
    );
  const meanwhile = control && (await health());
  if (control) execSync(`${control} start`, { stdio: 'ignore' });
  expect(meanwhile).toEqual(control && [503, 503]);

  await until(async () => `${await health()}` === '200,200');
  isWriting = false;
  await writers;
  expect((await account.copies()).map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  expect([await wakesAcross(account, servers), await wakesAcross(account, servers.toReversed())]).toEqual([
    true,
    true,
  ]);
});
