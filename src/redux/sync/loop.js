// Decides when a round of sync runs: one at a time, and again after a failure, for ever.
import { RequestError } from '../../services/http';
import { openSession } from '../../services/session';
import { signInEnded } from '../events';
import { syncChanged } from '../statusSlice';
import { createRound } from './round';

/** Long enough for the tap to be drawn, and for quick taps to share a request. */
const AFTER_EDIT_MS = 300;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/**
 * @typedef {object} Link What the loop keeps for one sign-in.
 * @property {import('../../services/session').Session} session
 * @property {() => Promise<void>} runRound
 * @property {number} failures
 * @property {Promise<void>} [running]
 * @property {Promise<void>} [waiting]
 */

/**
 * @param {import('../store').Store} store
 * @param {{ device: import('../../services/device').Device, save: () => Promise<void> }} services
 */
export function createSyncLoop(store, { device, save }) {
  /** @type {Link | null} */
  let current = null;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;

  /** @param {number} delay */
  function schedule(delay) {
    clearTimeout(timer);
    if (current) timer = setTimeout(now, delay);
  }

  /** @param {Link} link */
  async function attempt(link) {
    try {
      await link.runRound();
      link.failures = 0;
    } catch (error) {
      if (link !== current) return;
      const { code, retryAfterMs = 0 } = error instanceof RequestError ? error : { code: 'failing' };
      store.dispatch(syncChanged(code === 'offline' || code === 'timeout' ? 'offline' : 'failing'));
      const backoff = Math.min(FIRST_RETRY_MS * 2 ** link.failures++, LONGEST_RETRY_MS);
      schedule(Math.max(retryAfterMs, backoff * (0.5 + Math.random() / 2)));
    }
  }

  /**
   * Resolves after a round that began no earlier than this call, whether or not it succeeded.
   * @returns {Promise<void>}
   */
  function now() {
    const link = current;
    if (!link) return Promise.resolve();
    if (link.running) {
      return (link.waiting ??= link.running.then(() => {
        link.waiting = undefined;
        return now();
      }));
    }
    clearTimeout(timer);
    return (link.running = attempt(link).finally(() => (link.running = undefined)));
  }

  function stop() {
    clearTimeout(timer);
    current?.session.close();
    current = null;
  }

  /** @param {string} [accessToken] */
  function start(accessToken) {
    stop();
    const session = openSession({
      server: device.server,
      secrets: device.secrets,
      userId: store.getState().workspace.owner?.id ?? '',
      accessToken,
      onEnded() {
        stop();
        store.dispatch(signInEnded());
      },
    });
    current = { session, runRound: createRound(store, session, save), failures: 0 };
    now();
  }

  return { start, stop, now, soon: () => schedule(AFTER_EDIT_MS), session: () => current?.session };
}
