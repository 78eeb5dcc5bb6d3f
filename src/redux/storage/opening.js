// From the disk to a store that is ready: first what the Dashboard needs, then the past, then sync.
import { persistStore } from 'redux-persist';
import { forgetSignIn, settleAccount } from '../account/leave';
import { damageAccepted, loaded, serverAssumed, serverForgot, wiped } from '../events';
import { sheetChanged, storageChanged } from '../statusSlice';
import { changesToResend } from '../sync/resend';
import { NewerFormatError } from './migrations';

/** Lets the Dashboard be drawn. Safari and Node cannot say when it has been. */
const untilIdle = () =>
  globalThis.requestIdleCallback && new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));

/**
 * Whether an action may read or change the workspace. A sheet needs the answers to its edits at once.
 * @param {any} action
 */
const needsPast = (action) =>
  typeof action === 'function'
    ? !action.needsNoRecords
    : action.type.startsWith('workspace/') || sheetChanged.match(action);

/**
 * @param {import('../store').Store & import('redux').Store} store
 * @param {ReturnType<typeof import('./engine').createEngine>} engine
 * @param {import('../store').Services} services
 */
export function createOpening(store, engine, services) {
  const { device } = services;
  /** @type {import('redux-persist').Persistor | undefined} Absent until the stored data has been read. */
  let persistor;
  /** @type {Promise<void> | undefined} */
  let claim;
  /** @type {Promise<void> | undefined} Set while the store holds a part of the workspace, until it holds all. */
  let whole;
  let release = () => {};
  let isClosed = false;

  function start() {
    store.dispatch(storageChanged('ready'));
    const { owner, serverUrl, isSignedIn } = store.getState().workspace;
    if (owner && serverUrl === null) store.dispatch(serverAssumed(device.server.baseURL));
    if (isSignedIn) services.sync.start();
    // The iOS keychain outlives an uninstall.
    else store.dispatch(forgetSignIn());
    store.dispatch(settleAccount());
  }

  async function read() {
    await (claim ??= device.claimWorkspace(() => store.dispatch(storageChanged('otherTab'))));
    const current = await engine.readCurrent();
    whole ??= new Promise((resolve) => (release = resolve));
    persistor ??= await new Promise((resolve) => {
      const started = persistStore(store, null, () => resolve(started));
    });
    store.dispatch(loaded(current));
    if (engine.hasPast() && engine.damaged.size === 0) {
      store.dispatch(storageChanged('current'));
      await untilIdle();
    }
    await engine.readPast();
  }

  return {
    flush: () => persistor?.flush(),
    stop: () => void (isClosed = true),

    /** Holds back an action that needs the past, and then returns a promise of its result. @param {any} action */
    hold: (action) => whole && needsPast(action) && whole.then(() => store.dispatch(action)),

    /** Resolves once all has been read. After a failure it can be called again. */
    async open() {
      isClosed = false;
      store.dispatch(storageChanged('loading'));
      try {
        await read();
      } catch (error) {
        store.dispatch(storageChanged(error instanceof NewerFormatError ? 'newerFormat' : 'unreadable'));
        return;
      }
      if (isClosed) return;
      store.dispatch(loaded(engine.takeWhole()));
      whole = undefined;
      release();
      if (engine.damaged.size > 0) store.dispatch(storageChanged('damaged'));
      else start();
    },

    /** Keeps what could be read, and fetches the rest from the server. */
    replaceDamaged() {
      const hasLostChanges = [...engine.damaged.keys()].some((page) => page.startsWith('queue/'));
      engine.giveUpDamaged();
      const { owner } = store.getState().workspace;
      // Without the header, nothing says whose the records are.
      store.dispatch(owner ? damageAccepted() : wiped());
      if (owner && hasLostChanges) {
        // Any record may hold an edit that was not sent, so the server has to see them all.
        const changes = changesToResend(store.getState().workspace, owner, -1);
        store.dispatch(serverForgot({ owner, lostAt: -1, changes }));
      }
      start();
    },
  };
}
