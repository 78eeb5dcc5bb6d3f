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
import { selectDrafts } from './records';
import { selectCounted } from './series';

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
export const selectGoalTasks = (state, goalId) => selectTasksByGoal(state).get(goalId) ?? NONE;

/** @param {State} state @param {string} goalId */
export const selectGoalCheckIns = (state, goalId) => sortCheckIns(selectCheckInsByGoal(state).get(goalId));

/** @param {State} state @param {string} goalId */
export const selectCountedTasks = (state, goalId) => selectCounted(state, selectGoalTasks(state, goalId));

/** @param {State} state @param {string} goalId */
export function selectProgress(state, goalId) {
  const milestones = selectMilestones(state, goalId);
  return rememberedProgress(milestones, milestones.length > 0 ? NONE : selectCountedTasks(state, goalId));
}

const inOpenMilestones = weakMapMemoize(
  (/** @type {Milestone[]} */ milestones, /** @type {Task[]} */ tasks) => {
    const ids = new Set(milestones.filter(({ status }) => status === 'open').map(({ id }) => id));
    return ids.size > 0 ? tasks.filter(({ milestoneId }) => milestoneId && ids.has(milestoneId)) : NONE;
  },
);

/** @param {State} state @param {string} goalId */
export function selectUnderWay(state, goalId) {
  const milestones = selectMilestones(state, goalId);
  return rememberedUnderWay(
    milestones,
    selectCounted(state, inOpenMilestones(milestones, selectGoalTasks(state, goalId))),
  );
}

/** @param {State} state @param {string} goalId */
export const selectNextStep = (state, goalId) =>
  rememberedNextStep(selectMilestonesByGoal(state).get(goalId), selectOpenTasksByGoal(state).get(goalId));

/** @param {State} state @param {string} goalId */
export const selectLateMilestoneCount = (state, goalId) =>
  selectMilestones(state, goalId).filter(
    ({ status, dueDate }) => status === 'open' && dueDate && dueDate < state.status.today,
  ).length;

export const selectProjectedFinish = createSelector(
  selectMilestones,
  selectGoalTasks,
  (/** @type {State} */ state) => state.status.today,
  projectedFinish,
);

/** A goal's tasks under each of its milestones, then those that have none. A repeat's finished occurrences are left out. */
export const selectTaskGroups = createSelector(
  selectMilestones,
  selectGoalTasks,
  selectCountedTasks,
  (milestones, tasks, counted) => {
    const ids = new Set(milestones.map(({ id }) => id));
    const [groups, countedGroups] = [tasks, counted].map((list) =>
      groupBy(list, ({ milestoneId }) => (milestoneId && ids.has(milestoneId) ? milestoneId : '')),
    );
    return [...milestones, null].map((milestone) => {
      const members = groups[milestone?.id ?? ''] ?? NONE;
      return {
        milestone,
        progress: progressOf(NONE, countedGroups[milestone?.id ?? ''] ?? NONE),
        open: members.filter(({ status }) => status === 'open').sort(compareTasks),
        done: (countedGroups[milestone?.id ?? ''] ?? NONE)
          .filter(({ status }) => status === 'done')
          .sort(newestFirst(completionTime)),
      };
    });
  },
);

/** A draft stands in for its note. */
export const selectGoalNotes = createSelector(
  (/** @type {State} */ state, /** @type {string} */ goalId) => selectNotesByGoal(state).get(goalId) ?? NONE,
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
