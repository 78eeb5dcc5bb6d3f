// Moving tasks to another day. None of this completes anything.
import { catchUp, dayAfterSkip } from '../../domain/series';
import { selectRecord } from '../selectors/records';
import { write, writesOf } from './write';

/** @import { Task } from '../../domain/types' */
/** @import { State, Thunk } from '../store' */
/** @typedef {(task: Task, today: string) => string | null} Move Gives a task's new due date. */

/** @type {Move} */
export const skipping = (task, today) => dayAfterSkip(task, today) ?? task.dueDate ?? null;

/** @type {(day?: string) => Move} To that day or today, and a repeat to its first scheduled day from then. */
export const catchingUp = (day) => (task, today) => catchUp(task, day ?? today).dueDate;

/** @type {(state: State, ids: string[]) => Task[]} */
export const selectStillOpen = (state, ids) =>
  ids.flatMap((id) => selectRecord(state, 'task', id) ?? []).filter(({ status }) => status === 'open');

/**
 * One batch with one Undo.
 * @param {string[]} ids
 * @param {Move} move
 * @param {(moved: Task[]) => string} describe for the Undo bar
 * @returns {Thunk}
 */
export const reschedule = (ids, move, describe) => (dispatch, getState) => {
  const moved = selectStillOpen(getState(), ids).flatMap((task) => {
    const dueDate = move(task, getState().status.today);
    return dueDate === (task.dueDate ?? null) || (task.recurrence && !dueDate) ? [] : { ...task, dueDate };
  });
  if (moved.length > 0) dispatch(write(writesOf('task', moved), { undoable: describe(moved) }));
};
