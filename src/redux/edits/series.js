// Applies the rules of domain/series.js to a batch, so that each series has one open occurrence.
import { live } from '../../domain/copies';
import * as series from '../../domain/series';
import { selectOpenBySeries, selectTasksBySeries, selectWithdrawnBySeries } from '../selectors/series';
import { changesOf } from '../sync/queue';

/** @import { Task } from '../../domain/types' */
/** @import { Batch } from './batch' */

/** @type {(batch: Batch) => series.FindTask} */
const tasksIn = (batch) => (id) => batch.find('task', id);

/**
 * Creates the occurrence after a finished one. A repeat outlives its milestone.
 * @param {Batch} batch
 * @param {Task} last
 * @param {{ wasLike?: Task, isDerived?: boolean }} context `wasLike` is `last` as other devices know it
 */
function createNext(batch, last, { wasLike = last, isDerived }) {
  const hasLeftMilestone = live(batch.find('milestone', last.milestoneId))?.status === 'done';
  const next = series.nextOccurrence(hasLeftMilestone ? { ...last, milestoneId: null } : last);
  if (next) batch.put('task', next, { baseCopy: series.baseOf(next, wasLike), isDerived });
  return next;
}

/**
 * Continues the series of a task that is being ticked, and returns the occurrence that this created.
 * @param {Batch} batch
 * @param {Task} before
 * @param {Task} ticked
 */
export function continueSeries(batch, before, ticked) {
  if (!series.seriesOf(ticked)) return null;
  const last = series.chainFrom(ticked, tasksIn(batch)).pop();
  if (last?.status !== 'done') return null;
  // An export has no tombstones, so the chain of an imported series can break off before its open occurrence.
  const isPastBreak = (/** @type {Task} */ open) =>
    (open.dueDate ?? '') > (last.dueDate ?? '') &&
    !series.chainFrom(open, tasksIn(batch)).some(({ id }) => id === last.id);
  if (selectOpenBySeries(batch.state).get(series.seriesOf(ticked)).some(isPastBreak)) return null;
  const unsynced = /** @type {Task | undefined} */ (
    changesOf(batch.state.workspace, last.id).at(0)?.baseCopy
  );
  return createNext(batch, last, { wasLike: unsynced ?? (last === ticked ? before : last) });
}

/**
 * Takes back unedited occurrences that follow an open one, and brings one back when none is open any more.
 * @param {Batch} batch
 * @param {string} seriesId
 * @param {string[]} [written] the ids of its occurrences in this batch
 */
export function keepOneOpen(batch, seriesId, written = []) {
  const find = tasksIn(batch);
  /** @param {Task[]} stored */
  const asNow = (stored) =>
    [...new Set([...stored.map(({ id }) => id), ...written])].flatMap((id) => live(find(id)) ?? []);
  const open = asNow(selectOpenBySeries(batch.state).get(seriesId)).filter(({ status }) => status === 'open');

  if (open.length > 1) {
    for (const task of open) {
      for (const withdrawal of series.withdrawalsAfter(task, find)) batch.put('task', withdrawal);
    }
  } else if (open.length === 0 && selectWithdrawnBySeries(batch.state).get(seriesId).length > 0) {
    const finished = asNow(selectTasksBySeries(batch.state).get(seriesId));
    const last = finished.length > 0 && series.chainFrom(series.currentOccurrence(finished), find).pop();
    if (last && series.awaitsNext(last, find)) createNext(batch, last, { isDerived: true });
  }
}

/**
 * After a merge in which one side ticked a repeat, gives its next occurrence the other side's edits.
 * @param {Batch} batch
 * @param {Record<'base' | 'ours' | 'theirs' | 'merged', Task>} merge
 * @param {Set<string>} ownIds records whose copy on the server is the one that this device just sent
 */
export function carryEdits(batch, { base, ours, theirs, merged }, ownIds) {
  if (base.status !== 'open') return;
  const ticks = [ours, theirs].filter(({ status }) => status === 'done');
  for (const ticked of ticks) {
    for (const next of series.carryForward(ticked, merged, tasksIn(batch), ticks.length === 2)) {
      const existing = live(batch.find('task', next.task.id));
      // Where someone has edited that occurrence, they may have seen this edit there and changed it back.
      const isNewToIt = ticked === ours ? ownIds.has(next.task.id) : ours.status === 'open';
      if (existing && !series.isUnedited(existing) && !isNewToIt) break;
      batch.put('task', next.task, { baseCopy: existing ?? next.base, isDerived: true });
    }
  }
}
