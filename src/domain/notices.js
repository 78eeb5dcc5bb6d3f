import { differingFields } from './content.js';

/** @import { Copy, Entity } from './types.js' */

/**
 * A copy that lost its place in the workspace, kept until it has been seen.
 * @typedef {object} Notice
 * @property {string} id
 * @property {string} at
 * @property {Entity} entity
 * @property {'overwritten' | 'refused' | 'orphaned'} cause
 * @property {string} [error] The server's reason for refusing it.
 * @property {Copy} lost
 * @property {string[]} fields Where it differed from the copy that stayed.
 * @property {boolean} isGone No live copy stayed.
 */

/**
 * A list of one notice, or of none when nothing that a person can see was lost.
 * @param {Omit<Notice, 'fields' | 'isGone'>} loss
 * @param {Copy | undefined} kept
 * @returns {Notice[]}
 */
export function noticesFor(loss, kept) {
  const isGone = !kept || 'deleted' in kept;
  if ('deleted' in loss.lost) return isGone ? [] : [{ ...loss, isGone, fields: [] }];
  const fields = differingFields(loss.entity, loss.lost, kept ?? {});
  return fields.length > 0 ? [{ ...loss, isGone, fields }] : [];
}
