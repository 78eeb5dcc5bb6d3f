// What is true only while the app runs.
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { localDay } from '../domain/days';
import { signInEnded, wiped } from './events';

/**
 * @typedef {object} Status
 * @property {string} today
 * @property {'loading' | 'ready' | 'unreadable' | 'newerFormat' | 'otherTab'} storage
 * @property {boolean} isWriteFailing
 * @property {boolean} isEditing An editor holds text that is not saved yet.
 * @property {'fine' | 'offline' | 'failing'} sync
 * @property {number} fetched Records received so far by a pull of several pages.
 * @property {{ action: 'completed' | 'deleted', task: import('../domain/types').Task } | null} undo
 * @property {string | null} finishedGoalId A goal whose last step was just ticked here.
 */

/** @type {Pick<Status, 'sync' | 'fetched' | 'undo' | 'finishedGoalId'>} */
const PER_SIGN_IN = { sync: 'fine', fetched: 0, undo: null, finishedGoalId: null };

/** @returns {Status} */
const initialState = () => ({
  ...PER_SIGN_IN,
  today: localDay(new Date()),
  storage: 'loading',
  isWriteFailing: false,
  isEditing: false,
});

/**
 * @template {keyof Status} Key
 * @param {Key} key
 * @returns {(status: Status, event: import('@reduxjs/toolkit').PayloadAction<Status[Key]>) => void}
 */
const sets = (key) => (status, event) => void (status[key] = event.payload);

const { actions, reducer } = createSlice({
  name: 'status',
  initialState,
  reducers: {
    dayChanged: sets('today'),
    storageChanged: sets('storage'),
    writeFailingChanged: sets('isWriteFailing'),
    editingChanged: sets('isEditing'),
    syncChanged: sets('sync'),
    pageFetched: sets('fetched'),
    undoOffered: sets('undo'),
    goalFinished: sets('finishedGoalId'),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(signInEnded, wiped), (status) => ({ ...status, ...PER_SIGN_IN })),
});

export const statusReducer = reducer;
export const {
  dayChanged,
  storageChanged,
  writeFailingChanged,
  editingChanged,
  syncChanged,
  pageFetched,
  undoOffered,
  goalFinished,
} = actions;
