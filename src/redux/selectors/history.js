// History is grouped by month, so that showing or changing its newest page never reads older years.
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import { addDays } from '../../domain/days';
import { localDay, momentOn } from '../../domain/localTime';
import { checkInTime, completionTime, newestFirst } from '../../domain/ordering';
import { ratedDays } from '../../domain/patterns';
import { seriesOf } from '../../domain/series';
import { groupsOf, sorter } from './groups';

/** @import { CheckIn, Milestone, Task } from '../../domain/types' */
/** @import { State } from '../store' */
/**
 * @typedef {{ id: string, day: string, order: string, times?: number } &
 *   ({ entity: 'checkIn', record: CheckIn } | { entity: 'task' | 'milestone', record: Task | Milestone })} Entry
 */

/** @param {Task | Milestone} step */
const monthDone = (step) => step.status === 'done' && completionTime(step).slice(0, 7);

export const selectCheckInsByMonth = groupsOf('checkIn', (checkIn) => checkIn.date.slice(0, 7));
const selectDoneTasksByMonth = groupsOf('task', monthDone);
const selectDoneMilestonesByMonth = groupsOf('milestone', monthDone);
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

/** @type {(entity: 'task' | 'milestone') => (record: Task | Milestone) => Entry} */
const stepEntry = (entity) => (record) => {
  const day = localDay(completionTime(record));
  return { id: record.id, entity, record, day, order: `${day} ${completionTime(record)}` };
};

/** @type {(record: CheckIn) => Entry} */
const checkInEntry = (record) => ({
  id: record.id,
  entity: 'checkIn',
  record,
  day: record.date,
  // The mark sorts a day's check-ins above what was done that day.
  order: `${record.date}~${record.createdAt}`,
});

const NEWEST_FIRST = newestFirst((/** @type {Entry} */ entry) => entry.order);

/**
 * One day's entries, with the occurrences of a repeat in one row, which is the latest one's.
 * @type {(entries: Entry[]) => Entry[]}
 */
const inRows = (entries) =>
  Object.values(
    groupBy(
      entries,
      ({ id, entity, record }) => (entity === 'task' && seriesOf(/** @type {Task} */ (record))) || id,
    ),
  ).map((group) => (group.length > 1 ? { ...group[0], times: group.length } : group[0]));

/** The newest `count` entries by day. Call it with the goal filter and the count. */
export const selectTimeline = createSelector(
  [
    newestEntries(selectCheckInsByMonth, sortCheckIns, namesGoal, checkInEntry),
    newestEntries(selectDoneTasksByMonth, sortSteps, isUnderGoal, stepEntry('task')),
    newestEntries(selectDoneMilestonesByMonth, sortSteps, isUnderGoal, stepEntry('milestone')),
    (_state, _goalId, /** @type {number} */ count) => count,
  ],
  (checkIns, tasks, milestones, count) => {
    const entries = [...checkIns, ...tasks, ...milestones].sort(NEWEST_FIRST);
    return {
      days: Object.values(groupBy(entries.slice(0, count), 'day')).map(inRows),
      hasMore: entries.length > count,
    };
  },
);

/**
 * The groups of the months from one to the other.
 * @type {<T>(months: Map<string, T[]>, from: string, to: string) => T[]}
 */
function inMonths(months, from, to) {
  const [first, last] = [from.slice(0, 7), to.slice(0, 7)];
  return [...months.keys()]
    .filter((month) => month >= first && month <= last)
    .flatMap((month) => months.get(month) ?? []);
}

/** @type {(months: Map<string, CheckIn[]>, first: string, last: string) => CheckIn[]} */
const checkInsBetween = (months, first, last) =>
  inMonths(months, first, last).filter(({ date }) => date >= first && date <= last);

/** One point for each day with check-ins, oldest first. Call it with the goal filter and the number of days. */
export const selectChartPoints = createSelector(
  [
    selectCheckInsByMonth,
    (/** @type {State} */ state) => state.status.today,
    (_state, /** @type {GoalFilter} */ goalId) => goalId,
    (_state, _goalId, /** @type {number} */ span) => span,
  ],
  (months, today, goalId, span) =>
    ratedDays(
      checkInsBetween(months, addDays(today, 1 - span), today).filter((checkIn) =>
        namesGoal(checkIn, goalId),
      ),
    ),
);

/** The check-ins and finished steps of some days. Call it with the first and the last. */
export const selectPeriod = createSelector(
  [
    selectCheckInsByMonth,
    selectDoneTasksByMonth,
    selectDoneMilestonesByMonth,
    (_state, /** @type {string} */ first) => first,
    (_state, _first, /** @type {string} */ last) => last,
    (/** @type {State} */ state) => state.status.zone,
  ],
  (checkIns, tasks, milestones, first, last) => {
    const [start, end] = [first, addDays(last, 1)].map((day) => momentOn(day, '00:00').toISOString());
    /** @type {<T extends Task | Milestone>(months: Map<string, T[]>) => T[]} */
    const finished = (months) =>
      inMonths(months, start, end).filter(
        (step) => completionTime(step) >= start && completionTime(step) < end,
      );
    return {
      start,
      end,
      checkIns: checkInsBetween(checkIns, first, last),
      tasks: finished(tasks),
      milestones: finished(milestones),
    };
  },
);

/** One day's entries. Call it with the day twice, and then the goal filter. */
export const selectDayEntries = createSelector(
  [selectPeriod, (_state, _first, _last, /** @type {GoalFilter} */ goalId) => goalId],
  ({ checkIns, tasks, milestones }, goalId) =>
    inRows(
      [
        ...checkIns.filter((checkIn) => namesGoal(checkIn, goalId)).map(checkInEntry),
        ...tasks.filter((task) => isUnderGoal(task, goalId)).map(stepEntry('task')),
        ...milestones.filter((milestone) => isUnderGoal(milestone, goalId)).map(stepEntry('milestone')),
      ].sort(NEWEST_FIRST),
    ),
);
