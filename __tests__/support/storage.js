// Where a test's server keeps its data: SQLite, or under `npm run test:postgres` a new database on that PostgreSQL.
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { sql } from 'kysely';
import pg from 'pg';
import { openPostgres } from '../../server/database/postgres.js';
import { fileIn, openSqlite } from '../../server/database/sqlite/index.js';
import { scratchFolder } from './client.js';

const POSTGRES = process.env.DATABASE_URL;
export const isPostgres = Boolean(process.env.TEST_POSTGRES && POSTGRES);

export async function askPostgres(text, url = POSTGRES) {
  const client = await new pg.Client(url).connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

/** The settings that name an empty place for a server's data. */
export async function scratchStorage(kind = isPostgres ? 'postgres' : 'sqlite') {
  const { folder, remove } = scratchFolder();
  if (kind === 'sqlite') return { env: { DATA_DIR: folder }, remove };
  const name = `goal_workspace_test_${randomUUID().replaceAll('-', '')}`;
  await askPostgres(`create database ${name}`);
  return {
    env: { DATA_DIR: folder, DATABASE_URL: Object.assign(new URL(POSTGRES), { pathname: name }).href },
    remove: () => askPostgres(`drop database ${name} with (force)`).finally(remove),
  };
}

/** `file` is a path to use as SQLite, or the bytes of one. With none, SQLite is in memory. */
export async function openScratchDatabase(file, log = () => {}) {
  const { env, remove } = await scratchStorage(file && 'sqlite');
  if (Buffer.isBuffer(file)) writeFileSync(fileIn(env.DATA_DIR), file);
  const database = await (env.DATABASE_URL
    ? openPostgres(env.DATABASE_URL, log)
    : openSqlite(Buffer.isBuffer(file) ? fileIn(env.DATA_DIR) : (file ?? ':memory:'), log));
  return { ...database, dataDir: env.DATA_DIR, close: () => database.close().finally(remove) };
}

/** Runs a statement before each new record is stored, given in the words of each database. */
export async function beforeEachRecord(db, { sqlite, postgres }) {
  const steps = isPostgres
    ? [
        `create function spring() returns trigger language plpgsql as $$ begin ${postgres}; return new; end $$`,
        'create trigger spring before insert on records for each row execute function spring()',
      ]
    : [`create trigger spring before insert on records begin ${sqlite}; end`];
  for (const step of steps) await sql.raw(step).execute(db);
  return () => sql.raw(isPostgres ? 'drop function spring cascade' : 'drop trigger spring').execute(db);
}
