import { createSelector } from '@reduxjs/toolkit';
import countBy from 'lodash/countBy';
import { addDays, startOfWeek } from '../../domain/days';
import { localDay } from '../../domain/localTime';
import { meanRatings, ratedDays } from '../../domain/patterns';
import { percentAt } from '../../domain/progress';
import { isOnDashboard } from '../../domain/status';
import { selectGoalsById } from './dashboard';
import { selectAllGoals, selectCountedTasks, selectMilestones } from './goals';
import { selectPeriod } from './history';
import { selectRecord, selectWeekStart } from './records';
import { selectOpenTasksByDay } from './tasks';

/** @import { State } from '../store' */

const selectToday = (/** @type {State} */ state) => state.status.today;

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
const week = (weeksBack) => (state) => {
  const { first, last } = selectReviewWeek(state);
  return selectPeriod(state, addDays(first, -7 * weeksBack), addDays(last, -7 * weeksBack));
};

/** @param {ReturnType<typeof selectPeriod>} period */
function totalsOf({ checkIns, tasks, milestones }) {
  const means = checkIns.length > 0 ? meanRatings(ratedDays(checkIns)) : { mood: null, energy: null };
  return { steps: tasks.length + milestones.length, ...means };
}

export const selectReview = createSelector(
  [week(0), week(1), selectAllGoals, selectGoalsById, selectOpenTasksByDay, selectToday],
  (period, before, goals, goalsById, days, today) => {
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
      leftOver: days
        .flatMap((group) => (group.day < today ? group.tasks : []))
        .filter(({ goalId }) => isOnDashboard(goalsById.get(goalId ?? ''), false))
        .reverse(),
    };
  },
);

/** A goal's percent as the week began and as it ended, among the steps that it has now. Call it with the goal's id. */
export const selectWeeksProgress = createSelector(
  [selectMilestones, selectCountedTasks, week(0)],
  (milestones, tasks, { start, end }) => [start, end].map((time) => percentAt(milestones, tasks, time)),
);
