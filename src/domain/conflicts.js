// What becomes of a change when the server holds a copy other than the one that it was made on.
import { differingFields } from './content.js';
import { copyIn, hasStamp, isWithdrawn, leadsTo, live, stampAfter, wins } from './copies.js';
import { merge } from './merge.js';
import { lossTo } from './notices.js';
import { isUnedited, keepChosenDate, keepUnedited } from './series.js';

/** @import { AnyRecord, Copy, Entity, Lineage, PendingChange } from './types.js' */
/** @import { Loss } from './notices.js' */
/** @typedef {'ours' | 'theirs'} Side */

/**
 * @typedef {object} Settlement
 * @property {Copy} copy What the record is now. Unless it is the server's own copy, it has to be sent.
 * @property {Loss} [loss]
 * @property {{ base: AnyRecord, ours: AnyRecord, theirs: AnyRecord }} [mergedFrom]
 */

/**
 * @param {PendingChange} change
 * @param {Copy} theirs
 * @param {Lineage} [lineage] of their copy
 * @returns {Settlement}
 */
export function settleConflict(change, theirs, lineage) {
  const { entity, baseCopy: base, isDerived } = change;
  const ours = copyIn(change);
  if (base && !('deleted' in ours) && !('deleted' in theirs))
    return settleByField(entity, { base, ours, theirs }, isDerived);

  const unopposed = unopposedSide(change, ours, theirs, lineage);
  const winner = unopposed ?? winnerOf(ours, theirs);
  let copy = winner === 'ours' ? ours : theirs;
  if (winner === 'ours' && !wins(ours, theirs)) copy = { ...ours, ...stampAfter(theirs, ours.updatedAt) };
  return { copy, loss: unopposed ? undefined : lossTo({ entity, ...loserTo(winner, ours, theirs) }, copy) };
}

/** @type {(ours: Copy, theirs: Copy) => Side} */
const winnerOf = (ours, theirs) => (wins(ours, theirs) ? 'ours' : 'theirs');

/** @type {(winner: Side, ours: Copy, theirs: Copy) => Pick<Loss, 'lost' | 'side'>} */
const loserTo = (winner, ours, theirs) =>
  winner === 'ours' ? { lost: theirs, side: 'elsewhere' } : { lost: ours, side: 'here' };

/**
 * @param {Entity} entity
 * @param {NonNullable<Settlement['mergedFrom']>} copies
 * @param {boolean} [isDerived]
 * @returns {Settlement}
 */
function settleByField(entity, copies, isDerived) {
  const { ours, theirs } = copies;
  // An unedited occurrence has its values from the one before, which keeps them or gets a notice of its own.
  const unopposed = isDerived || isUnedited(ours) ? 'theirs' : isUnedited(theirs) ? 'ours' : undefined;
  const winner = unopposed ?? winnerOf(ours, theirs);
  const { merged, clashes } = merge(entity, copies, winner);

  const updatedAt = ours.updatedAt > theirs.updatedAt ? ours.updatedAt : theirs.updatedAt;
  const stamp = stampAfter(copies[winnerOf(ours, theirs)], updatedAt);
  const dated = isUnedited(copies.base) ? keepChosenDate(merged, [ours, theirs]) : merged;
  const result = keepUnedited(dated, [ours, theirs]);
  const isNews =
    differingFields(entity, result, theirs).length > 0 || isUnedited(result) !== isUnedited(theirs);
  const copy = isNews ? { ...result, ...stamp } : theirs;
  const loss = lossTo({ entity, ...loserTo(winner, ours, theirs), fields: clashes }, copy);
  return { copy, loss: unopposed ? undefined : loss, mergedFrom: copies };
}

/**
 * For a conflict that is settled whole: the side that wins because the other holds no one's work.
 * @param {PendingChange} change
 * @param {Copy} ours
 * @param {Copy} theirs
 * @param {Lineage} [lineage]
 */
function unopposedSide({ entity, baseCopy, isDerived, isImported, restore }, ours, theirs, lineage) {
  const isResent = hasStamp(ours, restore?.lostBase);
  // Copies from before a restore all lie on one line of history, where the later one succeeded the earlier.
  if (restore && lineage && lineage.storedAt <= restore.lostAt) {
    if (restore.lostBase && leadsTo(theirs, restore.lostBase)) return 'ours';
    if (isResent && leadsTo(ours, theirs)) return 'theirs';
  }
  const { ancestor } = lineage ?? {};
  if (isResent && restore && ancestor && ancestor.storedAt <= restore.lostAt && leadsTo(ours, ancestor))
    return 'theirs';
  // An import brings back what was deleted, and undoing it takes away nothing that was there.
  if (isImported && baseCopy) return live(theirs) ? 'theirs' : 'ours';
  if (isWithdrawn(ours)) return 'theirs';
  if (isWithdrawn(theirs)) return 'ours';

  const isUnchanged = (/** @type {Copy} */ copy) =>
    baseCopy && live(copy) && differingFields(entity, baseCopy, copy).length === 0;
  if (isDerived || isUnchanged(ours)) return 'theirs';
  return isUnchanged(theirs) ? 'ours' : undefined;
}
