/** @param {import('kysely').Kysely<unknown>} db */
export async function up({ schema }) {
  await schema.alterTable('records').addColumn('storedAt', 'bigint').execute();
  await schema.alterTable('records').addColumn('ancestor', 'text').execute();
}
