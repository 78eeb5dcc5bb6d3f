import { selectGoalTasks, selectMilestones } from '../selectors/goals';
import { selectRecord } from '../selectors/records';
import { commit } from './write';

/** @import { Milestone } from '../../domain/types' */
/** @import { Thunk } from '../store' */

/**
 * @param {string} id
 * @param {number} index its new place among its goal's milestones
 * @returns {Thunk}
 */
export const moveMilestone = (id, index) => (dispatch, getState) => {
  const moved = selectRecord(getState(), 'milestone', id);
  const all = moved ? selectMilestones(getState(), moved.goalId) : [];
  if (!moved || index < 0 || all.indexOf(moved) === index) return;
  const reordered = all.filter((milestone) => milestone !== moved);
  reordered.splice(index, 0, moved);
  const renumbered = reordered.flatMap((milestone, order) =>
    milestone.order === order ? [] : { ...milestone, order },
  );
  dispatch(commit(renumbered.map((record) => ({ entity: 'milestone', record }))));
};

/**
 * Offers to complete the open tasks of a milestone that is being marked done.
 * @param {Milestone} milestone
 * @param {(count: number) => Promise<boolean | undefined>} ask
 * @param {() => void} markDone called unless the question is cancelled
 * @returns {Thunk<Promise<void>>}
 */
export const finishMilestone = (milestone, ask, markDone) => async (dispatch, getState) => {
  const openTasks = () =>
    selectGoalTasks(getState(), milestone.goalId).filter(
      ({ milestoneId, status }) => milestoneId === milestone.id && status === 'open',
    );
  const withTasks = openTasks().length > 0 && (await ask(openTasks().length));
  if (withTasks === undefined) return;
  markDone();
  // Saving may have failed on another field.
  if (!withTasks || selectRecord(getState(), 'milestone', milestone.id)?.status !== 'done') return;
  dispatch(commit(openTasks().map((task) => ({ entity: 'task', record: { ...task, status: 'done' } }))));
};
