import { selectRecord } from '../selectors/records';
import { update } from './write';

/**
 * @param {string} id
 * @param {boolean} isDone
 * @returns {import('../store').Thunk}
 */
export const setTaskDone = (id, isDone) => (dispatch, getState) => {
  const task = selectRecord(getState(), 'task', id);
  const status = isDone ? 'done' : 'open';
  if (!task || task.status === status) return;
  dispatch(
    update('task', id, { status }, { undoable: `${isDone ? 'Completed' : 'Reopened'}: ${task.title}` }),
  );
};
