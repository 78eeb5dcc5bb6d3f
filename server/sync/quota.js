import { ApiError } from '../errors.js';

/** What a record or a receipt takes beside its text: its keys, its indexes and its share of a mark. */
export const ROW_BYTES = 200;
/** Edits that add no text still add receipts, so they too stop, a little later. */
const ROOM_FOR_RECEIPTS = 1.1;

/** @param {string | null | undefined} json */
export const bytesOf = (json) => (json ? Buffer.byteLength(json) : 0);

/**
 * Refuses edits that take an account further past its quota.
 * @param {{ used: number, added: number, addedText: number }} bytes
 * @param {number} quota
 */
export function checkQuota({ used, added, addedText }, quota) {
  if (added <= 0 || used + added <= (addedText > 0 ? quota : quota * ROOM_FOR_RECEIPTS)) return;
  const limit = `${quota / 2 ** 20} MB`;
  throw new ApiError(
    507,
    'quota_exceeded',
    `This account has used its ${limit}. Delete something to make room.`,
  );
}
