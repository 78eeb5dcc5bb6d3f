import { createSelector } from '@reduxjs/toolkit';
import countBy from 'lodash/countBy';
import { addDays, startOfWeek } from '../../domain/days';
import { localDay } from '../../domain/localTime';
import { meanRatings, ratedDays } from '../../domain/patterns';
import { percentAt } from '../../domain/progress';
import { isOnDashboard } from '../../domain/status';
import { selectGoalsById } from './dashboard';
import { selectAllGoals, selectCountedTasks, selectMilestones } from './goals';
import { NONE } from './groups';
import { selectPeriod } from './history';
import { selectRecord, selectToday, selectWeekStart } from './records';
import { selectOpenTasksByDay } from './tasks';

/** @import { State } from '../store' */

/** The last week that has ended. */
export const selectReviewWeek = createSelector([selectToday, selectWeekStart], (today, weekStart) => {
  const thisWeek = startOfWeek(today, weekStart);
  return { first: addDays(thisWeek, -7), last: addDays(thisWeek, -1) };
});

const selectHadGoals = createSelector([selectAllGoals, selectReviewWeek], (goals, { last }) =>
  goals.some(({ createdAt }) => localDay(createdAt) <= last),
);

/** @param {State} state */
const selectIsReviewed = (state) =>
  (selectRecord(state, 'user', state.workspace.owner?.id)?.reviewedThrough ?? '') >=
  selectReviewWeek(state).last;

/** The offer stays all week, so that it also meets someone who comes back from a week away. @param {State} state */
export const selectIsReviewDue = (state) =>
  state.workspace.hasSynced && !selectIsReviewed(state) && selectHadGoals(state);

/** @type {(weeksBack: number) => (state: State) => ReturnType<typeof selectPeriod>} */
const weekBefore = (weeksBack) =>
  createSelector([(state) => state, selectReviewWeek], (state, { first, last }) =>
    selectPeriod(state, addDays(first, -7 * weeksBack), addDays(last, -7 * weeksBack)),
  );
const selectWeek = weekBefore(0);

/** @param {ReturnType<typeof selectPeriod>} period */
function totalsOf({ checkIns, tasks, milestones }) {
  const means = checkIns.length > 0 ? meanRatings(ratedDays(checkIns)) : { mood: null, energy: null };
  return { steps: tasks.length + milestones.length, ...means };
}

const selectSummary = createSelector([selectWeek, weekBefore(1), selectAllGoals], (period, before, goals) => {
  const [tasks, milestones] = [countBy(period.tasks, 'goalId'), countBy(period.milestones, 'goalId')];
  const counted = goals.map((goal) => ({
    id: goal.id,
    goal,
    tasks: tasks[goal.id] ?? 0,
    milestones: milestones[goal.id] ?? 0,
  }));
  return {
    totals: totalsOf(period),
    totalsBefore: totalsOf(before),
    moved: counted
      .filter((each) => each.tasks + each.milestones > 0)
      .sort((a, b) => b.milestones - a.milestones || b.tasks - a.tasks),
    still: counted
      .filter((each) => each.tasks + each.milestones === 0)
      .map(({ goal }) => goal)
      .filter(({ status, createdAt }) => status === 'active' && createdAt < period.end),
  };
});

export const selectReview = createSelector(
  [selectSummary, selectGoalsById, selectOpenTasksByDay, selectToday],
  (summary, goalsById, days, today) => ({
    ...summary,
    leftOver: days
      .flatMap((group) => (group.day < today ? group.tasks : NONE))
      .filter(({ goalId }) => isOnDashboard(goalsById.get(goalId ?? ''), false))
      .reverse(),
  }),
);

/** A goal's percent as the week began and as it ended, among the steps that it has now. Call it with the goal's id. */
export const selectWeeksProgress = createSelector(
  [selectMilestones, selectCountedTasks, selectWeek],
  (milestones, tasks, { start, end }) => [start, end].map((time) => percentAt(milestones, tasks, time)),
);
