import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { addDays, daysBetween } from '../../domain/days';
import { localDay } from '../../domain/localTime';
import { isOnDashboard } from '../../domain/status';
import * as goals from './goals';
import { NONE } from './groups';
import { selectCheckInsByMonth } from './history';
import { selectOpenTasksByDay, UNDATED } from './tasks';

/** @import { Goal, Task } from '../../domain/types' */
/** @import { State } from '../store' */

const DUE_SOON_DAYS = 7;
const QUIET_DAYS = 14;

const selectToday = (/** @type {State} */ state) => state.status.today;
const selectFocusOnly = (/** @type {State} */ state) => state.workspace.focusOnly;
const selectGoalsById = createSelector(
  goals.selectAllGoals,
  (all) => new Map(all.map((goal) => [goal.id, goal])),
);

export const selectDashboardTasks = createSelector(
  [selectOpenTasksByDay, selectGoalsById, selectToday, selectFocusOnly],
  (days, goalsById, today, focusOnly) => {
    const lastSoonDay = addDays(today, DUE_SOON_DAYS);
    /** @type {Record<'overdue' | 'today' | 'soon' | 'important', Task[]>} */
    const sections = { overdue: [], today: [], soon: [], important: [] };
    const shown = (/** @type {Task[]} */ tasks) =>
      tasks.filter((task) => isOnDashboard(goalsById.get(task.goalId ?? ''), focusOnly));

    for (const { day, tasks } of days) {
      if (day < today) sections.overdue.push(...shown(tasks));
      else if (day === today) sections.today = shown(tasks);
      else if (day <= lastSoonDay) sections.soon.push(...shown(tasks));
      else if (day === UNDATED)
        sections.important = shown(tasks.filter(({ priority }) => priority === 'high'));
    }
    return sections;
  },
);

const quietness = weakMapMemoize(
  /**
   * @param {Goal} goal
   * @param {string} today
   * @param {({ updatedAt: string }[] | undefined)[]} related
   */
  (goal, today, ...related) => {
    let newest = goal.updatedAt;
    for (const records of related) {
      for (const { updatedAt } of records ?? []) if (updatedAt > newest) newest = updatedAt;
    }
    return { id: goal.id, goal, quietDays: daysBetween(localDay(newest), today) };
  },
);

/** Active goals that nothing has touched for two weeks, the longest first. None until the past has been read. */
export const selectQuietGoals = createSelector(
  [
    (/** @type {State} */ state) =>
      state.status.storage === 'ready' ? goals.selectGoals(state, 'active') : NONE,
    selectToday,
    selectFocusOnly,
    goals.selectMilestonesByGoal,
    goals.selectTasksByGoal,
    goals.selectNotesByGoal,
    goals.selectCheckInsByGoal,
  ],
  (active, today, focusOnly, milestones, tasks, notes, checkIns) =>
    active
      .filter((goal) => isOnDashboard(goal, focusOnly))
      .map((goal) => {
        const { id } = goal;
        return quietness(goal, today, milestones.get(id), tasks.get(id), notes.get(id), checkIns.get(id));
      })
      .filter(({ quietDays }) => quietDays >= QUIET_DAYS)
      .sort((a, b) => b.quietDays - a.quietDays),
);

/** @param {State} state */
export function selectIsCheckInDue(state) {
  const today = selectToday(state);
  return !selectCheckInsByMonth(state)
    .get(today.slice(0, 7))
    ?.some(({ date }) => date === today);
}
