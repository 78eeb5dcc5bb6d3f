// Everything that can happen to the workspace. Ids and times arrive in the event.
import { createAction } from '@reduxjs/toolkit';

/** @import { Notice } from '../domain/notices' */
/** @import { Change, ChangeResult, EntityCopy, User } from '../domain/types' */
/**
 * @template Payload
 * @typedef {import('@reduxjs/toolkit').PayloadActionCreator<Payload>} Event
 */

/** @type {Event<{ changes: Change[], notices: Notice[] }>} */
export const edited = createAction('workspace/edited');

/** @type {Event<{ through: number }>} */
export const changesSent = createAction('workspace/changesSent');

/** @type {Event<{ changes: Change[], results: ChangeResult[], mark?: string, at: string }>} */
export const pushAnswered = createAction('workspace/pushAnswered');

/** @type {Event<{ copies: EntityCopy[], cursor: string, isComplete: boolean }>} */
export const pulled = createAction('workspace/pulled');

/**
 * The server does not know this device's history, so `changes` offer it everything.
 * @type {Event<{ changes: Change[], owner: User }>}
 */
export const serverForgot = createAction('workspace/serverForgot');

/** @type {Event<string[]>} */
export const noticesDismissed = createAction('workspace/noticesDismissed');

/** @type {Event<import('./workspace').Draft>} */
export const draftKept = createAction('workspace/draftKept');

/** @type {Event<string>} */
export const draftDropped = createAction('workspace/draftDropped');

export const focusToggled = createAction('workspace/focusToggled');

/** @type {Event<User>} */
export const signedIn = createAction('workspace/signedIn');

export const signInEnded = createAction('workspace/signInEnded');

export const wiped = createAction('workspace/wiped');
