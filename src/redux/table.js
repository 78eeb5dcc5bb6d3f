// A table is 256 buckets of rows. An edit copies one bucket and shares the rest, so storage and
// selectors can tell by reference what changed, however many years of rows there are.

/**
 * @template Row
 * @typedef {Row[][]} Table
 */

/** @type {Table<never>} */
export const EMPTY_TABLE = Array(256).fill([]);

/**
 * A UUID's last byte is evenly spread. This is part of the stored format.
 * @param {string} id
 */
const bucketOf = (id) => parseInt(id.slice(-2), 16) || 0;

/**
 * @template {{ id: string }} Row
 * @param {Table<Row>} table
 * @param {string | null | undefined} id
 */
export function findRow(table, id) {
  const rows = id ? table[bucketOf(id)] : [];
  // Without a JIT, a callback for each row would double the time.
  for (let at = 0; at < rows.length; at++) if (rows[at].id === id) return rows[at];
}

/**
 * Reads and changes many rows while copying each bucket at most once.
 * @template {{ id: string }} Row
 * @param {Table<Row>} table
 */
export function editTable(table) {
  /** @type {Map<string, Row>[]} */
  const opened = [];
  /** @type {Set<number>} */
  const changed = new Set();
  const open = (/** @type {number} */ index) =>
    (opened[index] ??= new Map(table[index].map((row) => [row.id, row])));

  return {
    get: (/** @type {string} */ id) => open(bucketOf(id)).get(id),
    put(/** @type {Row} */ row) {
      open(bucketOf(row.id)).set(row.id, row);
      changed.add(bucketOf(row.id));
    },
    remove(/** @type {string} */ id) {
      if (open(bucketOf(id)).delete(id)) changed.add(bucketOf(id));
    },
    finish() {
      if (changed.size === 0) return table;
      const next = table.slice();
      for (const index of changed) next[index] = [...opened[index].values()];
      return next;
    },
  };
}
