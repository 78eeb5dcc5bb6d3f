import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import partition from 'lodash/partition';
import { addDays, daysBetween } from '../../domain/days';
import { localDay } from '../../domain/localTime';
import { compareMilestones } from '../../domain/ordering';
import { isOnDashboard } from '../../domain/status';
import * as goals from './goals';
import { groupsOf, NONE, sorter } from './groups';
import { selectHasCheckIn, selectPeriod } from './history';
import { selectToday } from './records';
import { selectOpenTasksByDay, UNDATED } from './tasks';

/** @import { Goal, Milestone, Task } from '../../domain/types' */
/** @import { State } from '../store' */

const DUE_SOON_DAYS = 7;
const QUIET_DAYS = 14;

const selectFocusOnly = (/** @type {State} */ state) => state.workspace.focusOnly;
const selectActiveGoals = (/** @type {State} */ state) => goals.selectGoals(state, 'active');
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
      list(section, sortMilestones(milestones.get(day)));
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
    selectActiveGoals,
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
   * @param {{ updatedAt: string }[][]} related
   */
  (goal, today, ...related) => {
    // What changed last is at the end of its group, so a busy goal is seen to be busy at once.
    const lately = addDays(today, 2 - QUIET_DAYS);
    let newest = goal.updatedAt;
    for (const records of related) {
      for (let at = records.length - 1; at >= 0 && newest < lately; at--)
        if (records[at].updatedAt > newest) newest = records[at].updatedAt;
    }
    return { id: goal.id, goal, quietDays: daysBetween(localDay(newest), today) };
  },
);

const selectQuietOfAll = createSelector(
  [
    selectActiveGoals,
    selectToday,
    selectFocusOnly,
    goals.selectMilestonesByGoal,
    goals.selectNotesByGoal,
    goals.selectCheckInsByGoal,
    goals.selectTasksByGoal,
  ],
  (active, today, focusOnly, ...groups) =>
    active
      .filter((goal) => isOnDashboard(goal, focusOnly))
      .map((goal) => quietness(goal, today, ...groups.map(({ get }) => get(goal.id))))
      .filter(({ quietDays }) => quietDays >= QUIET_DAYS)
      .sort((a, b) => b.quietDays - a.quietDays),
);

/** Active goals that nothing has touched for two weeks, the longest first. None until the past has been read. */
export const selectQuietGoals = (/** @type {State} */ state) =>
  state.status.storage === 'ready' ? selectQuietOfAll(state) : NONE;

/** @param {State} state */
export const selectIsCheckInDue = (state) => !selectHasCheckIn(state, state.status.today);
