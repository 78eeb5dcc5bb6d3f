// A receipt keeps the copy that its change overwrote unseen, in case the reply with that copy was lost.
import { REFRESH_TOKEN_MS } from '../../src/domain/protocol.js';
import { counterOf } from './marks.js';
import { lockPosition, selectOwedCopies } from './queries.js';
import { bytesOf } from './quota.js';

/** @import { Database } from '../database/tables.js' */

/**
 * @param {Database} database
 * @param {string} userId
 * @param {string} id of the receipt
 */
async function release({ db, noteDeletion }, userId, id) {
  await db.transaction().execute(async (transaction) => {
    const [position] = await lockPosition(transaction, userId);
    if (!position) return;
    const receipt = (/** @type {any} */ { and }) => and({ userId, id });
    const row = await transaction.selectFrom('receipts').select('replaced').where(receipt).executeTakeFirst();
    await transaction.updateTable('receipts').set({ replaced: null }).where(receipt).execute();
    const bytes = position.bytes - bytesOf(row?.replaced);
    await transaction.updateTable('users').set({ bytes }).where('id', '=', userId).execute();
  });
  noteDeletion();
}

/**
 * Only a push's reply has a mark, and a device pulls once its pushes are answered. So it has had these copies.
 * @param {Database} database
 * @param {import('../auth/sessions.js').Caller} caller
 * @param {string} mark one that this database issued
 */
export async function releaseDelivered(database, caller, mark) {
  const delivered = await selectOwedCopies(database.db, { ...caller, through: counterOf(mark) });
  for (const { id } of delivered) await release(database, caller.userId, id);
}

/**
 * Copies of deleted records, which no device has asked for in as long as a sign-in lasts.
 * @param {Database} database
 */
export async function releaseUnclaimed(database) {
  const unclaimed = await database.db
    .selectFrom('receipts')
    .innerJoin('records', (join) =>
      join.onRef('records.userId', '=', 'receipts.userId').onRef('records.id', '=', 'recordId'),
    )
    .select(['receipts.userId', 'receipts.id'])
    .where('replaced', 'is not', null)
    .where('keptAt', '<=', Date.now() - REFRESH_TOKEN_MS)
    .where('json', 'like', '%"deleted":true}')
    .execute();
  for (const { userId, id } of unclaimed) await release(database, userId, id);
}
