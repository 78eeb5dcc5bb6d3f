import { blankOf } from '../../domain/entities';
import { selectSettings } from '../selectors/records';
import { write } from './write';

/** @type {(fields: Partial<import('../../domain/types').Records['user']>) => import('../store').Thunk} */
const changeSettings = (fields) => (dispatch, getState) => {
  const { owner } = getState().workspace;
  if (!owner) return;
  const user = selectSettings(getState()) ?? blankOf('user', { id: owner.id, now: owner.createdAt });
  dispatch(write([{ entity: 'user', record: { ...user, ...fields } }]));
};

/** @param {number} weekStart 0 is Sunday */
export const setWeekStart = (weekStart) => changeSettings({ weekStart });

/** @param {string} reviewedThrough the last day of the week */
export const finishReview = (reviewedThrough) => changeSettings({ reviewedThrough });
