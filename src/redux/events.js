// Everything that can happen to the workspace. Ids and times arrive in the event.
import { createAction } from '@reduxjs/toolkit';

/** @import { Notice } from '../domain/notices' */
/** @import { Copy, Entity, EntityCopy, PendingChange, User } from '../domain/types' */
/**
 * @template Payload
 * @typedef {import('@reduxjs/toolkit').PayloadActionCreator<Payload>} Event
 */

/**
 * What a batch did. `taken` are the server's copies, which replace a record and its queued changes.
 * @typedef {object} Outcome
 * @property {{ entity: Entity, id: string, copy?: Copy }[]} taken
 * @property {PendingChange[]} changes
 * @property {Notice[]} notices
 */

/** @type {Event<Outcome & { dismissed?: string[], drafts?: import('./workspace').Draft[] }>} */
export const edited = createAction('workspace/edited');

/** @type {Event<{ through: number }>} */
export const changesSent = createAction('workspace/changesSent');

/** @type {Event<Outcome & { through: number, mark: string }>} */
export const pushAnswered = createAction('workspace/pushAnswered');

/** @type {Event<{ copies: EntityCopy[], cursor: string, isComplete: boolean }>} */
export const pulled = createAction('workspace/pulled');

/**
 * The server does not know this device's history, so `changes` offer it everything.
 * @type {Event<{ changes: PendingChange[], owner: User, lostAt: number, notice?: Notice }>}
 */
export const serverForgot = createAction('workspace/serverForgot');

/** @type {Event<string[]>} */
export const formerGoalsForgotten = createAction('workspace/formerGoalsForgotten');

/** @type {Event<import('./workspace').Draft>} */
export const draftKept = createAction('workspace/draftKept');

/** @type {Event<string>} */
export const draftDropped = createAction('workspace/draftDropped');

/**
 * More of what is stored has been read.
 * @type {Event<import('./workspace').Workspace>}
 */
export const loaded = createAction('storage/loaded');

/** Part of what was stored could not be read, so the server's copy is to be fetched from the start. */
export const damageAccepted = createAction('workspace/damageAccepted');

/** @type {Event<Partial<Pick<import('./workspace').Workspace, 'focusOnly' | 'folded' | 'reminders'>>>} For this device alone. */
export const preferencesChanged = createAction('workspace/preferencesChanged');

/** @type {Event<string>} */
export const serverChosen = createAction('workspace/serverChosen');

/** @type {Event<string>} For a workspace from 0.1.0, which kept no server of its own. */
export const serverAssumed = createAction('workspace/serverAssumed');

export const deletionAsked = createAction('workspace/deletionAsked');

/** @type {Event<'deleted' | 'kept'>} */
export const deletionAnswered = createAction('workspace/deletionAnswered');

/** @type {Event<{ owner: User, serverUrl: string }>} */
export const signedIn = createAction('workspace/signedIn');

export const signInEnded = createAction('workspace/signInEnded');

export const wiped = createAction('workspace/wiped');
