import { counterOf, readPosition, unknownCursor } from './marks.js';

const PAGE_BYTES = 1024 * 1024;

/**
 * A cursor is the counter of the last record sent, and the account's mark at that time.
 * @param {string | undefined} cursor
 */
function readCursor(cursor) {
  if (!cursor) return { after: 0 };
  const [, after, mark] = cursor.match(/^(\d{1,15})\.(.+)$/) ?? [];
  if (!mark || Number(after) > counterOf(mark)) throw unknownCursor();
  return { after: Number(after), mark };
}

/**
 * One page of changes as JSON text. Records are stored as JSON, so they pass through unparsed.
 * @param {import('../database/tables.js').Db} transaction
 * @param {string} userId
 * @param {{ since?: string, mark?: string, limit: number }} query
 */
export async function pull(transaction, userId, { since, mark, limit }) {
  const cursor = readCursor(since);
  const position = await readPosition(transaction, userId, [cursor.mark, mark]);
  const rows = transaction
    .selectFrom('records')
    .select(['entity', 'json', 'counter'])
    .where('userId', '=', userId)
    .where('counter', '>', cursor.after)
    .orderBy('counter')
    .limit(limit)
    .stream();

  const changes = [];
  let last = cursor.after;
  let bytes = 0;
  for await (const { entity, json, counter } of rows) {
    changes.push(`{"entity":"${entity}","record":${json}}`);
    last = counter;
    bytes += Buffer.byteLength(json);
    if (bytes >= PAGE_BYTES) break;
  }
  return `{"changes":[${changes}],"cursor":"${last}.${position.mark}","more":${last < position.counter}}`;
}
