// What is true only while the app runs.
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { followSystemZone, localDay } from '../domain/localTime';
import { deletionAnswered, deletionAsked, signedIn, signInEnded, wiped } from './events';

/** @typedef {{ text: string, undo?: import('./edits/undo').Undo, catchUpId?: string }} Toast */
/**
 * @typedef {{ quickAdd: Partial<import('../domain/types').Task> } | { reschedule: string } | { overdue: string[] }} Sheet
 *   What a new task starts with, the id of one task, or those of the overdue ones.
 */

/**
 * @typedef {object} Status
 * @property {string} today
 * @property {string} zone
 * @property {string} defaultServerUrl
 * @property {string | null} typedEmail Shared by the screens of signing in.
 * @property {'asking' | 'unknown' | 'deleted' | 'kept' | null} deletion How the last try to delete the account stands.
 * @property {'loading' | 'current' | 'ready' | 'damaged' | 'unreadable' | 'newerFormat' | 'otherTab'} storage
 *   While it is `current`, only what the Dashboard's tasks need has been read.
 * @property {boolean} isWriteFailing
 * @property {boolean} isEditing An editor holds text that is not saved yet.
 * @property {string | null} openNoteId
 * @property {'fine' | 'offline' | 'failing' | 'outdated' | 'full'} sync
 * @property {number} fetched Records received so far by a pull of several pages.
 * @property {Sheet | null} sheet
 * @property {Toast | null} toast What a person just did.
 * @property {Toast | null} syncToast Kept apart, so that it never takes the place of an Undo.
 * @property {{ id: string, status: 'completed' | 'active' } | null} goalQuestion A status to offer for a goal.
 */

/** @type {Pick<Status, 'typedEmail' | 'sheet' | 'sync' | 'fetched' | 'toast' | 'syncToast' | 'goalQuestion'>} */
const PER_SIGN_IN = {
  typedEmail: null,
  sheet: null,
  sync: 'fine',
  fetched: 0,
  toast: null,
  syncToast: null,
  goalQuestion: null,
};

/** @returns {Status} */
export const initialStatus = (defaultServerUrl = '') => ({
  ...PER_SIGN_IN,
  defaultServerUrl,
  zone: followSystemZone(),
  today: localDay(new Date()),
  deletion: null,
  storage: 'loading',
  isWriteFailing: false,
  isEditing: false,
  openNoteId: null,
});

/**
 * @template {keyof Status} Key
 * @param {Key} key
 * @returns {(status: Status, event: import('@reduxjs/toolkit').PayloadAction<Status[Key]>) => void}
 */
const sets = (key) => (status, event) => void (status[key] = event.payload);

const { actions, reducer } = createSlice({
  name: 'status',
  initialState: initialStatus,
  reducers: {
    dayChanged: sets('today'),
    zoneChanged: sets('zone'),
    emailTyped: sets('typedEmail'),
    deletionChanged: sets('deletion'),
    storageChanged: sets('storage'),
    writeFailingChanged: sets('isWriteFailing'),
    editingChanged: sets('isEditing'),
    syncChanged: sets('sync'),
    pageFetched: sets('fetched'),
    noteOpened: sets('openNoteId'),
    sheetChanged: sets('sheet'),
    toastChanged: sets('toast'),
    catchUpOffered: (status, /** @type {{ payload: string }} */ { payload }) =>
      void (status.toast &&= { ...status.toast, catchUpId: payload }),
    editsMerged: (status) => void (status.syncToast = { text: 'Updated on another device' }),
    syncToastExpired: (status) => void (status.syncToast = null),
    goalQuestionChanged: sets('goalQuestion'),
  },
  extraReducers: (builder) =>
    builder
      .addCase(deletionAsked, (status) => void (status.deletion = 'asking'))
      .addCase(deletionAnswered, sets('deletion'))
      .addCase(signedIn, (status) => void (status.deletion = null))
      .addCase(signInEnded, (status) => void (status.deletion === 'kept' && (status.deletion = null)))
      .addMatcher(isAnyOf(signInEnded, wiped), (status) => ({ ...status, ...PER_SIGN_IN })),
});

export const statusReducer = reducer;
export const {
  dayChanged,
  zoneChanged,
  emailTyped,
  deletionChanged,
  storageChanged,
  writeFailingChanged,
  editingChanged,
  syncChanged,
  pageFetched,
  noteOpened,
  sheetChanged,
  toastChanged,
  catchUpOffered,
  editsMerged,
  syncToastExpired,
  goalQuestionChanged,
} = actions;
