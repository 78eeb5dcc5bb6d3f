// History is grouped by month, so that showing or changing its newest page never reads older years.
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import { addDays } from '../../domain/days';
import { localDay } from '../../domain/localTime';
import { checkInTime, completionTime, newestFirst } from '../../domain/ordering';
import { groupsOf, sorter } from './groups';

/** @import { CheckIn, Milestone, Task } from '../../domain/types' */
/** @import { State } from '../store' */
/**
 * @typedef {{ id: string, day: string, order: string } &
 *   ({ entity: 'checkIn', record: CheckIn } | { entity: 'task' | 'milestone', record: Task | Milestone })} Entry
 */

/** @param {Task | Milestone} step */
const monthDone = (step) => step.status === 'done' && completionTime(step).slice(0, 7);

export const selectCheckInsByMonth = groupsOf('checkIn', (checkIn) => checkIn.date.slice(0, 7));
export const selectDoneTasksByMonth = groupsOf('task', monthDone);
const sortSteps = sorter(newestFirst(completionTime));
const sortCheckIns = sorter(newestFirst(checkInTime));

/** @typedef {string | null} GoalFilter */
/** @type {(checkIn: CheckIn, goalId: GoalFilter) => boolean} */
const namesGoal = (checkIn, goalId) => !goalId || checkIn.goalIds.includes(goalId);
/** @type {(step: Task | Milestone, goalId: GoalFilter) => boolean} */
const isUnderGoal = (step, goalId) => !goalId || step.goalId === goalId;

/**
 * A selector of one entity's newest entries.
 * @template {CheckIn | Task | Milestone} T
 * @param {(state: State) => Map<string, T[]>} selectMonths
 * @param {(group: T[]) => T[]} sort
 * @param {(record: T, goalId: GoalFilter) => boolean} matches
 * @param {(record: T, zone: string) => Entry} toEntry
 */
function newestEntries(selectMonths, sort, matches, toEntry) {
  const entryOf = weakMapMemoize(toEntry);
  const matching = weakMapMemoize((/** @type {T[]} */ group, /** @type {GoalFilter} */ goalId) =>
    sort(group.filter((record) => matches(record, goalId))),
  );
  return createSelector(
    [
      selectMonths,
      (_state, /** @type {GoalFilter} */ goalId) => goalId,
      (_state, _goalId, /** @type {number} */ count) => count,
      (/** @type {State} */ state) => state.status.zone,
    ],
    (months, goalId, count, zone) => {
      /** @type {T[]} */
      const records = [];
      for (const month of [...months.keys()].sort().reverse()) {
        if (records.length > count) break;
        records.push(...matching(months.get(month) ?? [], goalId));
      }
      return records.slice(0, count + 1).map((record) => entryOf(record, zone));
    },
  );
}

/**
 * @param {'task' | 'milestone'} entity
 * @param {(state: State) => Map<string, (Task | Milestone)[]>} selectMonths
 */
const newestSteps = (entity, selectMonths) =>
  newestEntries(selectMonths, sortSteps, isUnderGoal, (record) => {
    const day = localDay(completionTime(record));
    return { id: record.id, entity, record, day, order: `${day} ${completionTime(record)}` };
  });

const newestCheckIns = newestEntries(selectCheckInsByMonth, sortCheckIns, namesGoal, (record) => ({
  id: record.id,
  entity: 'checkIn',
  record,
  day: record.date,
  // The mark sorts a day's check-ins above what was done that day.
  order: `${record.date}~${record.createdAt}`,
}));

/** The newest `count` entries by day. Call it with the goal filter and the count. */
export const selectTimeline = createSelector(
  [
    newestCheckIns,
    newestSteps('task', selectDoneTasksByMonth),
    newestSteps('milestone', groupsOf('milestone', monthDone)),
    (_state, _goalId, /** @type {number} */ count) => count,
  ],
  (checkIns, tasks, milestones, count) => {
    const entries = [...checkIns, ...tasks, ...milestones].sort(newestFirst((entry) => entry.order));
    return { days: Object.values(groupBy(entries.slice(0, count), 'day')), hasMore: entries.length > count };
  },
);

/** @typedef {{ day: string, mood: number, energy: number }} ChartPoint */

/** One point for each day with check-ins, oldest first. Call it with the goal filter and the number of days. */
export const selectChartPoints = createSelector(
  [
    selectCheckInsByMonth,
    (/** @type {State} */ state) => state.status.today,
    (_state, /** @type {GoalFilter} */ goalId) => goalId,
    (_state, _goalId, /** @type {number} */ span) => span,
  ],
  /** @returns {ChartPoint[]} */
  (months, today, goalId, span) => {
    const first = addDays(today, 1 - span);
    const checkIns = [...months]
      .flatMap(([month, group]) => (month >= first.slice(0, 7) ? group : []))
      .filter((checkIn) => checkIn.date >= first && checkIn.date <= today && namesGoal(checkIn, goalId));
    const byDay = groupBy(checkIns, 'date');
    return Object.keys(byDay)
      .sort()
      .map((day) => ({ day, ...meanRatings(byDay[day]) }));
  },
);

/** @param {{ mood: number, energy: number }[]} ratings */
export const meanRatings = (ratings) => ({
  mood: ratings.reduce((sum, { mood }) => sum + mood, 0) / ratings.length,
  energy: ratings.reduce((sum, { energy }) => sum + energy, 0) / ratings.length,
});
