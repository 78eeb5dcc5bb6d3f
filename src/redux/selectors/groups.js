import { weakMapMemoize } from '@reduxjs/toolkit';
import { EMPTY_TABLE } from '../table';

/** @import { Entity, Records } from '../../domain/types' */

/** @type {never[]} Shared, so that an empty group keeps its identity. */
export const NONE = [];

/**
 * A selector of an entity's live records, grouped by key and in no order. It looks only at buckets
 * that changed since its last call, and groups that did not change keep their identity.
 * @template {Entity} E
 * @param {E} entity
 * @param {(record: Records[E]) => string | string[] | null | undefined | false} keysOf
 */
export function groupsOf(entity, keysOf) {
  /** @type {any[][]} */
  let seen = EMPTY_TABLE;
  /** @type {Map<string, Records[E][]>} */
  let groups = new Map();

  return (/** @type {import('../store').State} */ state) => {
    /** @type {any[][]} */
    const table = state.workspace.tables[entity];
    if (table === seen) return groups;

    const removed = new Set();
    /** @type {Map<string, Records[E][]>} The records that join each group that changed. */
    const joining = new Map();
    /** @type {(key: string, record?: Records[E]) => void} */
    const touch = (key, record) => {
      const records = joining.get(key);
      if (!records) joining.set(key, record ? [record] : []);
      else if (record) records.push(record);
    };
    /** @type {(row: any, record?: Records[E]) => void} */
    const touchGroupsOf = (row, record) => {
      const keys = !row.deleted && keysOf(row);
      if (typeof keys === 'string') touch(keys, record);
      else if (keys) new Set(keys).forEach((key) => touch(key, record));
    };

    for (let index = 0; index < table.length; index++) {
      if (table[index] === seen[index]) continue;
      const gone = new Set(seen[index]);
      for (const row of table[index]) if (gone.size === 0 || !gone.delete(row)) touchGroupsOf(row, row);
      for (const row of gone) {
        removed.add(row);
        touchGroupsOf(row);
      }
    }

    if (joining.size > 0) groups = new Map(groups);
    for (const [key, added] of joining) {
      const records = (groups.get(key) ?? NONE).filter((record) => !removed.has(record)).concat(added);
      if (records.length > 0) groups.set(key, records);
      else groups.delete(key);
    }
    seen = table;
    return groups;
  };
}

/**
 * Sorts a group once, however often it is asked for.
 * @template T
 * @param {(a: T, b: T) => number} compare
 * @returns {(group: T[] | undefined) => T[]}
 */
export const sorter = (compare) => weakMapMemoize((group) => (group ? [...group].sort(compare) : NONE));
