// Enough of a record's past for a device to tell, after a restore, its own older copy from someone's new edit.
import { hasStamp, stampOf } from '../../src/domain/copies.js';

/** @import { Lineage, Stamp } from '../../src/domain/types.js' */
/** @typedef {Pick<import('../database/tables.js').RecordRow, 'storedAt' | 'ancestor'>} Columns */

/**
 * A restore comes with a restart, so the copy to remember is the last one from before this process began.
 * @param {(Columns & { copy: Stamp }) | undefined} replaced
 * @param {{ copy: Stamp, lostBase?: Stamp | null, now: number, startedAt: number }} write
 * @returns {Columns}
 */
export function columnsAfter(replaced, { copy, lostBase, now, startedAt }) {
  if (hasStamp(copy, lostBase)) return { storedAt: null, ancestor: null };
  if (lostBase) return { storedAt: now, ancestor: JSON.stringify({ ...lostBase, storedAt: 0 }) };
  if (!replaced) return { storedAt: now, ancestor: null };
  const storedAt = replaced.storedAt ?? 0;
  const ancestor =
    storedAt < startedAt ? JSON.stringify({ ...stampOf(replaced.copy), storedAt }) : replaced.ancestor;
  return { storedAt: now, ancestor };
}

/** @type {(columns: Columns) => Lineage} */
export const lineageOf = ({ storedAt, ancestor }) => ({
  storedAt: storedAt ?? 0,
  ancestor: ancestor ? JSON.parse(ancestor) : undefined,
});
