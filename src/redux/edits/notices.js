import pick from 'lodash/pick';
import { nameOf } from '../../domain/content';
import { DESCRIPTORS } from '../../domain/entities';
import { selectRecord } from '../selectors/records';
import { saveEditor } from './saveEditor';
import { write } from './write';

/** @import { LossNotice, Notice } from '../../domain/notices' */
/** @import { AnyRecord, FieldErrors } from '../../domain/types' */
/** @import { Thunk } from '../store' */

/** @type {(notices: Notice[]) => Thunk<unknown>} */
export const dismissNotices = (notices) =>
  write([], { dismissed: notices, undoable: notices.length > 1 ? 'Notices dismissed' : 'Notice dismissed' });

/**
 * Puts a notice's values back, or its whole record if that is gone, and dismisses it.
 * @param {LossNotice} notice
 * @param {string} [goalId] for a record whose own goal is gone
 * @returns {Thunk<FieldErrors | null>}
 */
export const restoreVersion = (notice, goalId) => (dispatch, getState) => {
  const { entity, lost, fields, winner } = notice;
  const current = selectRecord(getState(), entity, lost.id);
  const whole = DESCRIPTORS[entity].units
    .filter((unit) => unit.some((field) => fields.includes(field)))
    .flat();
  // Merged from the copy that won, so that what has been written since then stays or gets a notice.
  const base = /** @type {AnyRecord} */ (current ? (winner ?? current) : lost);
  const values = /** @type {AnyRecord} */ ({ ...base, ...pick(lost, whole), ...(goalId && { goalId }) });
  const undoable = `Restored: ${nameOf(entity, values)}`;
  return dispatch(saveEditor(entity, base, values, { dismissed: [notice], undoable }));
};
