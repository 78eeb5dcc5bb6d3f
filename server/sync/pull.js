import { readCursor, readPosition } from './marks.js';
import { measurePage, selectPage } from './queries.js';

const PAGE_BYTES = 1024 * 1024;

/**
 * The first records of the range that fit in a page, and the counter of the last of them.
 * @param {import('../database/tables.js').Db} snapshot
 * @param {import('./queries.js').Range} range
 * @returns {Promise<{ changes: any, last: number }>}
 */
async function readPage(snapshot, range) {
  const [{ bytes, last }] = await measurePage(snapshot, range);
  if (Number(bytes) > PAGE_BYTES && range.limit > 1)
    return readPage(snapshot, { ...range, limit: Math.ceil(range.limit / 2) });
  const [{ changes }] = await selectPage(snapshot, range);
  return { changes, last };
}

/**
 * One page of changes as JSON. Records are stored as JSON, so they pass through unparsed.
 * @param {import('../database/tables.js').Db} snapshot
 * @param {string} userId
 * @param {{ since?: string, mark?: string, limit: number }} query
 */
export async function pull(snapshot, userId, { since, mark, limit }) {
  const { after, ...cursor } = readCursor(since);
  const { counter, ...position } = await readPosition(snapshot, userId, [cursor.mark, mark]);
  const page = after < counter ? await readPage(snapshot, { userId, after, limit }) : undefined;
  const last = page?.last ?? counter;
  const parts = [
    '{"changes":[',
    page?.changes ?? '',
    `],"cursor":"${last}.${position.mark}","more":${last < counter}}`,
  ];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}
