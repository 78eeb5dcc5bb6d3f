// Every query that a sync call makes.
import { compiledOnce } from '../database/compiledOnce.js';

/** @import { Db, Tables } from '../database/tables.js' */

/**
 * @param {Db} db
 * @param {string} userId
 */
const positionOf = (db, userId) =>
  db
    .selectFrom('users')
    .select(['counter', 'mark', 'bytes'])
    .where('id', '=', userId)
    .where('unverifiedUntil', 'is', null);

export const selectPosition = compiledOnce(positionOf);

/** Pushes to one account take turns, so that its counter rises in the order of their commits. */
export const lockPosition = compiledOnce((db, /** @type {string} */ userId) =>
  positionOf(db, userId).forNoKeyUpdate(),
);

export const selectMark = compiledOnce((db, /** @type {string} */ userId, /** @type {number} */ counter) =>
  db.selectFrom('marks').select('mark').where('userId', '=', userId).where('counter', '=', counter),
);

export const selectRecordsAfter = compiledOnce(
  (db, /** @type {{ userId: string, after: number, limit: number }} */ range) =>
    db
      .selectFrom('records')
      .select(['entity', 'json', 'counter'])
      .where('userId', '=', range.userId)
      .where('counter', '>', range.after)
      .orderBy('counter')
      .limit(range.limit),
);

export const selectRecords = compiledOnce((db, /** @type {string} */ userId, /** @type {string[]} */ ids) =>
  db
    .selectFrom('records')
    .select(['id', 'entity', 'json', 'storedAt', 'ancestor'])
    .where('userId', '=', userId)
    .where('id', 'in', ids),
);

export const selectReceipts = compiledOnce((db, /** @type {string} */ userId, /** @type {string[]} */ ids) =>
  db.selectFrom('receipts').select(['id', 'replaced']).where('userId', '=', userId).where('id', 'in', ids),
);

export const upsertRecords = compiledOnce((db, /** @type {Tables['records'][]} */ rows) =>
  db
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id']).doUpdateSet(({ ref }) => ({
        json: ref('excluded.json'),
        counter: ref('excluded.counter'),
        storedAt: ref('excluded.storedAt'),
        ancestor: ref('excluded.ancestor'),
      })),
    ),
);

export const insertReceipts = compiledOnce((db, /** @type {{ userId: string, id: string }[]} */ rows) =>
  db.insertInto('receipts').values(rows),
);

export const selectOwedCopies = compiledOnce(
  (db, /** @type {{ userId: string, sessionId: string, through: number }} */ owed) =>
    db
      .selectFrom('receipts')
      .select('id')
      .where('userId', '=', owed.userId)
      .where('owedTo', '=', owed.sessionId)
      .where('counter', '<=', owed.through)
      .where('replaced', 'is not', null)
      .limit(100),
);

export const insertMark = compiledOnce((db, /** @type {Tables['marks']} */ row) =>
  db.insertInto('marks').values(row),
);

export const updatePosition = compiledOnce(
  (db, /** @type {Tables['marks'] & { bytes: number }} */ { userId, ...position }) =>
    db.updateTable('users').set(position).where('id', '=', userId),
);
