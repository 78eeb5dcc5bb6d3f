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
