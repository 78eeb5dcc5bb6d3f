import { v4 as uuid } from 'uuid';
import { blankOf } from '../../domain/entities';
import { seriesOf } from '../../domain/series';
import { selectRecord } from '../selectors/records';
import { selectOpenBySeries } from '../selectors/series';
import { toastChanged } from '../statusSlice';
import { update, write, writesOf } from './write';

/** @import { FieldErrors, Task } from '../../domain/types' */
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
  dispatch(
    update('task', id, { status }, { undoable: `${isDone ? 'Completed' : 'Reopened'}: ${task.title}` }),
  );
  const [next] = isDone ? selectOpenBySeries(getState()).get(seriesOf(task)) : [];
  const { today, toast } = getState().status;
  if (toast && next?.recurrence && next.dueDate && next.dueDate < today)
    dispatch(toastChanged({ ...toast, catchUpId: next.id }));
};

/**
 * Adds all of them or none. Each is a millisecond younger than the one before, so that they keep their order.
 * @param {Partial<Task>[]} tasks
 * @param {string} [undoable]
 * @returns {Thunk<FieldErrors | null>}
 */
export function addTasks(tasks, undoable) {
  const first = Date.now();
  const records = tasks.map((fields, index) => ({
    ...blankOf('task', { id: uuid(), now: new Date(first + index).toISOString() }),
    ...fields,
  }));
  return write(writesOf('task', records), { undoable });
}
