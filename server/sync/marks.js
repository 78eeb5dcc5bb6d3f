// A mark names a moment in an account's history: its counter then, and a random part.
// A database restored from a backup lacks the marks drawn since, even once its counter has caught up.
import { randomUUID } from 'node:crypto';
import { ApiError, signInEnded } from '../errors.js';
import { selectMark, selectPosition } from './queries.js';

/** @import { Db } from '../database/tables.js' */

/** @param {number} counter */
export const drawMark = (counter) => `${counter}_${randomUUID()}`;

/** @param {string} mark */
export const counterOf = (mark) => Number(mark.match(/^\d{1,15}/)?.[0] ?? -1);

export const unknownCursor = () =>
  new ApiError(410, 'unknown_cursor', 'This database never issued that cursor or mark. Sync from the start.');

/**
 * The account's counter and newest mark, provided that it once issued each of the marks presented.
 * @param {Db} transaction
 * @param {string} userId
 * @param {(string | null | undefined)[]} presented
 */
export async function readPosition(transaction, userId, presented) {
  const [position] = await selectPosition(transaction, userId);
  if (!position) throw signInEnded();

  for (const mark of presented) {
    if (!mark || mark === position.mark) continue;
    const [issued] = await selectMark(transaction, userId, counterOf(mark));
    if (issued?.mark !== mark) throw unknownCursor();
  }
  return position;
}
