// Which of two copies of a record wins.
import { LIMITS } from './limits.js';

/** @import { Change, Copy, Stamp, Tombstone } from './types.js' */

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
 * Whether `later` can be this copy, or an edit of it. Two copies of one version are rivals.
 * @param {Stamp} copy
 * @param {Stamp} later
 */
export const leadsTo = (copy, later) => copy.version < later.version || hasStamp(copy, later);

/** @param {Stamp} copy */
export const stampOf = ({ version, updatedAt }) => ({ version, updatedAt });

/**
 * The stamp for an edit of this copy. At the highest version there is, only the time moves on.
 * @param {Stamp | undefined} copy
 * @param {string} updatedAt
 */
export const stampAfter = (copy, updatedAt) => ({
  version: Math.min((copy?.version ?? 0) + 1, LIMITS.version),
  updatedAt,
});

/**
 * The record, unless this is its tombstone.
 * @template {object} T
 * @param {T | undefined} copy
 */
export const live = (copy) =>
  copy && !('deleted' in copy) ? /** @type {Exclude<T, Tombstone>} */ (copy) : undefined;

/** @param {object | undefined} copy */
export const isWithdrawn = (copy) => Boolean(copy && 'withdrawnFrom' in copy);

/**
 * The copy that a change carries.
 * @param {Change} change
 */
export const copyIn = ({ op, payload }) =>
  /** @type {Copy} */ (op === 'delete' ? { ...payload, deleted: true } : payload);
