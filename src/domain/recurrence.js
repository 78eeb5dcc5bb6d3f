// When a repeating task is next due.
import isEqual from 'lodash/isEqual.js';
import { addDays, dayFrom, daysInMonth, isDay, partsOf, weekdayOf } from './days.js';
import { fieldErrors, recurrence } from './schemas.js';

/** @import { Recurrence, Task } from './types.js' */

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
 * The rule for a task whose due date has moved: one that just fitted the old date fits the new one.
 * @param {Recurrence} rule
 * @param {string} from
 * @param {string} to
 */
export const ruleFollowing = (rule, from, to) =>
  isEqual(rule, ruleFitting(rule.kind, from)) ? ruleFitting(rule.kind, to) : rule;
