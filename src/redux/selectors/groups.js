import { weakMapMemoize } from '@reduxjs/toolkit';
import { EMPTY_TABLE } from '../table';

/** @import { Entity, Records, Tombstone } from '../../domain/types' */

/** @type {never[]} Shared, so that an empty group keeps its identity. */
export const NONE = [];

/** @typedef {string | string[] | null | undefined | false} Keys */
/** @import { State } from '../store' */

/**
 * Keeps an entity's rows grouped by key, in no order. It looks only at buckets that changed since its last
 * call, and groups that did not change keep their identity.
 * @param {Entity} entity
 * @param {(row: any) => Keys} keysOf
 * @param {(groups: Map<string, any[]>) => Map<string, any[]>} beforeChange
 */
function trackGroups(entity, keysOf, beforeChange) {
  /** @type {any[][]} */
  let seen = EMPTY_TABLE;
  /** @type {Map<string, any[]>} */
  let groups = new Map();

  return (/** @type {State} */ state) => {
    /** @type {any[][]} */
    const table = state.workspace.tables[entity];
    if (table === seen) return groups;

    const removed = new Set();
    /** @type {Map<string, unknown[]>} The rows that join each group that changed. */
    const joining = new Map();
    /** @type {(key: string, joiner?: unknown) => void} */
    const touch = (key, joiner) => {
      const rows = joining.get(key);
      if (!rows) joining.set(key, joiner ? [joiner] : []);
      else if (joiner) rows.push(joiner);
    };
    /** @type {(row: unknown, joiner?: unknown) => void} */
    const touchGroupsOf = (row, joiner) => {
      const keys = keysOf(row);
      if (typeof keys === 'string') touch(keys, joiner);
      else if (keys) new Set(keys).forEach((key) => touch(key, joiner));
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

    if (joining.size > 0) groups = beforeChange(groups);
    for (const [key, added] of joining) {
      const rows =
        groups
          .get(key)
          ?.filter((row) => !removed.has(row))
          .concat(added) ?? added;
      if (rows.length > 0) groups.set(key, rows);
      else groups.delete(key);
    }
    seen = table;
    return groups;
  };
}

/** @type {(groups: Map<string, any[]>) => Map<string, any[]>} */
const copied = (groups) => new Map(groups);

/**
 * A selector of an entity's live records by key. The map is a new one whenever a group has changed.
 * @type {<E extends Entity>(entity: E, keysOf: (record: Records[E]) => Keys) => (state: State) => Map<string, Records[E][]>}
 */
export const groupsOf = (entity, keysOf) => trackGroups(entity, (row) => !row.deleted && keysOf(row), copied);

/** @type {(entity: Entity, keysOf: (tombstone: Tombstone) => Keys) => (state: State) => Map<string, Tombstone[]>} */
export const tombstoneGroupsOf = (entity, keysOf) =>
  trackGroups(entity, (row) => row.deleted && keysOf(row), copied);

/**
 * A selector of one group, for keys so many that copying the map would slow a tap.
 * @type {<E extends Entity>(entity: E, keysOf: (record: Records[E]) => Keys) => (state: State, key: string) => Records[E][]}
 */
export function groupOf(entity, keysOf) {
  const selectGroups = trackGroups(
    entity,
    (row) => !row.deleted && keysOf(row),
    (groups) => groups,
  );
  return (state, key) => selectGroups(state).get(key) ?? NONE;
}

/**
 * Sorts a group once, however often it is asked for.
 * @template T
 * @param {(a: T, b: T) => number} compare
 * @returns {(group: T[] | undefined) => T[]}
 */
export const sorter = (compare) => weakMapMemoize((group) => (group ? [...group].sort(compare) : NONE));
