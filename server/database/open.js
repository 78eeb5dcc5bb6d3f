// Everything that is particular to SQLite, the tables' definitions aside.
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, sql, SqliteDialect } from 'kysely';
import * as firstRelease from './migrations/001-first-release.js';
import * as lineage from './migrations/002-lineage.js';

/** @import { Db } from './tables.js' */

const MIGRATIONS = { '001-first-release': firstRelease, '002-lineage': lineage };

/** The log between checkpoints, where the default would run one for every large push. */
const LOG_BYTES = 48 * 1024 * 1024;

/** Longer statements list a batch's rows, and seldom come again. */
const LONGEST_REUSED_SQL = 400;

/**
 * Kysely prepares every query afresh, which costs more than running a small one.
 * @param {Sqlite.Database} sqlite
 */
function reuseStatements(sqlite) {
  const prepare = sqlite.prepare.bind(sqlite);
  const statements = new Map();
  sqlite.prepare = (text) => {
    const statement = statements.get(text) ?? prepare(text);
    if (text.length <= LONGEST_REUSED_SQL) statements.set(text, statement);
    return statement;
  };
}

/** @param {string} file a path, or `:memory:` */
export async function openDatabase(file) {
  const sqlite = new Sqlite(file, { timeout: 1000 });
  sqlite.pragma('journal_mode = WAL');
  // A commit returns only once it is on the disk.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma(`wal_autocheckpoint = ${LOG_BYTES / Number(sqlite.pragma('page_size', { simple: true }))}`);
  // A statement of many rows copies each page that it touches, by default to a file.
  sqlite.pragma('temp_store = MEMORY');
  sqlite.pragma('foreign_keys = ON');

  reuseStatements(sqlite);

  /** @type {Db} */
  const db = new Kysely({ dialect: new SqliteDialect({ database: sqlite }) });
  // Kysely opens no transaction for SQLite's migrations, and one cut short must leave no trace.
  sqlite.exec('begin');
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    sqlite.close();
    throw error;
  }
  sqlite.exec('commit');
  return db;
}

/**
 * Rewrites the files so that deleted rows linger in no free page and not in the log.
 * @param {Db} db
 * @returns {Promise<boolean>} false when another reader, such as a backup, kept the log in use
 */
export async function scrubFiles(db) {
  // The copy that it makes is as large as the database, so it must not be held in memory.
  await db.connection().execute(async (connection) => {
    await sql`pragma temp_store = FILE`.execute(connection);
    await sql`vacuum`.execute(connection).finally(() => sql`pragma temp_store = MEMORY`.execute(connection));
  });
  const { rows } = await sql`pragma wal_checkpoint(truncate)`.execute(db);
  return /** @type {{ busy: number }} */ (rows[0]).busy === 0;
}
