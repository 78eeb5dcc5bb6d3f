// A plain reducer: Immer would walk and freeze years of records on the first tap.
import isEqual from 'lodash/isEqual';
import { copyIn, live } from '../domain/copies';
import { ENTITIES } from '../domain/entities';
import * as events from './events';
import { changeQueue, changesOf } from './sync/queue';
import { forgetServer } from './sync/resend';
import { changeTables, EMPTY_WORKSPACE } from './workspace';

/** @import { Copy, Entity } from '../domain/types' */
/** @import { OpenTable, Workspace } from './workspace' */

/**
 * @param {OpenTable} table
 * @param {Entity} entity
 * @param {Copy} copy
 */
function putCopy(table, entity, copy) {
  const goal = entity === 'goal' && 'deleted' in copy && live(table('goal').get(copy.id));
  if (goal) table('formerGoals').put({ id: goal.id, title: goal.title, deletedAt: copy.updatedAt });
  table(entity).put(copy);
}

/**
 * Changes the records and the queue in one step.
 * @param {Workspace} workspace
 * @param {events.Outcome & { through?: number, dismissed?: string[], drafts?: import('./workspace').Draft[] }} outcome
 */
function applyOutcome(workspace, { taken, changes, notices, through, dismissed = [], drafts = [] }) {
  const queueEdits = { answeredThrough: through, dropped: taken.map(({ id }) => id), added: changes };
  return changeTables(changeQueue(workspace, queueEdits), (table) => {
    for (const { entity, id, copy } of taken) {
      if (copy) putCopy(table, entity, copy);
      else table(entity).remove(id);
    }
    for (const change of changes) putCopy(table, change.entity, copyIn(change));
    for (const notice of notices) table('notices').put(notice);
    for (const id of dismissed) table('notices').remove(id);
    for (const draft of drafts) table('drafts').put(draft);
  });
}

/**
 * @param {Workspace} workspace
 * @param {ReturnType<typeof events.pulled>['payload']} pages
 */
function takePulledCopies(workspace, { copies, cursor, isComplete }) {
  const next = changeTables(workspace, (table) => {
    for (const { entity, record } of copies) {
      // A newer release may have entities of its own, and a queued change will fetch its record's copy.
      if (!ENTITIES.includes(entity) || changesOf(workspace, record.id).length > 0) continue;
      if (!isEqual(table(entity).get(record.id), record)) putCopy(table, entity, record);
    }
  });
  const hasSynced = workspace.hasSynced || isComplete;
  return cursor === next.cursor && hasSynced === next.hasSynced ? next : { ...next, cursor, hasSynced };
}

/** @type {import('redux').Reducer<Workspace>} */
export function workspaceReducer(workspace = EMPTY_WORKSPACE, event) {
  if (events.edited.match(event)) return applyOutcome(workspace, event.payload);
  if (events.changesSent.match(event)) {
    const { through } = event.payload;
    return through > workspace.sentThrough ? { ...workspace, sentThrough: through } : workspace;
  }
  if (events.pushAnswered.match(event)) {
    return { ...applyOutcome(workspace, event.payload), mark: event.payload.mark };
  }
  if (events.pulled.match(event)) return takePulledCopies(workspace, event.payload);
  if (events.serverForgot.match(event)) {
    const { changes, owner, lostAt, notice } = event.payload;
    return applyOutcome(forgetServer(workspace, owner, lostAt), {
      taken: [],
      changes,
      notices: notice ? [notice] : [],
    });
  }
  if (events.formerGoalsForgotten.match(event)) {
    return changeTables(workspace, (table) => event.payload.forEach(table('formerGoals').remove));
  }
  if (events.draftKept.match(event))
    return changeTables(workspace, (table) => table('drafts').put(event.payload));
  if (events.draftDropped.match(event)) {
    return changeTables(workspace, (table) => table('drafts').remove(event.payload));
  }
  if (events.loaded.match(event)) return event.payload;
  if (events.damageAccepted.match(event)) {
    return changeTables({ ...workspace, cursor: null, hasSynced: false }, (table) => {
      for (const change of workspace.tables.queue.flat()) table(change.entity).put(copyIn(change));
    });
  }
  if (events.preferencesChanged.match(event)) return { ...workspace, ...event.payload };
  if (events.serverChosen.match(event)) return { ...workspace, chosenServerUrl: event.payload };
  if (events.serverAssumed.match(event)) return { ...workspace, serverUrl: event.payload };
  if (events.deletionAsked.match(event)) return { ...workspace, isDeletionUnanswered: true };
  if (events.deletionAnswered.match(event)) return { ...workspace, isDeletionUnanswered: false };
  if (events.signedIn.match(event))
    return { ...workspace, ...event.payload, isSignedIn: true, isDeletionUnanswered: false };
  if (events.signInEnded.match(event)) return { ...workspace, isSignedIn: false };
  if (events.wiped.match(event)) return { ...EMPTY_WORKSPACE, chosenServerUrl: workspace.chosenServerUrl };
  return workspace;
}
