// Every query that a sync call makes.
import { compiledOnce } from '../database/compiledOnce.js';

/** @import { Tables } from '../database/tables.js' */

export const selectPosition = compiledOnce((db, /** @type {string} */ userId) =>
  db.selectFrom('users').select(['counter', 'mark']).where('id', '=', userId),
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

export const insertReceipts = compiledOnce((db, /** @type {Tables['receipts'][]} */ rows) =>
  db.insertInto('receipts').values(rows),
);

export const insertMark = compiledOnce((db, /** @type {Tables['marks']} */ row) =>
  db.insertInto('marks').values(row),
);

export const updatePosition = compiledOnce((db, /** @type {Tables['marks']} */ { userId, counter, mark }) =>
  db.updateTable('users').set({ counter, mark }).where('id', '=', userId),
);
