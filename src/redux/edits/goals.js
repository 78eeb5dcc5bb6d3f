import { draftDropped } from '../events';
import { selectGoalCheckIns, selectGoalTasks, selectMilestones, selectNotesByGoal } from '../selectors/goals';
import { selectDrafts, selectGoal } from '../selectors/records';
import { commit, deletion } from './write';

/**
 * Deletes a goal with its milestones, tasks and notes, and unlinks its check-ins.
 * @param {string} id
 * @returns {import('../store').Thunk}
 */
export const deleteGoal = (id) => (dispatch, getState) => {
  const state = getState();
  if (!selectGoal(state, id)) return;
  for (const draft of selectDrafts(state)) if (draft.goalId === id) dispatch(draftDropped(draft.id));
  dispatch(
    commit([
      ...selectMilestones(state, id).map((milestone) => deletion('milestone', milestone)),
      ...selectGoalTasks(state, id).map((task) => deletion('task', task)),
      ...(selectNotesByGoal(state).get(id) ?? []).map((note) => deletion('note', note)),
      ...selectGoalCheckIns(state, id).map((checkIn) => ({
        entity: /** @type {const} */ ('checkIn'),
        record: { ...checkIn, goalIds: checkIn.goalIds.filter((goalId) => goalId !== id) },
      })),
      deletion('goal', { id }),
    ]),
  );
};
