import { sql } from 'kysely';

/** @typedef {import('kysely').ColumnDefinitionBuilder} Column */

/** @param {Column} column */
const required = (column) => column.notNull();
/** @param {Column} column */
const key = (column) => column.notNull().primaryKey();
/** @param {Column} column */
const goesWithUser = (column) => column.references('users.id').onDelete('cascade');
/** @param {Column} column */
const owner = (column) => goesWithUser(column).notNull();

/** @param {import('kysely').Kysely<unknown>} db */
export async function up({ schema }) {
  const steps = [
    schema
      .createTable('users')
      .addColumn('id', 'text', key)
      .addColumn('email', 'text', (column) => column.notNull().unique())
      .addColumn('passwordHash', 'text')
      .addColumn('createdAt', 'text', required)
      .addColumn('unverifiedUntil', 'bigint')
      .addColumn('counter', 'bigint', required)
      .addColumn('mark', 'text', required),
    schema.createTable('identities').addColumn('hash', 'text', key).addColumn('userId', 'text', owner),
    schema
      .createTable('deletedIdentities')
      .addColumn('hash', 'text', key)
      .addColumn('expiresAt', 'bigint', required),
    schema
      .createTable('sessions')
      .addColumn('id', 'text', key)
      .addColumn('userId', 'text', owner)
      .addColumn('lastRefreshed', 'text'),
    schema
      .createTable('tokens')
      .addColumn('hash', 'text', key)
      .addColumn('kind', 'text', required)
      .addColumn('userId', 'text', goesWithUser)
      .addColumn('sessionId', 'text', (column) => column.references('sessions.id').onDelete('cascade'))
      .addColumn('detail', 'text')
      .addColumn('expiresAt', 'bigint', required),
    schema.createIndex('tokensByUser').on('tokens').column('userId'),
    schema.createIndex('tokensBySession').on('tokens').column('sessionId'),
    schema
      .createTable('records')
      .addColumn('userId', 'text', owner)
      .addColumn('id', 'text', required)
      .addColumn('entity', 'text', required)
      .addColumn('counter', 'bigint', required)
      .addColumn('json', 'text', required)
      .addPrimaryKeyConstraint('recordsKey', ['userId', 'id']),
    schema.createIndex('recordsInOrder').on('records').columns(['userId', 'counter']),
    schema
      .createTable('receipts')
      .addColumn('userId', 'text', owner)
      .addColumn('id', 'text', required)
      .addColumn('replaced', 'text')
      .addPrimaryKeyConstraint('receiptsKey', ['userId', 'id'])
      .modifyEnd(sql`without rowid`),
    schema
      .createTable('marks')
      .addColumn('userId', 'text', owner)
      .addColumn('counter', 'bigint', required)
      .addColumn('mark', 'text', required)
      .addPrimaryKeyConstraint('marksKey', ['userId', 'counter'])
      .modifyEnd(sql`without rowid`),
    schema.createTable('pendingScrubs').addColumn('requestedAt', 'bigint', required),
  ];
  for (const step of steps) await step.execute();
}
