import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { createAuthApi } from '../services/authApi';
import { removeSignIn } from '../services/session';
import { statusReducer, storageChanged, writeFailingChanged } from './statusSlice';
import { createEngine, NewerFormatError } from './storage/engine';
import { createSyncLoop } from './sync/loop';
import { workspaceReducer } from './workspaceReducer';

/** @import { Device } from '../services/device' */
/** @typedef {{ workspace: import('./workspace').Workspace, status: import('./statusSlice').Status }} State */

/**
 * What thunks get as their third argument.
 * @typedef {object} Services
 * @property {Device} device
 * @property {ReturnType<typeof createAuthApi>} auth
 * @property {ReturnType<typeof createSyncLoop>} sync
 * @property {() => Promise<void>} save Resolves once the state is on the disk.
 */
/**
 * @template [Result=void]
 * @typedef {import('@reduxjs/toolkit').ThunkAction<Result, State, Services, import('redux').UnknownAction>} Thunk
 */
/** @typedef {import('@reduxjs/toolkit').ThunkDispatch<State, Services, import('redux').UnknownAction>} Dispatch */
/** @typedef {{ dispatch: Dispatch, getState: () => State }} Store */

/** @param {Device} device */
export function createStore(device) {
  const engine = createEngine(device.storage, (isFailing) => {
    if (isFailing !== store.getState().status.isWriteFailing) store.dispatch(writeFailingChanged(isFailing));
  });
  // No time-out: after one, redux-persist would write an empty workspace over the real one.
  const persistence = { key: 'root', storage: engine, whitelist: ['workspace'], timeout: 0 };
  const asObjects = { serialize: false, deserialize: false };
  const reducer = combineReducers({ workspace: workspaceReducer, status: statusReducer });

  const services = /** @type {Services} */ ({ device, auth: createAuthApi(device.server) });
  const store = configureStore({
    reducer: persistReducer({ ...persistence, ...asObjects }, reducer),
    // The checks walk the whole state, and the developer tools would log check-ins.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });

  /** @type {import('redux-persist').Persistor | undefined} Absent until the stored data has been read. */
  let persistor;
  services.save = async () => {
    await persistor?.flush();
    await engine.save();
  };
  services.sync = createSyncLoop(store, services);

  let previous = store.getState().workspace;
  store.subscribe(() => {
    const { workspace } = store.getState();
    if (workspace === previous) return;
    const wasEdited = workspace.lastPosition > previous.lastPosition;
    previous = workspace;
    // redux-persist would wait for a timer, and timers stop in the background.
    persistor?.flush();
    if (wasEdited) services.sync.soon();
  });

  /** @type {Promise<void> | undefined} */
  let claim;

  /** Reads the stored workspace, then starts persisting and syncing. After a failure it can be called again. */
  async function open() {
    store.dispatch(storageChanged('loading'));
    try {
      await (claim ??= device.claimWorkspace(() => store.dispatch(storageChanged('otherTab'))));
      await engine.load();
    } catch (error) {
      store.dispatch(storageChanged(error instanceof NewerFormatError ? 'newerFormat' : 'unreadable'));
      return;
    }
    persistor = await new Promise((resolve) => {
      const started = persistStore(store, null, () => resolve(started));
    });
    store.dispatch(storageChanged('ready'));
    if (store.getState().workspace.isSignedIn) services.sync.start();
    // The iOS keychain outlives an uninstall. If this fails, the token is still never used.
    else removeSignIn(device.secrets).catch(() => {});
  }

  function close() {
    services.sync.stop();
    engine.stop();
  }

  return { ...store, open, close, save: services.save };
}
