// Which of two copies of a record wins.

/** @import { Stamp } from './types.js' */

/**
 * Higher version, then later time. On an exact tie the stored copy stays.
 * @param {Stamp} incoming
 * @param {Stamp} stored
 */
export const wins = (incoming, stored) =>
  incoming.version === stored.version
    ? incoming.updatedAt > stored.updatedAt
    : incoming.version > stored.version;

/**
 * @param {Stamp} copy
 * @param {Stamp | null | undefined} other
 */
export const hasStamp = (copy, other) =>
  copy.version === other?.version && copy.updatedAt === other.updatedAt;

/**
 * @param {Stamp} copy
 * @returns {Stamp}
 */
export const stampOf = ({ version, updatedAt }) => ({ version, updatedAt });

/**
 * The record, unless this is its tombstone.
 * @template {object} T
 * @param {T | undefined} copy
 */
export const live = (copy) =>
  copy && !('deleted' in copy) ? /** @type {Exclude<T, import('./types.js').Tombstone>} */ (copy) : undefined;

/**
 * The copy that a change carries.
 * @param {import('./types.js').Change} change
 */
export const copyIn = ({ op, payload }) =>
  /** @type {import('./types.js').Copy} */ (op === 'delete' ? { ...payload, deleted: true } : payload);
