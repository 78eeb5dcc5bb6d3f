import { commit } from './write';

/**
 * @param {number} weekStart 0 is Sunday
 * @returns {import('../store').Thunk}
 */
export const setWeekStart = (weekStart) => (dispatch, getState) => {
  const { owner } = getState().workspace;
  if (!owner) return;
  dispatch(
    commit([{ entity: 'user', record: { id: owner.id, weekStart, version: 1, updatedAt: owner.createdAt } }]),
  );
};
