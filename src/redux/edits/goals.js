import { toastChanged } from '../statusSlice';
import { update } from './write';

/**
 * For a button with no field to show an error beside: reopening can meet the limit on active goals.
 * @param {string} id
 * @param {import('../../domain/types').Goal['status']} status
 * @param {string} [undoable]
 * @returns {import('../store').Thunk}
 */
export const setGoalStatus = (id, status, undoable) => (dispatch) => {
  const errors = dispatch(update('goal', id, { status }, { undoable }));
  if (errors) dispatch(toastChanged({ text: Object.values(errors).join(' ') }));
};
