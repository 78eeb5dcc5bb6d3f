// What a person can see of a record, as against its bookkeeping.
import isEqual from 'lodash/isEqual.js';
import { DESCRIPTORS } from './entities/index.js';

/** @import { Entity, Values } from './types.js' */

/**
 * Missing, null and empty text all look the same, and a list is a set.
 * @param {unknown} one
 * @param {unknown} other
 */
export const looksSame = (one, other) =>
  Array.isArray(one) && Array.isArray(other)
    ? isEqual(new Set(one), new Set(other))
    : isEqual(one ?? '', other ?? '');

/**
 * The visible fields in which two copies differ.
 * @param {Entity} entity
 * @param {Values} one
 * @param {Values} other
 */
export const differingFields = (entity, one, other) =>
  DESCRIPTORS[entity].visible.filter(
    (field) => one[field] !== other[field] && !looksSame(one[field], other[field]),
  );

/**
 * Cut short, since a list has room for no more.
 * @param {string | null | undefined} text
 */
export const firstLine = (text) => text?.match(/\S.{0,299}/u)?.[0] ?? '';

/** @param {{ title: string, body: string }} note */
export const noteTitle = ({ title, body }) => title.trim() || firstLine(body) || 'Empty note';

/**
 * What a record is called in a sentence.
 * @param {Entity} entity
 * @param {Values} record
 * @returns {string}
 */
export const nameOf = (entity, { title, body }) =>
  entity === 'note' ? noteTitle({ title, body }) : (title ?? DESCRIPTORS[entity].noun);
