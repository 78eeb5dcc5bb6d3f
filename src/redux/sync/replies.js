// How the server's replies change the workspace.
import isEqual from 'lodash/isEqual';
import { copyIn, live } from '../../domain/copies';
import { noticesFor } from '../../domain/notices';
import { isUneditedAfter } from '../../domain/recurrence';
import { changeTables } from '../workspace';

/** @import { Notice } from '../../domain/notices' */
/** @import { Change, ChangeResult, Task } from '../../domain/types' */
/** @import * as events from '../events' */
/** @import { Workspace } from '../workspace' */

/**
 * The notice for the copy that lost, if one did.
 * @param {Change} change
 * @param {ChangeResult} result
 * @param {{ at: string, isSuperseded: boolean }} context
 */
function noticesAfter(change, { status, record, replaced, error }, { at, isSuperseded }) {
  const loss = { id: change.id, at, entity: change.entity, cause: /** @type {const} */ ('overwritten') };
  const ours = copyIn(change);
  if (status === 'applied') return replaced ? noticesFor({ ...loss, lost: replaced }, ours) : [];
  // The later change will meet the same answer.
  if (isSuperseded) return [];
  if (status === 'rejected') return noticesFor({ ...loss, cause: 'refused', error, lost: ours }, record);
  return record ? noticesFor({ ...loss, lost: ours }, record) : [];
}

/**
 * Drops the notices for repeats that nobody edited: what they say, their predecessors say too.
 * @param {Notice[]} notices
 * @param {Workspace['tables']} tables
 */
function withoutUneditedRepeats(notices, tables) {
  /** @param {Notice} notice */
  const lostTask = ({ entity, lost }) =>
    entity === 'task' ? /** @type {Task | undefined} */ (live(lost)) : undefined;
  /** @type {(Task | undefined)[] | undefined} */
  let tasks;
  return notices.filter((notice) => {
    const task = lostTask(notice);
    if (!task?.seriesId || notice.isGone || notice.cause !== 'overwritten') return true;
    // A reopened task looks unedited too, but reopening withdrew its successor: the series may have ended.
    if (task.version > 1 && notice.fields.includes('status')) return true;
    tasks ??= [...tables.task.flat().map(live), ...[...tables.notices.flat(), ...notices].map(lostTask)];
    return !tasks.some((other) => other?.seriesId === task.seriesId && other && isUneditedAfter(task, other));
  });
}

/**
 * @param {Workspace} workspace
 * @param {ReturnType<typeof events.pushAnswered>['payload']} answer
 */
export function takeResults(workspace, { changes, results, mark, at }) {
  let { cursor } = workspace;
  const settled = changeTables(workspace, (table) => {
    const notices = changes.flatMap((change, index) => {
      const { entity, entityId } = change;
      const result = results[index];
      const later = table('queue')
        .get(entityId)
        ?.changes.find(({ id }) => id !== change.id);

      if (later) {
        // If this copy never reached the server, the later change rests on what this one did.
        const base = result.status === 'applied' ? later.base : change.base;
        table('queue').put({ id: entityId, changes: [{ ...later, base }] });
      } else {
        table('queue').remove(entityId);
        if (result.record) {
          table(entity).put(result.record);
        } else if (result.status === 'rejected') {
          table(entity).remove(entityId);
          // A request refused whole does not say what the server holds, so everything is fetched again.
          if (change.base) cursor = null;
        }
      }
      return noticesAfter(change, result, { at, isSuperseded: Boolean(later) });
    });
    withoutUneditedRepeats(notices, workspace.tables).forEach(table('notices').put);
  });
  return { ...settled, cursor, mark: mark ?? workspace.mark };
}

/**
 * @param {Workspace} workspace
 * @param {ReturnType<typeof events.pulled>['payload']} pages
 */
export function takePulledCopies(workspace, { copies, cursor, isComplete }) {
  const merged = changeTables(workspace, (table) => {
    for (const { entity, record } of copies) {
      // A queued change will bring the server's copy back with its result.
      if (table('queue').get(record.id)) continue;
      if (!isEqual(table(entity).get(record.id), record)) table(entity).put(record);
    }
  });
  const hasSynced = workspace.hasSynced || isComplete;
  return cursor === merged.cursor && hasSynced === merged.hasSynced
    ? merged
    : { ...merged, cursor, hasSynced };
}
