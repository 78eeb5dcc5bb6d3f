// A kill leaves the system's cache intact, so only a power cut would show a commit that is not durable.
// These check the two things that make one so.
import { sql } from 'kysely';
import { aGoal, upsert } from '../support/records';
import { startServer } from '../support/server';
import { beforeEachRecord, isPostgres } from '../support/storage';

const FULL = 2;
let server, account;
beforeEach(async () => {
  server = await startServer({ file: isPostgres ? undefined : Buffer.of() });
  account = await server.newAccount();
});
afterEach(() => server.stop());

test('the connection that takes pushes waits for the disk at each commit', async () => {
  await account.seed([aGoal()]);
  const [query, settings] = isPostgres
    ? [sql`show synchronous_commit`, { synchronous_commit: 'on' }]
    : [
        sql`select * from pragma_journal_mode, pragma_synchronous`,
        { journal_mode: 'wal', synchronous: FULL },
      ];
  expect((await query.execute(server.db)).rows).toEqual([settings]);
});

test('a push whose commit fails is not acknowledged', async () => {
  // A deferred foreign key is checked by the commit and by nothing before it.
  await sql`create table trap (id text references users (id) deferrable initially deferred)`.execute(
    server.db,
  );
  const spring = "insert into trap values ('nobody')";
  await beforeEachRecord(server.db, { sqlite: spring, postgres: spring });
  expect((await account.push([upsert(aGoal())])).status).toBe(500);
  expect(await account.copies()).toEqual([]);
});
