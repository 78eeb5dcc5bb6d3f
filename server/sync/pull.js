import { readCursor, readPosition } from './marks.js';
import { selectRecordsAfter } from './queries.js';

const PAGE_BYTES = 1024 * 1024;
/** Few enough that the longest notes do not fill the memory. */
const ROWS_PER_READ = 125;

/**
 * One page of changes as JSON text. Records are stored as JSON, so they pass through unparsed.
 * @param {import('../database/tables.js').Db} transaction
 * @param {string} userId
 * @param {{ since?: string, mark?: string, limit: number }} query
 */
export async function pull(transaction, userId, { since, mark, limit }) {
  const cursor = readCursor(since);
  const position = await readPosition(transaction, userId, [cursor.mark, mark]);

  const changes = [];
  let last = cursor.after;
  let bytes = 0;
  while (last < position.counter && changes.length < limit && bytes < PAGE_BYTES) {
    const range = { userId, after: last, limit: Math.min(ROWS_PER_READ, limit - changes.length) };
    const rows = await selectRecordsAfter(transaction, range);
    if (rows.length === 0) last = position.counter;
    for (const { entity, json, counter } of rows) {
      changes.push(`{"entity":"${entity}","record":${json}}`);
      last = counter;
      if ((bytes += Buffer.byteLength(json)) >= PAGE_BYTES) break;
    }
  }
  return `{"changes":[${changes}],"cursor":"${last}.${position.mark}","more":${last < position.counter}}`;
}
