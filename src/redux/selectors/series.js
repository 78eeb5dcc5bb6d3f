import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { addDays, daysBetween } from '../../domain/days';
import { localDay, momentOn } from '../../domain/localTime';
import { completionTime } from '../../domain/ordering';
import { currentOccurrence, seriesOf } from '../../domain/series';
import { groupsOf, manyGroupsOf, NONE, tombstoneGroupsOf } from './groups';

/** @import { Task } from '../../domain/types' */
/** @import { State } from '../store' */

const selectAllSeries = manyGroupsOf('task', seriesOf);
/** @type {(state: State, seriesId: string) => Task[]} */
export const selectOccurrences = (state, seriesId) => selectAllSeries(state).groups.get(seriesId) ?? NONE;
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

/** @type {(tasks: Task[], all: ReturnType<typeof selectAllSeries>, open: Map<string, Task[]>) => Task[]} */
const countedAmong = weakMapMemoize((tasks, all, open) => {
  const { oneOffs, series } = bySeries(tasks);
  const current = series.map((id) => rememberedCurrent(open.get(id) ?? all.groups.get(id) ?? NONE));
  return joined(oneOffs, ...current.filter(({ goalId }) => goalId === tasks[0].goalId));
});

/**
 * The tasks of one goal that count towards its progress. A series counts once, where its current occurrence is.
 * @type {(state: State, tasks: Task[]) => Task[]}
 */
export const selectCounted = (state, tasks) =>
  countedAmong(tasks, selectAllSeries(state), selectOpenBySeries(state));

export const RECORD_DAYS = 28;

/** How often a repeat was completed on each of the last days, oldest first. Call it with the series. */
export const selectRecentTimes = createSelector(
  [selectOccurrences, (state) => state.status.today, (state) => state.status.zone],
  (occurrences, today) => {
    const first = addDays(today, 1 - RECORD_DAYS);
    const start = momentOn(first, '00:00').toISOString();
    const times = Array(RECORD_DAYS).fill(0);
    for (const task of occurrences) {
      if (task.status === 'done' && completionTime(task) >= start)
        times[Math.min(daysBetween(first, localDay(completionTime(task))), RECORD_DAYS - 1)]++;
    }
    return times;
  },
);
