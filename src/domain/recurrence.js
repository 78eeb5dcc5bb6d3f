import { v5 as uuidFromName } from 'uuid';
import { differingFields } from './content.js';
import { addDays, dayFrom, daysInMonth, isDay, partsOf, weekdayOf } from './days.js';
import { fieldErrors, recurrence } from './schemas.js';

/** @import { Recurrence, Task } from './types.js' */

/** Fixed for good: every device and release must derive the same id. */
const OCCURRENCE_NAMESPACE = '6f0e3a52-8d1c-4b7e-9a44-2c5d7b1e90f3';

/**
 * The first day after `day` that fits the rule.
 * @param {Recurrence} rule
 * @param {string} day
 */
export function nextDueDate(rule, day) {
  switch (rule.kind) {
    case 'daily':
      return addDays(day, 1);
    case 'interval':
      return addDays(day, rule.intervalDays);
    case 'weekly':
      return addDays(
        day,
        Math.min(...rule.weekdays.map((weekday) => ((weekday - weekdayOf(day) + 6) % 7) + 1)),
      );
    case 'monthly': {
      const [year, month, date] = partsOf(day);
      const dateIn = (/** @type {number} */ y, /** @type {number} */ m) =>
        Math.min(rule.dayOfMonth, daysInMonth(y, m));
      if (date < dateIn(year, month)) return dayFrom(year, month, dateIn(year, month));
      const [nextYear, nextMonth] = month === 12 ? [year + 1, 1] : [year, month + 1];
      return dayFrom(nextYear, nextMonth, dateIn(nextYear, nextMonth));
    }
  }
}

/**
 * Like `nextDueDate`, for values that may be missing or unfinished.
 * @param {Task['recurrence']} rule
 * @param {Task['dueDate']} day
 */
export function nextDateIfAny(rule, day) {
  const next = rule && day && isDay(day) && !fieldErrors(recurrence, rule) && nextDueDate(rule, day);
  return next && isDay(next) ? next : null;
}

/**
 * A rule of that kind which the day already fits.
 * @param {Recurrence['kind']} kind
 * @param {string} day
 * @returns {Recurrence}
 */
export function ruleFitting(kind, day) {
  if (kind === 'weekly') return { kind, weekdays: [weekdayOf(day)] };
  if (kind === 'monthly') return { kind, dayOfMonth: partsOf(day)[2] };
  return kind === 'interval' ? { kind, intervalDays: 2 } : { kind };
}

/**
 * The task that completing this one creates, if it repeats.
 * @param {Task} task
 * @returns {Task | null}
 */
export function nextOccurrence(task) {
  const dueDate = nextDateIfAny(task.recurrence, task.dueDate);
  if (!dueDate) return null;
  const id = uuidFromName(task.id, OCCURRENCE_NAMESPACE);
  return { ...task, id, dueDate, status: 'open', completedAt: null, seriesId: task.seriesId ?? task.id };
}

/**
 * Whether `task` is just what completing `previous` generates.
 * @param {Task} task
 * @param {Task} previous
 */
export function isUneditedAfter(task, previous) {
  // The cheap test first: a series can have thousands of occurrences.
  if (!previous.recurrence || !previous.dueDate) return false;
  if (nextDueDate(previous.recurrence, previous.dueDate) !== task.dueDate) return false;
  const generated = nextOccurrence(previous);
  return generated?.id === task.id && differingFields('task', generated, task).length === 0;
}
