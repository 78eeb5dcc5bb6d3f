// A kill leaves the system's cache intact, so only a power cut would show a commit that is not durable.
// These check the two things that make one so.
import path from 'node:path';
import { sql } from 'kysely';
import { scratchFolder } from '../support/client';
import { aGoal, upsert } from '../support/records';
import { startServer } from '../support/server';

const FULL = 2;
let scratch, server, account;
beforeEach(async () => {
  scratch = scratchFolder();
  server = await startServer({ file: path.join(scratch.folder, 'workspace.sqlite') });
  account = await server.newAccount();
});
afterEach(async () => {
  await server.stop();
  scratch.remove();
});

test('the connection that takes pushes waits for the disk at each commit', async () => {
  await account.seed([aGoal()]);
  const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(server.db);
  expect(rows).toEqual([{ journal_mode: 'wal', synchronous: FULL }]);
});

test('a push whose commit fails is not acknowledged', async () => {
  // A deferred foreign key is checked by the commit and by nothing before it.
  await sql`create table trap (id text references users (id) deferrable initially deferred)`.execute(
    server.db,
  );
  await sql`create trigger spring after insert on records begin insert into trap values ('nobody'); end`.execute(
    server.db,
  );
  expect((await account.push([upsert(aGoal())])).status).toBe(500);
  expect(await account.copies()).toEqual([]);
});
