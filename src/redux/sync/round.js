// One round of sync: push, then pull, until nothing is left to say.
import { LIMITS } from '../../domain/limits';
import { RequestError } from '../../services/http';
import { sweepOrphans } from '../edits/orphans';
import { changesSent, pulled, pushAnswered, serverForgot } from '../events';
import { pageFetched, syncChanged } from '../statusSlice';
import { changesForEverything, isQueueEmpty, nextBatch } from './queue';

/** @import { ChangeResult, EntityCopy } from '../../domain/types' */

/** @param {unknown} error */
const isRefusal = (error) => error instanceof RequestError && (error.status === 400 || error.status === 413);
/** @param {unknown} error */
const isTimeout = (error) => error instanceof RequestError && error.code === 'timeout';

/**
 * @param {import('../store').Store} store
 * @param {import('../../services/session').Session} session
 * @param {() => Promise<void>} save
 */
export function createRound(store, session, save) {
  let batchSize = LIMITS.changesPerPush;
  let pageSize = LIMITS.recordsPerPage;

  // After sign-out the store may hold someone else's workspace.
  function workspace() {
    session.assertOpen();
    return store.getState().workspace;
  }

  /** @param {import('redux').UnknownAction} event */
  function report(event) {
    session.assertOpen();
    store.dispatch(event);
  }

  async function pushBatch() {
    const { changes, through } = nextBatch(workspace(), batchSize);
    report(changesSent({ through }));
    await save();
    /** @type {{ results: ChangeResult[], mark?: string }} */
    let answer;
    try {
      answer = await session.push({ changes, mark: workspace().mark });
    } catch (error) {
      if (isRefusal(error) || isTimeout(error)) batchSize = Math.ceil(changes.length / 2);
      if (!isRefusal(error)) throw error;
      if (changes.length > 1) return;
      answer = {
        results: [{ id: changes[0].id, status: 'rejected', error: /** @type {Error} */ (error).message }],
      };
    }
    report(pushAnswered({ changes, ...answer, at: new Date().toISOString() }));
    report(syncChanged('fine'));
  }

  /**
   * @param {string | null} since
   * @returns {ReturnType<typeof session.pull>}
   */
  async function fetchPage(since) {
    try {
      return await session.pull({ since, mark: workspace().mark, limit: pageSize });
    } catch (error) {
      if (pageSize === 1 || !(isRefusal(error) || isTimeout(error))) throw error;
      pageSize = Math.ceil(pageSize / 2);
      if (isTimeout(error)) throw error;
      return fetchPage(since);
    }
  }

  // A page touches nearly every bucket, so storing each would rewrite the workspace once a page.
  // Pages are gathered until they double what has been stored, which keeps the total work linear.
  async function pull() {
    let { cursor } = workspace();
    /** @type {EntityCopy[]} */
    let gathered = [];
    let stored = 0;
    /** @param {boolean} isComplete */
    const keep = (isComplete) => {
      if (cursor) report(pulled({ copies: gathered, cursor, isComplete }));
      stored += gathered.length;
      gathered = [];
    };
    let more = true;
    try {
      while (more) {
        const page = await fetchPage(cursor);
        report(syncChanged('fine'));
        ({ cursor, more } = page);
        gathered.push(...page.changes);
        if (more) report(pageFetched(stored + gathered.length));
        if (more && gathered.length >= stored) keep(false);
      }
    } finally {
      keep(!more);
      report(pageFetched(0));
    }
  }

  async function exchange() {
    while (!isQueueEmpty(workspace())) await pushBatch();
    await pull();
    if (isQueueEmpty(workspace())) store.dispatch(sweepOrphans());
  }

  return async function runRound() {
    do {
      try {
        await exchange();
      } catch (error) {
        const { owner, cursor, mark } = workspace();
        const wasRestored = error instanceof RequestError && error.status === 410 && (cursor || mark);
        if (!wasRestored || !owner) throw error;
        report(serverForgot({ owner, changes: changesForEverything(workspace(), owner) }));
        await exchange();
      }
    } while (!isQueueEmpty(workspace()));
    batchSize = Math.min(2 * batchSize, LIMITS.changesPerPush);
    pageSize = Math.min(2 * pageSize, LIMITS.recordsPerPage);
  };
}
