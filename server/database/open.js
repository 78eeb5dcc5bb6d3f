// Everything that is particular to SQLite, the tables' definitions aside.
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, sql, SqliteDialect } from 'kysely';
import * as firstRelease from './migrations/001-first-release.js';
import * as lineage from './migrations/002-lineage.js';

/** @import { Db } from './tables.js' */

const MIGRATIONS = { '001-first-release': firstRelease, '002-lineage': lineage };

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
  // Measured a sixth faster than the default for large pushes. It must come before the first write.
  sqlite.pragma('page_size = 8192');
  sqlite.pragma('journal_mode = WAL');
  // A commit returns only once it is on the disk.
  sqlite.pragma('synchronous = FULL');
  // About 16 MB of log between checkpoints, where the default would run one for every large push.
  sqlite.pragma('wal_autocheckpoint = 4000');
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
  await sql`vacuum`.execute(db);
  const { rows } = await sql`pragma wal_checkpoint(truncate)`.execute(db);
  return /** @type {{ busy: number }} */ (rows[0]).busy === 0;
}
