// A plain reducer: Immer would walk and freeze years of records on the first tap.
import { copyIn } from '../domain/copies';
import * as events from './events';
import { enqueue } from './sync/queue';
import { takePulledCopies, takeResults } from './sync/replies';
import { EMPTY_TABLE } from './table';
import { changeTables, EMPTY_WORKSPACE } from './workspace';

/** @import { Workspace } from './workspace' */

/**
 * Changes the records and queues the changes, in one step.
 * @param {Workspace} workspace
 * @param {import('../domain/types').Change[]} changes
 */
const applyChanges = (workspace, changes) =>
  changeTables(enqueue(workspace, changes), (table) => {
    for (const change of changes) table(change.entity).put(copyIn(change));
  });

/** @type {import('redux').Reducer<Workspace>} */
export function workspaceReducer(workspace = EMPTY_WORKSPACE, event) {
  if (events.edited.match(event)) {
    const { changes, notices } = event.payload;
    return changeTables(applyChanges(workspace, changes), (table) => notices.forEach(table('notices').put));
  }
  if (events.changesSent.match(event)) {
    const { through } = event.payload;
    return through > workspace.sentThrough ? { ...workspace, sentThrough: through } : workspace;
  }
  if (events.pushAnswered.match(event)) return takeResults(workspace, event.payload);
  if (events.pulled.match(event)) return takePulledCopies(workspace, event.payload);
  if (events.serverForgot.match(event)) {
    const { changes, owner } = event.payload;
    // A new account has no receipts for the old one's queue, and its user record has another id.
    const { tables } = workspace;
    const kept =
      owner.id === workspace.owner?.id ? tables : { ...tables, queue: EMPTY_TABLE, user: EMPTY_TABLE };
    return applyChanges({ ...workspace, tables: kept, owner, cursor: null, mark: null }, changes);
  }
  if (events.noticesDismissed.match(event)) {
    return changeTables(workspace, (table) => event.payload.forEach(table('notices').remove));
  }
  if (events.draftKept.match(event))
    return changeTables(workspace, (table) => table('drafts').put(event.payload));
  if (events.draftDropped.match(event)) {
    return changeTables(workspace, (table) => table('drafts').remove(event.payload));
  }
  if (events.focusToggled.match(event)) return { ...workspace, focusOnly: !workspace.focusOnly };
  if (events.signedIn.match(event)) return { ...workspace, owner: event.payload, isSignedIn: true };
  if (events.signInEnded.match(event)) return { ...workspace, isSignedIn: false };
  if (events.wiped.match(event)) return EMPTY_WORKSPACE;
  return workspace;
}
