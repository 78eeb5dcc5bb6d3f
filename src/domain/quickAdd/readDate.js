// One day, from a plain phrase.
import { addDays, dayFrom, dayInMonth, isDay, partsOf, startOfWeek, weekdayOf } from '../days.js';
import { countOf, monthNamed, weekdayNamed } from './words.js';

/** @typedef {{ today: string, weekStart: number, isDayFirst: boolean }} Calendar */

/** The longest wait for a 29 February. */
const YEARS_AHEAD = [0, 1, 2, 3, 4, 5, 6, 7, 8];

/**
 * Year, month and date as they were written. The year is NaN where there is none.
 * @param {string} phrase
 * @param {boolean} isDayFirst
 */
function writtenParts(phrase, isDayFirst) {
  let match;
  if ((match = phrase.match(/^(\d{4})[-/](\d\d?)[-/](\d\d?)$/))) return match.slice(1).map(Number);
  if ((match = phrase.match(/^(?:the )?(\d\d?)(?:st|nd|rd|th)? ?(?:of )?([a-z.]+)(?: (\d{4}))?$/)))
    return [Number(match[3]), monthNamed(match[2]), Number(match[1])];
  if ((match = phrase.match(/^([a-z.]+) (?:the )?(\d\d?)(?:st|nd|rd|th)?(?: (\d{4}))?$/)))
    return [Number(match[3]), monthNamed(match[1]), Number(match[2])];
  // Dots and dashes need the whole year, or versions and ranges would be dates.
  match =
    phrase.match(/^(\d\d?)\/(\d\d?)(?:\/(\d\d|\d{4}))?$/) ?? phrase.match(/^(\d\d?)[-.](\d\d?)[-.](\d{4})$/);
  if (!match) return null;
  const [first, second, year] = match.slice(1).map(Number);
  return [match[3]?.length === 2 ? 2000 + year : year, ...(isDayFirst ? [second, first] : [first, second])];
}

/**
 * "15 april", "april 15th 2028", "25/9", "2027-04-15", "the 15th".
 * @param {string} phrase
 * @param {Calendar} calendar
 */
export function readCalendarDate(phrase, { today, isDayFirst }) {
  const inAnyMonth = Number(phrase.match(/^the (\d\d?)(st|nd|rd|th)$/)?.[1]);
  if (inAnyMonth) {
    const days = [0, 1, 2].map((later) => dayInMonth(today, later, inAnyMonth));
    return days.find((day) => partsOf(day)[2] === inAnyMonth && day >= today);
  }
  const parts = writtenParts(phrase, isDayFirst);
  if (!parts) return undefined;
  const [year, month, date] = parts;
  if (!Number.isNaN(year)) return [dayFrom(year, month, date)].find(isDay);
  const days = YEARS_AHEAD.map((later) => dayFrom(partsOf(today)[0] + later, month, date));
  return days.find((day) => isDay(day) && day >= today);
}

/**
 * @param {string} phrase
 * @param {Calendar} calendar
 */
export function readDate(phrase, calendar) {
  const { today, weekStart } = calendar;
  const nextWeek = () => addDays(startOfWeek(today, weekStart), 7);
  if (phrase === 'today') return today;
  if (phrase === 'tomorrow' || phrase === 'tmrw') return addDays(today, 1);
  if (phrase === 'next week') return nextWeek();
  if (phrase === 'next month') return dayInMonth(today, 1, 1);

  const [, amount, unit] = phrase.match(/^in (\w+) (day|week|month|year)s?$/) ?? [];
  if (unit) {
    const count = countOf(amount);
    if (!count) return undefined;
    if (unit === 'day' || unit === 'week') return addDays(today, unit === 'week' ? 7 * count : count);
    return dayInMonth(today, unit === 'year' ? 12 * count : count);
  }

  const [, which, name = '', rest] = phrase.match(/^(?:(this|next) )?(\S+)(?: (.+))?$/) ?? [];
  const weekday = weekdayNamed(name);
  if (Number.isNaN(weekday)) return readCalendarDate(phrase, calendar);
  const from = which === 'next' ? nextWeek() : today;
  if (!rest) return addDays(from, (weekday - weekdayOf(from) + 7) % 7);
  const day = readCalendarDate(rest, calendar);
  return day && weekdayOf(day) === weekday ? day : undefined;
}
