// What the answer to a push means for the workspace.
import maxBy from 'lodash/maxBy';
import { settleConflict } from '../../domain/conflicts';
import { differingFields } from '../../domain/content';
import { copyIn, live } from '../../domain/copies';
import { lossTo } from '../../domain/notices';
import { inherits } from '../../domain/series';
import { openBatch } from '../edits/batch';
import { carryEdits } from '../edits/series';
import { selectOccurrences } from '../selectors/series';
import { changesOf, combine } from './queue';

/** @import { Loss } from '../../domain/notices' */
/** @import { ChangeResult, Task } from '../../domain/types' */
/** @import { State } from '../store' */
/** @import { QueuedChange } from '../workspace' */
/** @typedef {Record<'base' | 'ours' | 'theirs' | 'merged', Task>} TaskMerge */

/**
 * @param {State} state
 * @param {QueuedChange[]} changes
 * @param {ChangeResult[]} results
 */
export function readResults(state, changes, results) {
  const batch = openBatch(state);
  /** @type {(Loss | undefined)[]} */
  const losses = [];
  /** @type {TaskMerge[]} */
  const taskMerges = [];
  let hasMerged = false;

  for (const [index, sent] of changes.entries()) {
    const { entity, entityId } = sent;
    const { status, record, lineage, replaced, error } = results[index];
    // Only the receipt of a change that 0.1.0 sent can hold one.
    if (replaced) losses.push(lossTo({ entity, lost: replaced, side: 'elsewhere' }, copyIn(sent)));
    if (!record && status !== 'rejected') continue;

    const later = changesOf(state.workspace, entityId).at(1);
    // The later change will bring the server's copy back with its own result.
    if (status === 'applied' && later) continue;
    const change = later ? combine(sent, later) : sent;
    batch.take(entity, entityId, record);

    if (status === 'rejected') {
      const { base, baseCopy, restore, isDerived } = change;
      if (later) batch.send(entity, copyIn(later), { base, baseCopy, restore, isDerived });
      else if (!isDerived)
        losses.push(lossTo({ entity, cause: 'refused', error, lost: copyIn(sent) }, record));
    } else if (status === 'conflict' && record) {
      const { copy, loss, mergedFrom } = settleConflict(change, record, lineage);
      const { baseCopy, restore, isDerived } = change;
      if (copy !== record) {
        batch.send(entity, copy, {
          baseCopy: baseCopy && (live(record) ?? baseCopy),
          restore,
          isDerived,
        });
      }
      losses.push(loss);
      if (mergedFrom && entity === 'task')
        taskMerges.push(/** @type {TaskMerge} */ ({ ...mergedFrom, merged: copy }));
      if (mergedFrom && !loss && !isDerived)
        hasMerged ||= differingFields(entity, mergedFrom.ours, copy).length > 0;
    }
  }

  for (const merge of taskMerges) carryEdits(batch, merge);
  const known = [
    ...changes.map(({ payload }) => payload),
    ...taskMerges.flatMap(({ ours, theirs }) => [ours, theirs]),
  ];
  for (const loss of losses)
    if (loss && !isInherited(state, loss, /** @type {Task[]} */ (known))) batch.report(loss);
  return { ...batch.finish(), hasMerged };
}

/**
 * A repeat's next occurrence starts with the values of the one before. Losing those is no news: the
 * earlier one still has them, or a notice of its own does.
 * @param {State} state
 * @param {Loss} loss
 * @param {Task[]} known the copies that this push involved
 */
function isInherited(state, { entity, cause, lost, fields }, known) {
  const task = /** @type {Task} */ (lost);
  if (entity !== 'task' || cause !== 'overwritten' || !task.seriesId) return false;
  const earlier = selectOccurrences(state, task.seriesId).filter(
    ({ id, dueDate }) => id !== task.id && (dueDate ?? '') < (task.dueDate ?? ''),
  );
  return [...known, maxBy(earlier, 'dueDate')].some(
    (previous) => previous?.seriesId === task.seriesId && previous && inherits(task, previous, fields),
  );
}
