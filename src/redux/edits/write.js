// The one path by which a person's edit enters the workspace.
import { isUneditedAfter, nextOccurrence } from '../../domain/recurrence';
import { isUnderWay, withCompletionTime } from '../../domain/status';
import { edited } from '../events';
import { selectProgress } from '../selectors/goals';
import { selectCopy, selectGoal, selectRecord } from '../selectors/records';
import { goalFinished } from '../statusSlice';
import { changeFor } from '../sync/queue';

/** @import { Notice } from '../../domain/notices' */
/** @import { Copy, Entity, Records, Task } from '../../domain/types' */
/** @import { State, Thunk } from '../store' */
/** @typedef {{ entity: Entity, record: Records[Entity] | { id: string, deleted: true } }} Write */

/** @type {(entity: Entity, record: { id: string }) => Write} */
export const deletion = (entity, { id }) => ({ entity, record: { id, deleted: true } });

/**
 * Completing a repeating task creates the next one. Reopening takes that back, unless it was edited.
 * @param {State} state
 * @param {Task} task
 * @returns {Write[]}
 */
function seriesWrites(state, task) {
  const before = selectRecord(state, 'task', task.id);
  if (!before || before.status === task.status) return [];
  const next = nextOccurrence(task.status === 'done' ? task : before);
  const existing = selectRecord(state, 'task', next?.id);
  if (task.status === 'done') return next && !existing ? [{ entity: 'task', record: next }] : [];
  return existing && isUneditedAfter(existing, before) ? [deletion('task', existing)] : [];
}

/**
 * The write itself, with the fields that follow from others, and the writes that it causes.
 * @param {State} state
 * @param {Write} write
 * @param {string} now
 * @returns {Write[]}
 */
function withConsequences(state, { entity, record }, now) {
  if (!('status' in record)) return [{ entity, record }];
  if (entity !== 'task') return [{ entity, record: withCompletionTime(record, now) }];
  const task = withCompletionTime(/** @type {Task} */ (record), now);
  const seriesId = task.seriesId ?? (task.recurrence ? task.id : null);
  // The next occurrence goes first: a device that sees only half of the pair then cannot end or double the series.
  return [...seriesWrites(state, task), { entity, record: { ...task, seriesId } }];
}

/**
 * @param {State} state
 * @param {Write} write
 */
function isTick(state, { entity, record }) {
  if (entity !== 'task' && entity !== 'milestone') return false;
  return (
    'status' in record &&
    record.status === 'done' &&
    selectRecord(state, entity, record.id)?.status === 'open'
  );
}

/**
 * Stamps the writes, and stores and queues them in one event.
 * @param {Write[]} writes
 * @param {Notice[]} [notices]
 * @returns {Thunk}
 */
export const commit =
  (writes, notices = []) =>
  (dispatch, getState) => {
    const state = getState();
    const { owner } = state.workspace;
    // An editor may save as it closes, just after the workspace was removed.
    if (!owner) return;
    const now = new Date().toISOString();
    const changes = writes
      .flatMap((write) => withConsequences(state, write, now))
      .map(({ entity, record }) => {
        const current = selectCopy(state, entity, record.id);
        const stamp = { version: (current?.version ?? 0) + 1, updatedAt: now };
        const copy = { ...record, ...stamp, ...(entity !== 'user' && { userId: owner.id }) };
        return changeFor(entity, /** @type {Copy} */ (copy), current, now);
      });

    const ticked = writes.find((write) => isTick(state, write));
    const goal = selectGoal(state, /** @type {Task | undefined} */ (ticked?.record)?.goalId);
    const couldFinish = goal && isUnderWay(goal) && selectProgress(state, goal.id).percent < 100;
    dispatch(edited({ changes, notices }));
    if (couldFinish && selectProgress(getState(), goal.id).percent === 100) dispatch(goalFinished(goal.id));
  };

/**
 * Changes some fields of a record as it is now.
 * @template {Entity} E
 * @param {E} entity
 * @param {string} id
 * @param {Partial<Records[E]>} fields
 * @returns {Thunk}
 */
export const update = (entity, id, fields) => (dispatch, getState) => {
  const record = selectRecord(getState(), entity, id);
  if (record) dispatch(commit([{ entity, record: { ...record, ...fields } }]));
};

/**
 * @param {Entity} entity
 * @param {string} id
 * @returns {Thunk}
 */
export const remove = (entity, id) => (dispatch, getState) => {
  if (selectRecord(getState(), entity, id)) dispatch(commit([deletion(entity, { id })]));
};
