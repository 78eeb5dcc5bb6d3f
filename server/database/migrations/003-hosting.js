import { sql } from 'kysely';

/** @param {import('kysely').Kysely<any>} db */
export async function up(db) {
  const { schema } = db;
  const steps = [
    schema.alterTable('users').addColumn('bytes', 'bigint', (column) => column.notNull().defaultTo(0)),
    schema.alterTable('records').addColumn('changeId', 'text'),
    schema.alterTable('receipts').addColumn('recordId', 'text'),
    schema.alterTable('receipts').addColumn('owedTo', 'text'),
    schema.alterTable('receipts').addColumn('counter', 'bigint'),
    schema.alterTable('receipts').addColumn('keptAt', 'bigint'),
    schema
      .createIndex('receiptsWithCopies')
      .on('receipts')
      .columns(['userId', 'owedTo'])
      .where(sql.ref('replaced'), 'is not', null),
    schema.createIndex('tokensByExpiry').on('tokens').column('expiresAt'),
    schema.createIndex('identitiesByUser').on('identities').column('userId'),
    schema.createIndex('sessionsByUser').on('sessions').column('userId'),
    schema.dropTable('pendingScrubs'),
    schema.createTable('probes').addColumn('padding', 'text'),
  ];
  for (const step of steps) await step.execute();

  await sql`update users set bytes =
    (select coalesce(sum(octet_length(json) + 200), 0) from records where "userId" = users.id) +
    (select coalesce(sum(coalesce(octet_length(replaced), 0) + 200), 0) from receipts where "userId" = users.id)
  `.execute(db);

  const withCopies = db.selectFrom('receipts').where('replaced', 'is not', null);
  for (const { userId, id } of await withCopies.select(['userId', 'id']).execute()) {
    const receipt = withCopies.where('userId', '=', userId).where('id', '=', id);
    const { replaced } = await receipt.select('replaced').executeTakeFirstOrThrow();
    const columns = { recordId: JSON.parse(replaced).id, keptAt: Date.now() };
    await db.updateTable('receipts').set(columns).where('userId', '=', userId).where('id', '=', id).execute();
  }
}
