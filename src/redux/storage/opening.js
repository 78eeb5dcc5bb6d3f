// From the disk to a store that is ready: first what the Dashboard needs, then the past, then sync.
import { persistStore } from 'redux-persist';
import { forgetSignIn, settleAccount } from '../account/leave';
import { damageAccepted, loaded, serverAssumed, serverForgot, wiped } from '../events';
import { storageChanged } from '../statusSlice';
import { changesToResend } from '../sync/resend';
import { NewerFormatError } from './migrations';

/** Long enough for the Dashboard to be drawn first. */
const PAST_AFTER_MS = 50;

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
  /** @type {ReturnType<typeof setTimeout> | undefined} Set while the past is being parsed. */
  let parsing;

  function start() {
    store.dispatch(storageChanged('ready'));
    const { owner, serverUrl, isSignedIn } = store.getState().workspace;
    if (owner && serverUrl === null) store.dispatch(serverAssumed(device.server.baseURL));
    if (isSignedIn) services.sync.start();
    // The iOS keychain outlives an uninstall.
    else store.dispatch(forgetSignIn());
    store.dispatch(settleAccount());
  }

  /** @param {boolean} isUrgent whether to parse all that is left at once */
  function parsePast(isUrgent) {
    clearTimeout(parsing);
    let workspace = engine.parseMore();
    while (isUrgent && !workspace) workspace = engine.parseMore();
    parsing = workspace ? undefined : setTimeout(() => parsePast(false));
    if (!workspace) return;
    store.dispatch(loaded(workspace));
    if (engine.damaged.size > 0) store.dispatch(storageChanged('damaged'));
    else start();
  }

  return {
    flush: () => persistor?.flush(),
    stop: () => clearTimeout(parsing),
    finish: () => parsing && parsePast(true),

    /** After a failure it can be called again. */
    async open() {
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
      if (engine.damaged.size > 0 || !engine.hasMoreToParse()) return parsePast(true);
      parsing = setTimeout(() => parsePast(false), PAST_AFTER_MS);
      store.dispatch(storageChanged('current'));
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
