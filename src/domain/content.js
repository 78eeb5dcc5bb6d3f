// What a person can see of a record, as against its bookkeeping.
import isEqual from 'lodash/isEqual.js';

/** @import { Entity } from './types.js' */

/** @type {Record<Entity, string[]>} */
export const VISIBLE_FIELDS = {
  user: ['weekStart'],
  goal: ['title', 'description', 'why', 'priority', 'status', 'focused', 'targetDate'],
  milestone: ['title', 'description', 'dueDate', 'status', 'order'],
  task: ['title', 'notes', 'goalId', 'milestoneId', 'priority', 'dueDate', 'recurrence', 'status'],
  checkIn: ['date', 'mood', 'energy', 'progress', 'accomplishments', 'challenges', 'goalIds'],
  note: ['title', 'body', 'goalId'],
};

/**
 * The visible fields in which two copies differ. Missing, null and empty text all look the same.
 * @param {Entity} entity
 * @param {Record<string, unknown>} one
 * @param {Record<string, unknown>} other
 */
export const differingFields = (entity, one, other) =>
  VISIBLE_FIELDS[entity].filter((field) => !isEqual(one[field] ?? '', other[field] ?? ''));

/**
 * Cut short, since a list has room for no more.
 * @param {string | null | undefined} text
 */
export const firstLine = (text) => text?.match(/\S.{0,299}/u)?.[0] ?? '';

/** @param {{ title: string, body: string }} note */
export const noteTitle = ({ title, body }) => title.trim() || firstLine(body) || 'Empty note';
