import { selectRecord } from '../selectors/records';
import { undoOffered } from '../statusSlice';
import { commit, remove, update } from './write';

/** @import { Thunk } from '../store' */

/**
 * @param {string} id
 * @param {boolean} isDone
 * @returns {Thunk}
 */
export const setTaskDone = (id, isDone) => (dispatch, getState) => {
  const task = selectRecord(getState(), 'task', id);
  const status = isDone ? 'done' : 'open';
  if (!task || task.status === status) return;
  dispatch(update('task', id, { status }));
  dispatch(undoOffered(isDone ? { action: 'completed', task } : null));
};

/**
 * @param {string} id
 * @returns {Thunk}
 */
export const deleteTask = (id) => (dispatch, getState) => {
  const task = selectRecord(getState(), 'task', id);
  if (!task) return;
  dispatch(remove('task', id));
  dispatch(undoOffered({ action: 'deleted', task }));
};

/** @returns {Thunk} */
export const undo = () => (dispatch, getState) => {
  const offer = getState().status.undo;
  if (!offer) return;
  dispatch(undoOffered(null));
  const { action, task } = offer;
  if (action === 'completed') dispatch(setTaskDone(task.id, false));
  else if (!selectRecord(getState(), 'task', task.id)) dispatch(commit([{ entity: 'task', record: task }]));
};
