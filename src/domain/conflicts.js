// What becomes of a change when the server holds a copy other than the one that it was made on.
import { differingFields } from './content.js';
import { copyIn, hasStamp, isWithdrawn, live, stampAfter, wins } from './copies.js';
import { merge } from './merge.js';
import { lossTo } from './notices.js';
import { keepUnedited } from './series.js';

/** @import { AnyRecord, Copy, Lineage, PendingChange } from './types.js' */

/**
 * @typedef {object} Settlement
 * @property {Copy} copy What the record is now. Unless it is the server's own copy, it has to be sent.
 * @property {import('./notices.js').Loss} [loss]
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
  const winner = !isDerived && wins(ours, theirs) ? 'ours' : 'theirs';
  const side = winner === 'ours' ? 'elsewhere' : 'here';

  if (base && !('deleted' in ours) && !('deleted' in theirs)) {
    const mergedFrom = { base, ours, theirs };
    const { merged, clashes } = merge(entity, mergedFrom, winner);
    const isNews = differingFields(entity, merged, theirs).length > 0;
    const latest = wins(ours, theirs) ? ours : theirs;
    const stamp = stampAfter(latest, ours.updatedAt > theirs.updatedAt ? ours.updatedAt : theirs.updatedAt);
    const copy = isNews ? { ...keepUnedited(merged, [ours, theirs]), ...stamp } : theirs;
    const lost = winner === 'ours' ? theirs : ours;
    const loss = isDerived ? undefined : lossTo({ entity, lost, side, fields: clashes }, copy);
    return { copy, loss, mergedFrom };
  }

  const unopposed = unopposedSide(change, ours, theirs, lineage);
  const [kept, lost] = (unopposed ?? winner) === 'ours' ? [ours, theirs] : [theirs, ours];
  const needsStamp = kept === ours && !wins(ours, theirs);
  const copy = needsStamp ? { ...ours, ...stampAfter(theirs, ours.updatedAt) } : kept;
  return { copy, loss: unopposed ? undefined : lossTo({ entity, lost, side }, copy) };
}

/**
 * For a conflict that is settled whole: the side that wins because the other holds no one's work.
 * @param {PendingChange} change
 * @param {Copy} ours
 * @param {Copy} theirs
 * @param {Lineage} [lineage]
 */
function unopposedSide({ entity, baseCopy, isDerived, restore }, ours, theirs, lineage) {
  const isResent = hasStamp(ours, restore?.lostBase);
  // Copies from before a restore all lie on one line of history, where the later one succeeded the earlier.
  if (restore && lineage && lineage.storedAt <= restore.lostAt) {
    if (restore.lostBase && !wins(theirs, restore.lostBase)) return 'ours';
    if (isResent) return 'theirs';
  }
  const { ancestor } = lineage ?? {};
  if (isResent && restore && ancestor && ancestor.storedAt <= restore.lostAt && !wins(ours, ancestor))
    return 'theirs';
  if (isWithdrawn(ours)) return 'theirs';
  if (isWithdrawn(theirs)) return 'ours';

  const isUnchanged = (/** @type {Copy} */ copy) =>
    baseCopy && live(copy) && differingFields(entity, baseCopy, copy).length === 0;
  if (isDerived || isUnchanged(ours)) return 'theirs';
  return isUnchanged(theirs) ? 'ours' : undefined;
}
