// History is grouped by day, so that showing or changing its newest page never reads the rest.
import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import sortedIndex from 'lodash/sortedIndex';
import { addDays } from '../../domain/days';
import { localDay, momentOn } from '../../domain/localTime';
import { completionTime } from '../../domain/ordering';
import { ratedDays } from '../../domain/patterns';
import { seriesOf } from '../../domain/series';
import { groupsOf } from './groups';

/** @import { CheckIn, Milestone, Task } from '../../domain/types' */
/** @import { State } from '../store' */
/** @import { Groups } from './groups' */
/** @typedef {string | null} GoalFilter */
/**
 * @typedef {{ id: string, day: string, order: string, times?: number } &
 *   ({ entity: 'checkIn', record: CheckIn } | { entity: 'task' | 'milestone', record: Task | Milestone })} Entry
 */

const KINDS = /** @type {const} */ (['checkIn', 'task', 'milestone']);

/** Steps are under their day in UTC, which no change of time zone moves. @param {GoalFilter} goalId */
function trackDays(goalId) {
  const dayDone = (/** @type {Task | Milestone} */ step) =>
    step.status === 'done' && (!goalId || step.goalId === goalId) && completionTime(step).slice(0, 10);
  return {
    checkIn: groupsOf('checkIn', ({ goalIds, date }) => (!goalId || goalIds.includes(goalId)) && date),
    task: groupsOf('task', dayDone),
    milestone: groupsOf('milestone', dayDone),
  };
}

const allDays = trackDays(null);
const daysOfGoal = lruMemoize(trackDays);
const daysOf = (/** @type {GoalFilter} */ goalId) => (goalId ? daysOfGoal(goalId) : allDays);

/** @type {(state: State, day: string) => boolean} */
export const selectHasCheckIn = (state, day) => allDays.checkIn(state).get(day).length > 0;

/** @type {(record: any, entity: Entry['entity'], zone: string) => Entry} */
const entryOf = weakMapMemoize((record, entity, _zone) => {
  const day = entity === 'checkIn' ? record.date : localDay(completionTime(record));
  // The mark sorts a day's check-ins above what was done that day.
  const order = entity === 'checkIn' ? `${day}~${record.createdAt}` : `${day} ${completionTime(record)}`;
  return { id: record.id, entity, record, day, order };
});

/** @type {(a: Entry, b: Entry) => number} Written out, since it runs hundreds of times for each tick. */
const NEWEST_FIRST = (a, b) => (a.order > b.order || (a.order === b.order && a.id < b.id) ? -1 : 1);

/** @type {(records: unknown[], entity: Entry['entity'], zone: string) => Entry[]} */
const entriesOf = weakMapMemoize((records, entity, zone) =>
  records.map((record) => entryOf(record, entity, zone)).sort(NEWEST_FIRST),
);

/** @type {(days: Groups<unknown>, entity: Entry['entity'], zone: string, count: number) => Entry[]} */
const newestIn = weakMapMemoize((days, entity, zone, count) => {
  const keys = days.keys();
  const entries = [];
  for (let at = keys.length - 1; at >= 0 && entries.length < count; at--)
    entries.push(...entriesOf(days.get(keys[at]), entity, zone).slice(0, count - entries.length));
  return entries;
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

const timelineOf = weakMapMemoize((/** @type {number} */ count, /** @type {Entry[][]} */ ...kinds) => {
  const entries = kinds.flat().sort(NEWEST_FIRST);
  /** @type {Entry[][]} */
  const days = [];
  for (const entry of entries.slice(0, count)) {
    if (days[days.length - 1]?.[0].day === entry.day) days[days.length - 1].push(entry);
    else days.push([entry]);
  }
  return { days: days.map(inRows), hasMore: entries.length > count };
});

/** The newest `count` entries by day. @param {State} state @param {GoalFilter} goalId @param {number} count */
export const selectTimeline = (state, goalId, count) =>
  timelineOf(
    count,
    ...KINDS.map((kind) => newestIn(daysOf(goalId)[kind](state), kind, state.status.zone, count + 1)),
  );

/** @type {<Row>(days: Groups<Row>, from: string, before: string) => Row[][]} */
function groupsBetween(days, from, before) {
  const keys = days.keys();
  return keys.slice(sortedIndex(keys, from), sortedIndex(keys, before)).map(days.get);
}

/** @type {(first: string, last: string, zone: string) => Record<'first' | 'after' | 'start' | 'end', string>} */
const spanOf = weakMapMemoize((first, last, _zone) => {
  const after = addDays(last, 1);
  const [start, end] = [first, after].map((day) => momentOn(day, '00:00').toISOString());
  return { first, after, start, end };
});

/** @typedef {ReturnType<typeof spanOf>} Span */

const joinedDays = weakMapMemoize((/** @type {CheckIn[][]} */ ...days) => days.flat());
/** @type {(days: Groups<CheckIn>, span: Span) => CheckIn[]} */
const checkInsIn = weakMapMemoize((days, { first, after }) =>
  joinedDays(...groupsBetween(days, first, after)),
);

/** @type {(span: Span, ...days: (Task | Milestone)[][]) => any[]} */
const finishedIn = weakMapMemoize(({ start, end }, ...days) =>
  days.flat().filter((step) => completionTime(step) >= start && completionTime(step) < end),
);
/** @type {<Step extends Task | Milestone>(days: Groups<Step>, span: Span) => Step[]} */
const stepsIn = weakMapMemoize((days, span) =>
  finishedIn(span, ...groupsBetween(days, span.start.slice(0, 10), span.end)),
);

/** @type {(span: Span, checkIns: CheckIn[], tasks: Task[], milestones: Milestone[]) => Span & { checkIns: CheckIn[], tasks: Task[], milestones: Milestone[] }} */
const periodOf = weakMapMemoize((span, checkIns, tasks, milestones) => ({
  ...span,
  checkIns,
  tasks,
  milestones,
}));

/**
 * The check-ins and finished steps of some days. It keeps its identity while only other days change.
 * @param {State} state
 * @param {string} first
 * @param {string} last
 * @param {GoalFilter} [goalId]
 */
export function selectPeriod(state, first, last, goalId = null) {
  const { checkIn, task, milestone } = daysOf(goalId);
  const span = spanOf(first, last, state.status.zone);
  return periodOf(
    span,
    checkInsIn(checkIn(state), span),
    stepsIn(task(state), span),
    stepsIn(milestone(state), span),
  );
}

export const ratedDaysOf = weakMapMemoize(ratedDays);

/** One point for each day with check-ins, oldest first. @param {State} state @param {GoalFilter} goalId @param {number} dayCount */
export function selectChartPoints(state, goalId, dayCount) {
  const { today, zone } = state.status;
  const span = spanOf(addDays(today, 1 - dayCount), today, zone);
  return ratedDaysOf(checkInsIn(daysOf(goalId).checkIn(state), span));
}

/** @type {(period: ReturnType<typeof selectPeriod>, zone: string) => Entry[]} */
const rowsOf = weakMapMemoize((period, zone) =>
  inRows(KINDS.flatMap((kind) => entriesOf(period[`${kind}s`], kind, zone)).sort(NEWEST_FIRST)),
);

/** @type {(state: State, first: string, last: string, goalId: GoalFilter) => Entry[]} Call it with one day twice. */
export const selectDayEntries = (state, first, last, goalId) =>
  rowsOf(selectPeriod(state, first, last, goalId), state.status.zone);
