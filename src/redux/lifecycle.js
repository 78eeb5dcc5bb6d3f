// What the app does by itself as time passes and the network comes and goes.
import { localDay } from '../domain/days';
import { dayChanged, syncChanged } from './statusSlice';

/** @import { Thunk } from './store' */

const MINUTE_MS = 60_000;

/** @returns {Thunk<Promise<void>>} */
export const syncNow =
  () =>
  (_dispatch, _getState, { sync }) =>
    sync.now();

/**
 * @param {boolean} isConnected
 * @returns {Thunk}
 */
export const connectivityChanged = (isConnected) => (dispatch) => {
  if (isConnected) dispatch(syncNow());
  else dispatch(syncChanged('offline'));
};

/**
 * Checks the date and syncs, now and as each minute turns, so "today" moves on at midnight.
 * @returns {Thunk<() => void>} stops it
 */
export const keepUpToDate = () => (dispatch) => {
  /** @type {ReturnType<typeof setTimeout>} */
  let timer;
  (function tick() {
    dispatch(dayChanged(localDay(new Date())));
    dispatch(syncNow());
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  })();
  return () => clearTimeout(timer);
};
