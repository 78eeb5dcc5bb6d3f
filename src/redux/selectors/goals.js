import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import { GOAL_STATUSES } from '../../domain/entities/fields';
import {
  checkInTime,
  compareGoals,
  compareMilestones,
  compareTasks,
  completionTime,
  newestFirst,
  nextStep,
} from '../../domain/ordering';
import { progressOf, projectedFinish, underWayIn } from '../../domain/progress';
import { groupsOf, NONE, sorter } from './groups';
import { selectDrafts, selectToday } from './records';
import { selectCountedByGoal } from './series';

/** @import { Goal, Milestone, Note, Task } from '../../domain/types' */
/** @import { State } from '../store' */

export const selectGoalsByStatus = groupsOf('goal', (goal) => goal.status);
export const selectMilestonesByGoal = groupsOf('milestone', (milestone) => milestone.goalId);
export const selectTasksByGoal = groupsOf('task', (task) => task.goalId);
export const selectOpenTasksByGoal = groupsOf('task', ({ status, goalId }) => status === 'open' && goalId);
export const selectNotesByGoal = groupsOf('note', (note) => note.goalId);
export const selectCheckInsByGoal = groupsOf('checkIn', (checkIn) => checkIn.goalIds);

const sortGoals = sorter(compareGoals);
const sortMilestones = sorter(compareMilestones);
const sortCheckIns = sorter(newestFirst(checkInTime));
const rememberedProgress = weakMapMemoize(progressOf);
const rememberedUnderWay = weakMapMemoize(underWayIn);
export const rememberedNextStep = weakMapMemoize(nextStep);

/** @type {(state: State, status: Goal['status']) => Goal[]} */
export const selectGoals = (state, status) => sortGoals(selectGoalsByStatus(state).get(status));

/** Active goals first. */
export const selectAllGoals = createSelector(selectGoalsByStatus, (groups) =>
  GOAL_STATUSES.flatMap((status) => sortGoals(groups.get(status))),
);

/** @param {State} state @param {string} goalId */
export const selectMilestones = (state, goalId) => sortMilestones(selectMilestonesByGoal(state).get(goalId));

/** @type {(state: State, goalId: string) => Task[]} */
export const selectGoalTasks = (state, goalId) => selectTasksByGoal(state).get(goalId);

/** @param {State} state @param {string} goalId */
export const selectGoalCheckIns = (state, goalId) => sortCheckIns(selectCheckInsByGoal(state).get(goalId));

/** @param {State} state @param {string} goalId */
export const selectCountedTasks = (state, goalId) => selectCountedByGoal(state).get(goalId);

/** @param {State} state @param {string} goalId */
export const selectOpenGoalTasks = (state, goalId) => selectOpenTasksByGoal(state).get(goalId);

/** @param {State} state @param {string} goalId */
export function selectProgress(state, goalId) {
  const milestones = selectMilestones(state, goalId);
  return rememberedProgress(milestones, milestones.length > 0 ? NONE : selectCountedTasks(state, goalId));
}

/** @param {State} state @param {string} goalId */
export const selectUnderWay = (state, goalId) =>
  rememberedUnderWay(selectMilestones(state, goalId), selectCountedTasks(state, goalId));

/** @param {State} state @param {string} goalId */
export const selectNextStep = (state, goalId) =>
  rememberedNextStep(selectMilestonesByGoal(state).get(goalId), selectOpenGoalTasks(state, goalId));

/** @param {State} state @param {string} goalId */
export const selectLateMilestoneCount = (state, goalId) =>
  selectMilestones(state, goalId).filter(
    ({ status, dueDate }) => status === 'open' && dueDate && dueDate < state.status.today,
  ).length;

export const selectProjectedFinish = createSelector(
  selectMilestones,
  selectCountedTasks,
  selectToday,
  projectedFinish,
);

/** A goal's tasks under each of its milestones, then those that have none. A repeat's finished occurrences are left out. */
export const selectTaskGroups = createSelector(
  selectMilestones,
  selectOpenGoalTasks,
  selectCountedTasks,
  (milestones, open, counted) => {
    const ids = new Set(milestones.map(({ id }) => id));
    const [openIn, countedIn] = [open, counted].map((tasks) =>
      groupBy(tasks, ({ milestoneId }) => (milestoneId && ids.has(milestoneId) ? milestoneId : '')),
    );
    return [...milestones, null].map((milestone) => {
      const members = countedIn[milestone?.id ?? ''] ?? NONE;
      return {
        milestone,
        progress: progressOf(NONE, members),
        open: (openIn[milestone?.id ?? ''] ?? NONE).sort(compareTasks),
        done: members.filter(({ status }) => status === 'done').sort(newestFirst(completionTime)),
      };
    });
  },
);

/** A draft stands in for its note. */
export const selectGoalNotes = createSelector(
  (/** @type {State} */ state, /** @type {string} */ goalId) => selectNotesByGoal(state).get(goalId),
  selectDrafts,
  (/** @type {State} */ _state, /** @type {string} */ goalId) => goalId,
  /** @returns {Note[]} */
  (notes, drafts, goalId) => [
    ...drafts.filter((draft) => draft.goalId === goalId),
    ...notes
      .filter(({ id }) => !drafts.some((draft) => draft.id === id))
      .sort(newestFirst((note) => note.updatedAt)),
  ],
);
