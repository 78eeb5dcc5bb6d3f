import { weakMapMemoize } from '@reduxjs/toolkit';
import { currentOccurrence, seriesOf } from '../../domain/series';
import { groupOf, groupsOf, tombstoneGroupsOf } from './groups';

/** @import { Task } from '../../domain/types' */

export const selectOccurrences = groupOf('task', seriesOf);
export const selectOpenBySeries = groupsOf('task', (task) => task.status === 'open' && seriesOf(task));
export const selectWithdrawnBySeries = tombstoneGroupsOf('task', (tombstone) => tombstone.withdrawnFrom);

const rememberedCurrent = weakMapMemoize(currentOccurrence);

const bySeries = weakMapMemoize((/** @type {Task[]} */ tasks) => {
  /** @type {Task[]} */
  const oneOffs = [];
  /** @type {Set<string>} */
  const series = new Set();
  for (const task of tasks) {
    const id = seriesOf(task);
    if (id) series.add(id);
    else oneOffs.push(task);
  }
  return { oneOffs, series: [...series] };
});

const joined = weakMapMemoize((/** @type {Task[]} */ oneOffs, /** @type {Task[]} */ ...repeats) =>
  oneOffs.concat(repeats),
);

/**
 * The tasks of one goal that count towards its progress. A series counts once, where its current occurrence is.
 * @param {import('../store').State} state
 * @param {Task[]} tasks
 */
export function selectCounted(state, tasks) {
  const { oneOffs, series } = bySeries(tasks);
  const open = selectOpenBySeries(state);
  const current = series.map((id) => rememberedCurrent(open.get(id) ?? selectOccurrences(state, id)));
  return joined(oneOffs, ...current.filter(({ goalId }) => goalId === tasks[0].goalId));
}
