import { blankOf } from '../../domain/entities';
import { selectRecord } from '../selectors/records';
import { write } from './write';

/**
 * @param {number} weekStart 0 is Sunday
 * @returns {import('../store').Thunk}
 */
export const setWeekStart = (weekStart) => (dispatch, getState) => {
  const { owner } = getState().workspace;
  if (!owner) return;
  const user =
    selectRecord(getState(), 'user', owner.id) ?? blankOf('user', { id: owner.id, now: owner.createdAt });
  dispatch(write([{ entity: 'user', record: { ...user, weekStart } }]));
};
