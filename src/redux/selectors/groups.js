import { weakMapMemoize } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import { EMPTY_TABLE } from '../table';

/** @import { Entity, Records, Tombstone } from '../../domain/types' */

/** @type {never[]} Shared, so that an empty group keeps its identity. */
export const NONE = [];

/** @typedef {string | string[] | null | undefined | false} Keys */
/** @import { State } from '../store' */

/** Up to this many rows are searched for one by one, which without a JIT is far quicker than a callback for each row. */
const FEW_ROWS = 8;

/**
 * The rows that left and joined between two states of a table. All of its selectors share the answer.
 * @type {(before: any[][], after: any[][]) => { left: unknown[], joined: unknown[] }}
 */
const differenceOf = weakMapMemoize((before, after) => {
  const [left, joined] = /** @type {unknown[][]} */ ([[], []]);
  for (let index = 0; index < after.length; index++) {
    if (after[index] === before[index]) continue;
    const gone = new Set(before[index]);
    for (const row of after[index]) if (gone.size === 0 || !gone.delete(row)) joined.push(row);
    for (const row of gone) left.push(row);
  }
  return { left, joined };
});

/** @type {(rows: unknown[], leaving: unknown[]) => unknown[]} */
function without(rows, leaving) {
  if (leaving.length > FEW_ROWS) return difference(rows, leaving);
  const rest = rows.slice();
  for (const row of leaving) rest.splice(rest.indexOf(row), 1);
  return rest;
}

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

    /** @type {Map<string, ReturnType<typeof differenceOf>>} */
    const changes = new Map();
    /** @type {(key: string, side: 'left' | 'joined', row: unknown) => void} */
    const note = (key, side, row) => {
      const change = changes.get(key);
      if (change) change[side].push(row);
      else changes.set(key, { left: [], joined: [], [side]: [row] });
    };
    for (const side of /** @type {const} */ (['left', 'joined'])) {
      for (const row of differenceOf(seen, table)[side]) {
        const keys = keysOf(row);
        if (typeof keys === 'string') note(keys, side, row);
        else if (keys) new Set(keys).forEach((key) => note(key, side, row));
      }
    }

    if (changes.size > 0) groups = beforeChange(groups);
    for (const [key, { left, joined }] of changes) {
      const old = groups.get(key);
      const rows = old ? without(old, left).concat(joined) : joined;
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
 * For keys so many that copying the map would slow a tap. The map is the same one throughout, and what holds it
 * is a new object whenever a group has changed.
 * @type {<E extends Entity>(entity: E, keysOf: (record: Records[E]) => Keys) => (state: State) => { groups: Map<string, Records[E][]> }}
 */
export function manyGroupsOf(entity, keysOf) {
  let holder = { groups: new Map() };
  const track = trackGroups(
    entity,
    (row) => !row.deleted && keysOf(row),
    (groups) => (holder = { groups }).groups,
  );
  return (state) => track(state) && holder;
}

/**
 * Sorts a group once, however often it is asked for.
 * @template T
 * @param {(a: T, b: T) => number} compare
 * @returns {(group: T[] | undefined) => T[]}
 */
export const sorter = (compare) => weakMapMemoize((group) => (group ? [...group].sort(compare) : NONE));
