// Offering a server everything that the device holds, when the two no longer share a history.
import { stampOf } from '../../domain/copies';
import { ENTITIES } from '../../domain/entities';
import { EMPTY_TABLE } from '../table';
import { changeFor, changesOf, withoutQueue } from './queue';

/** @import { PendingChange, User } from '../../domain/types' */
/** @import { QueuedChange, Workspace } from '../workspace' */

/**
 * A change for each record that has none queued, with its version as it is.
 * @param {Workspace} workspace
 * @param {User} owner
 * @param {number} lostAt copies that the server took by then are from the same history as the device's
 * @returns {PendingChange[]}
 */
export function changesToResend(workspace, owner, lostAt) {
  const now = new Date().toISOString();
  const isSameAccount = owner.id === workspace.owner?.id;
  return ENTITIES.flatMap((entity) =>
    workspace.tables[entity]
      .flat()
      .filter(({ id }) => !isSameAccount || changesOf(workspace, id).length === 0)
      .map((copy) => ({
        ...changeFor(entity, entity === 'user' ? { ...copy, id: owner.id } : copy, undefined, now),
        restore: { lostAt, lostBase: stampOf(copy) },
      })),
  );
}

/**
 * Merging against a copy that the server has lost would read its older copy as someone's edits, and undo
 * newer ones. So queued changes forget what they were made on.
 * @param {Workspace} workspace
 * @param {User} owner
 * @param {number} lostAt
 * @returns {Workspace}
 */
export function forgetServer(workspace, owner, lostAt) {
  const { tables } = workspace;
  const fresh = { ...workspace, owner, cursor: null, mark: null };
  // A new account has no receipts for the old one's queue, and its user record has another id.
  if (owner.id !== workspace.owner?.id)
    return withoutQueue({ ...fresh, tables: { ...tables, user: EMPTY_TABLE } });

  /** @param {QueuedChange} change */
  function forgetBase(change) {
    const [first] = changesOf(workspace, change.entityId);
    const restore = first.restore ?? { lostAt, lostBase: first.base };
    return {
      ...change,
      base: change === first ? null : change.base,
      baseCopy: undefined,
      isDerived: undefined,
      restore,
    };
  }
  return { ...fresh, tables: { ...tables, queue: tables.queue.map((page) => page.map(forgetBase)) } };
}
