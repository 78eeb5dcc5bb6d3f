import { createSelector } from '@reduxjs/toolkit';
import { weekdayOf } from '../../domain/days';
import { localDay } from '../../domain/localTime';
import { completionTime } from '../../domain/ordering';
import { compareDays, meanIfAny } from '../../domain/patterns';
import { selectAllGoals } from './goals';
import { ratedDaysOf, selectPeriod } from './history';

/** @import { Measure } from '../../domain/patterns' */

/** @type {(state: import('../store').State, first: string, last: string) => ReturnType<typeof selectPeriod>} */
const selectUnfiltered = (state, first, last) => selectPeriod(state, first, last);

/** The rated days of a period, and each goal's days in it: those with a check-in that names it, or a step of it completed. */
const selectDays = createSelector([selectUnfiltered], ({ checkIns, tasks, milestones }) => {
  /** @type {Map<string, Set<string>>} */
  const byGoal = new Map();
  /** @type {(goalId: string, day: string) => unknown} */
  const add = (goalId, day) => byGoal.set(goalId, (byGoal.get(goalId) ?? new Set()).add(day));
  for (const { goalIds, date } of checkIns) for (const goalId of goalIds) add(goalId, date);
  for (const step of [...tasks, ...milestones])
    if (step.goalId) add(step.goalId, localDay(completionTime(step)));
  return { rated: ratedDaysOf(checkIns), byGoal };
});

/** Call it with the first and the last day, and the goal filter. */
export const selectRatedDays = createSelector(
  [selectDays, (_state, _first, _last, /** @type {string | null} */ goalId) => goalId],
  ({ rated, byGoal }, goalId) => (goalId ? rated.filter(({ day }) => byGoal.get(goalId)?.has(day)) : rated),
);

/** @type {(state: unknown, first: string, last: string, goalId: string | null, measure: Measure) => Measure} */
const measureArgument = (_state, _first, _last, _goalId, measure) => measure;

/** By weekday, Sunday first. Call it like `selectRatedDays`, and with the measure. */
export const selectWeekdayMeans = createSelector([selectRatedDays, measureArgument], (days, measure) => {
  const ratings = Array.from({ length: 7 }, () => /** @type {number[]} */ ([]));
  for (const rated of days) ratings[weekdayOf(rated.day)].push(rated[measure]);
  return ratings.map(meanIfAny);
});

/** Each goal that has a rated day, those with a verdict first. Call it like `selectWeekdayMeans`. */
export const selectGoalPatterns = createSelector(
  [selectDays, selectAllGoals, measureArgument],
  ({ rated, byGoal }, goals, measure) => {
    const compared = goals.flatMap((goal) => {
      const days = byGoal.get(goal.id);
      return days && rated.some(({ day }) => days.has(day)) ? { goal, days } : [];
    });
    return compared
      .map(({ goal, days }) => ({ id: goal.id, goal, ...compareDays(rated, days, measure, compared.length) }))
      .sort((a, b) => Number(Boolean(b.verdict)) - Number(Boolean(a.verdict)) || b.own.count - a.own.count);
  },
);
