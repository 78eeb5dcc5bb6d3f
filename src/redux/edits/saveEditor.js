import { v4 as uuid } from 'uuid';
import { differingFields, VISIBLE_FIELDS } from '../../domain/content';
import { live } from '../../domain/copies';
import { LIMITS } from '../../domain/limits';
import { noticesFor } from '../../domain/notices';
import { fieldErrors, recordSchemas } from '../../domain/schemas';
import { draftDropped, draftKept } from '../events';
import { selectGoals, selectMilestones } from '../selectors/goals';
import { selectCopy, selectGoal, selectRecord } from '../selectors/records';
import { commit } from './write';

/** @import { Copy, Entity, FieldErrors, Goal, Milestone, Note, Records } from '../../domain/types' */
/** @import { State, Thunk } from '../store' */

/**
 * @template {object} T
 * @param {T} record
 * @returns {T}
 */
const tidy = (record) => ('title' in record ? { ...record, title: String(record.title).trim() } : record);

/** @type {<T extends Record<string, unknown>>(target: T, source: T, fields: string[]) => T} */
const withFields = (target, source, fields) => ({
  ...target,
  ...Object.fromEntries(fields.map((field) => [field, source[field] ?? null])),
});

/** @type {(entity: Entity, lost: Copy, kept: Copy | undefined) => ReturnType<typeof noticesFor>} */
const overwriting = (entity, lost, kept) =>
  noticesFor({ id: uuid(), at: new Date().toISOString(), entity, cause: 'overwritten', lost }, kept);

/**
 * @param {State} state
 * @param {Entity} entity
 * @param {Records[Entity]} record
 * @returns {FieldErrors | null}
 */
function limitErrors(state, entity, record) {
  if (entity === 'goal' && /** @type {Goal} */ (record).status === 'active') {
    const isActivating = selectGoal(state, record.id)?.status !== 'active';
    if (isActivating && selectGoals(state, 'active').length >= LIMITS.activeGoals) {
      return {
        status: `You can have ${LIMITS.activeGoals} active goals. Pause, complete or archive one first.`,
      };
    }
  }
  if (entity === 'milestone' && !selectRecord(state, entity, record.id)) {
    if (
      selectMilestones(state, /** @type {Milestone} */ (record).goalId).length >= LIMITS.milestonesPerGoal
    ) {
      return { title: `A goal can have ${LIMITS.milestonesPerGoal} milestones. Delete one first.` };
    }
  }
  return null;
}

/**
 * Writes the fields that were changed in an editor onto the record as it is now.
 * Where that overwrites a change that arrived meanwhile, the other copy becomes a notice.
 * @template {Entity} E
 * @param {E} entity
 * @param {Records[E]} opened the record as the editor first showed it
 * @param {Records[E]} values
 * @returns {Thunk<FieldErrors | null>}
 */
export const saveEditor = (entity, opened, values) => (dispatch, getState) => {
  const state = getState();
  const typed = tidy(values);
  const changed = differingFields(entity, tidy(opened), typed);
  /** @type {Copy | undefined} */
  const current = selectCopy(state, entity, opened.id);
  if (current && changed.length === 0) return null;

  const schema = recordSchemas[entity];
  const before = /** @type {Records[E] | undefined} */ (live(current));
  let record = before ? withFields(before, typed, changed) : typed;
  // Two valid edits can make one invalid record: a repeat added here, its due date removed there.
  if (fieldErrors(schema, record)) record = withFields(record, typed, VISIBLE_FIELDS[entity]);
  const errors = fieldErrors(schema, record) ?? limitErrors(state, entity, record);
  if (errors) return errors;

  const overwritten = before ? differingFields(entity, before, record) : changed;
  if (before && overwritten.length === 0) return null;
  const collided =
    !before || differingFields(entity, before, tidy(opened)).some((field) => overwritten.includes(field));
  dispatch(commit([{ entity, record }], current && collided ? overwriting(entity, current, record) : []));
  return null;
};

/**
 * For deleting from an editor: a change that arrived while it was open has not been seen, so it becomes a notice.
 * @param {Entity} entity
 * @param {Records[Entity]} opened
 * @returns {Thunk}
 */
export const keepUnseenChanges = (entity, opened) => (dispatch, getState) => {
  const current = selectRecord(getState(), entity, opened.id);
  if (!current || differingFields(entity, tidy(current), tidy(opened)).length === 0) return;
  dispatch(commit([], overwriting(entity, current, undefined)));
};

/**
 * Saves a note, or keeps its text as a draft on this device if it cannot be saved.
 * @param {Note} opened
 * @param {Note} values
 * @returns {Thunk<FieldErrors | null>}
 */
export const saveNote = (opened, values) => (dispatch, getState) => {
  const isBlank = !/\S/.test(values.title + values.body) && !selectCopy(getState(), 'note', values.id);
  const errors = isBlank ? null : dispatch(saveEditor('note', opened, values));
  dispatch(errors && getState().workspace.owner ? draftKept({ ...values, opened }) : draftDropped(values.id));
  return errors;
};
