// History is grouped by month, so that showing or changing its newest page never reads older years.
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { addDays } from '../../domain/days';
import { localDay, momentOn } from '../../domain/localTime';
import { completionTime } from '../../domain/ordering';
import { ratedDays } from '../../domain/patterns';
import { seriesOf } from '../../domain/series';
import { groupsOf } from './groups';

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

/** @typedef {string | null} GoalFilter */
/** @type {(checkIn: CheckIn, goalId: GoalFilter) => boolean} */
const namesGoal = (checkIn, goalId) => !goalId || checkIn.goalIds.includes(goalId);
/** @type {(step: Task | Milestone, goalId: GoalFilter) => boolean} */
const isUnderGoal = (step, goalId) => !goalId || step.goalId === goalId;

/** @type {(a: Entry, b: Entry) => number} Written out, since it runs hundreds of times for each tick. */
const NEWEST_FIRST = (a, b) => (a.order > b.order || (a.order === b.order && a.id < b.id) ? -1 : 1);

/**
 * A selector of one entity's newest entries.
 * @template {CheckIn | Task | Milestone} T
 * @param {(state: State) => Map<string, T[]>} selectGroups
 * @param {(record: T, goalId: GoalFilter) => boolean} matches
 * @param {(record: T) => Entry} toEntry
 */
function newestEntries(selectGroups, matches, toEntry) {
  /** @type {(zone: string) => WeakMap<T, Entry>} */
  const entriesIn = lruMemoize(() => new WeakMap());
  const matching = weakMapMemoize(
    (/** @type {T[]} */ group, /** @type {GoalFilter} */ goalId, /** @type {string} */ zone) => {
      const known = entriesIn(zone);
      const records = goalId ? group.filter((record) => matches(record, goalId)) : group;
      for (const record of records) if (!known.has(record)) known.set(record, toEntry(record));
      return /** @type {Entry[]} */ (records.map(known.get, known)).sort(NEWEST_FIRST);
    },
  );
  return createSelector(
    [
      selectGroups,
      (_state, /** @type {GoalFilter} */ goalId) => goalId,
      (_state, _goalId, /** @type {number} */ count) => count,
      (/** @type {State} */ state) => state.status.zone,
    ],
    (groups, goalId, count, zone) => {
      const keys = [...groups.keys()].sort();
      /** @type {Entry[]} */
      let entries = [];
      while (keys.length > 0 && entries.length <= count)
        entries = entries.concat(matching(groups.get(keys.pop() ?? '') ?? [], goalId, zone));
      return entries.slice(0, count + 1);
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

/**
 * One day's entries, with the occurrences of a repeat in one row, which is the latest one's.
 * @type {(entries: Entry[]) => Entry[]}
 */
function inRows(entries) {
  /** @type {Map<string, Entry>} */
  const rows = new Map();
  for (const entry of entries) {
    const key = seriesOf(/** @type {Task} */ (entry.record)) ?? entry.id;
    const latest = rows.get(key);
    rows.set(key, latest ? { ...latest, times: (latest.times ?? 1) + 1 } : entry);
  }
  return [...rows.values()];
}

/** The newest `count` entries by day. Call it with the goal filter and the count. */
export const selectTimeline = createSelector(
  [
    newestEntries(selectCheckInsByMonth, namesGoal, checkInEntry),
    newestEntries(selectDoneTasksByMonth, isUnderGoal, stepEntry('task')),
    newestEntries(selectDoneMilestonesByMonth, isUnderGoal, stepEntry('milestone')),
    (_state, _goalId, /** @type {number} */ count) => count,
  ],
  (checkIns, tasks, milestones, count) => {
    const entries = [...checkIns, ...tasks, ...milestones].sort(NEWEST_FIRST);
    /** @type {Entry[][]} */
    const days = [];
    for (const entry of entries.slice(0, count)) {
      if (days[days.length - 1]?.[0].day === entry.day) days[days.length - 1].push(entry);
      else days.push([entry]);
    }
    return { days: days.map(inRows), hasMore: entries.length > count };
  },
);

/**
 * The groups of the months from one to the other.
 * @type {<T>(months: Map<string, T[]>, from: string, to: string) => T[]}
 */
function inMonths(months, from, to) {
  /** @type {any[]} */
  let records = [];
  for (let month = from.slice(0, 7); month <= to.slice(0, 7); month = addDays(`${month}-01`, 31).slice(0, 7))
    records = records.concat(months.get(month) ?? []);
  return records;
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
      inMonths(months, start, end).filter((step) => {
        const time = completionTime(step);
        return time >= start && time < end;
      });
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
