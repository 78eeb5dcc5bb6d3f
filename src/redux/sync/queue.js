import { v4 as uuid } from 'uuid';
import { stampOf } from '../../domain/copies';
import { LIMITS } from '../../domain/limits';
import { ENTITIES } from '../../domain/schemas';
import { changeTables } from '../workspace';

/** @import { Change, Copy, Entity, Stamp, User } from '../../domain/types' */
/** @import { Workspace } from '../workspace' */

/** A UTF-16 unit takes three bytes at worst. */
const BATCH_LENGTH = LIMITS.pushBytes / 3 - 1000;

/**
 * @param {Entity} entity
 * @param {Copy} copy
 * @param {Stamp | undefined} madeOn
 * @param {string} queuedAt
 * @returns {Change}
 */
export const changeFor = (entity, copy, madeOn, queuedAt) => ({
  id: uuid(),
  entity,
  entityId: copy.id,
  op: 'deleted' in copy ? 'delete' : 'upsert',
  payload: 'deleted' in copy ? { id: copy.id, ...stampOf(copy) } : copy,
  base: madeOn ? stampOf(madeOn) : null,
  queuedAt,
});

/**
 * Changes that offer a server everything that the device holds, versions unchanged.
 * They name no base, so that whatever they overwrite comes back as a notice.
 * @param {Workspace} workspace
 * @param {User} owner
 */
export function changesForEverything({ tables }, owner) {
  const now = new Date().toISOString();
  return ENTITIES.flatMap((entity) =>
    tables[entity]
      .flat()
      .map((copy) => changeFor(entity, entity === 'user' ? { ...copy, id: owner.id } : copy, undefined, now)),
  );
}

/**
 * A new change takes the place and the base of an unsent one, and goes to the end of the queue.
 * @param {Workspace} workspace
 * @param {Change[]} changes
 */
export function enqueue(workspace, changes) {
  let { lastPosition } = workspace;
  const queued = changeTables(workspace, (table) => {
    for (const change of changes) {
      const earlier = table('queue').get(change.entityId)?.changes ?? [];
      const sent = earlier.filter(({ position }) => position <= workspace.sentThrough);
      const { base } = earlier[sent.length] ?? change;
      table('queue').put({
        id: change.entityId,
        changes: [...sent, { ...change, base, position: ++lastPosition }],
      });
    }
  });
  return { ...queued, lastPosition };
}

/**
 * The front of the queue. A record's second change waits for the answer to its first.
 * @param {Workspace} workspace
 * @param {number} size
 */
export function nextBatch({ tables }, size) {
  const inOrder = tables.queue
    .flat()
    .flatMap((row) => row.changes)
    .sort((a, b) => a.position - b.position);

  /** @type {Map<string, Change>} */
  const batch = new Map();
  let through = 0;
  let length = 0;
  for (const { position, ...change } of inOrder) {
    length += JSON.stringify(change).length + 1;
    if (batch.size === size || batch.has(change.entityId) || (batch.size > 0 && length > BATCH_LENGTH)) break;
    batch.set(change.entityId, change);
    through = position;
  }
  return { changes: [...batch.values()], through };
}

/** @param {Workspace} workspace */
export const isQueueEmpty = ({ tables }) => tables.queue.every((bucket) => bucket.length === 0);
