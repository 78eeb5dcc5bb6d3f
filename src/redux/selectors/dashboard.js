import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import partition from 'lodash/partition';
import { addDays, daysBetween } from '../../domain/days';
import { localDay } from '../../domain/localTime';
import { compareMilestones } from '../../domain/ordering';
import { isOnDashboard } from '../../domain/status';
import * as goals from './goals';
import { groupsOf, NONE, sorter } from './groups';
import { selectCheckInsByMonth, selectPeriod } from './history';
import { selectOpenTasksByDay, UNDATED } from './tasks';

/** @import { Goal, Milestone, Task } from '../../domain/types' */
/** @import { State } from '../store' */

const DUE_SOON_DAYS = 7;
const QUIET_DAYS = 14;

const selectToday = (/** @type {State} */ state) => state.status.today;
const selectFocusOnly = (/** @type {State} */ state) => state.workspace.focusOnly;
export const selectGoalsById = createSelector(
  goals.selectAllGoals,
  (all) => new Map(all.map((goal) => [goal.id, goal])),
);

const selectDatedMilestones = groupsOf('milestone', ({ status, dueDate }) => status === 'open' && dueDate);
/** @type {(state: State) => Map<string | null | undefined, boolean>} */
const selectShownGoals = createSelector(
  [goals.selectAllGoals, selectFocusOnly],
  (all, focusOnly) => new Map(all.map((goal) => [goal.id, isOnDashboard(goal, focusOnly)])),
);
const sortMilestones = sorter(compareMilestones);

/** Open tasks and milestones by when they are due. Overdue has the newest first. */
export const selectDashboardSteps = createSelector(
  [selectOpenTasksByDay, selectDatedMilestones, selectShownGoals, selectToday, selectFocusOnly],
  (taskDays, milestones, shownGoals, today, focusOnly) => {
    const lastSoonDay = addDays(today, DUE_SOON_DAYS);
    /** @type {Record<'overdue' | 'today' | 'soon' | 'important', (Task | Milestone)[]>} */
    const sections = { overdue: [], today: [], soon: [], important: [] };
    /** @type {Set<string | null | undefined>} */
    const listedGoals = new Set();
    /** @type {(section: (Task | Milestone)[], steps: (Task | Milestone)[]) => void} */
    const list = (section, steps) => {
      for (const step of steps) {
        if (!(shownGoals.get(step.goalId) ?? !focusOnly)) continue;
        section.push(step);
        listedGoals.add(step.goalId);
      }
    };

    const tasks = new Map(
      taskDays.filter(({ day }) => day <= lastSoonDay).map((group) => [group.day, group.tasks]),
    );
    const days = [...new Set([...tasks.keys(), ...milestones.keys()])]
      .filter((day) => day <= lastSoonDay)
      .sort();
    const [past, coming] = partition(days, (day) => day < today);
    for (const day of [...past.reverse(), ...coming]) {
      const section = day < today ? sections.overdue : day === today ? sections.today : sections.soon;
      if (milestones.has(day)) list(section, sortMilestones(milestones.get(day)));
      list(section, tasks.get(day) ?? NONE);
    }
    const last = taskDays.at(-1);
    if (last?.day === UNDATED)
      list(
        sections.important,
        last.tasks.filter(({ priority }) => priority === 'high'),
      );
    return { ...sections, listedGoals };
  },
);

/** One task for each active goal that has nothing in the other sections. */
export const selectNextSteps = createSelector(
  [
    (/** @type {State} */ state) => goals.selectGoals(state, 'active'),
    selectDashboardSteps,
    goals.selectMilestonesByGoal,
    goals.selectOpenTasksByGoal,
    selectFocusOnly,
  ],
  (active, { listedGoals }, milestones, tasks, focusOnly) =>
    active
      .filter((goal) => !listedGoals.has(goal.id) && isOnDashboard(goal, focusOnly))
      .flatMap(({ id }) => goals.rememberedNextStep(milestones.get(id), tasks.get(id)) ?? []),
);

export const selectDoneToday = createSelector(
  [
    (/** @type {State} */ state) => selectPeriod(state, state.status.today, state.status.today),
    selectGoalsById,
    selectFocusOnly,
  ],
  ({ tasks }, goalsById, focusOnly) =>
    tasks.filter(({ goalId }) => isOnDashboard(goalsById.get(goalId ?? ''), focusOnly)).length,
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
