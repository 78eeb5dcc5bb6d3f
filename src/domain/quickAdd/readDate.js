// One day, from a plain phrase.
import { addDays, dayFrom, daysInMonth, isDay, partsOf, startOfWeek, weekdayOf } from '../days.js';
import { countOf, monthNamed, weekdayNamed } from './words.js';

/** @typedef {{ today: string, weekStart: number, isDayFirst: boolean }} Calendar */

/** The longest wait for a 29 February. */
const YEARS_AHEAD = [0, 1, 2, 3, 4, 5, 6, 7, 8];

/**
 * @param {string} day
 * @param {number} weekday
 */
const weekdayFrom = (day, weekday) => addDays(day, (weekday - weekdayOf(day) + 7) % 7);

/**
 * @param {string} day
 * @param {number} count
 * @returns {[year: number, month: number]}
 */
function monthAfter(day, count) {
  const [year, month] = partsOf(day);
  const months = year * 12 + month - 1 + count;
  return [Math.floor(months / 12), (months % 12) + 1];
}

/**
 * @param {string[]} days Some may not exist.
 * @param {string} today
 */
const firstToCome = (days, today) => days.find((day) => isDay(day) && day >= today);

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
  const inAnyMonth = phrase.match(/^the (\d\d?)(st|nd|rd|th)$/);
  if (inAnyMonth) {
    const days = [0, 1, 2].map((later) => dayFrom(...monthAfter(today, later), Number(inAnyMonth[1])));
    return firstToCome(days, today);
  }
  const parts = writtenParts(phrase, isDayFirst);
  if (!parts) return undefined;
  const [year, month, date] = parts;
  if (!Number.isNaN(year)) return [dayFrom(year, month, date)].find(isDay);
  const days = YEARS_AHEAD.map((later) => dayFrom(partsOf(today)[0] + later, month, date));
  return firstToCome(days, today);
}

/**
 * @param {string} today
 * @param {number} count
 * @param {string} unit
 */
function dayIn(today, count, unit) {
  if (unit === 'day' || unit === 'week') return addDays(today, unit === 'week' ? 7 * count : count);
  const month = monthAfter(today, unit === 'year' ? 12 * count : count);
  return dayFrom(...month, Math.min(partsOf(today)[2], daysInMonth(...month)));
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
  if (phrase === 'next month') return dayFrom(...monthAfter(today, 1), 1);

  const span = phrase.match(/^in (\w+) (day|week|month|year)s?$/);
  if (span) return countOf(span[1]) > 0 ? dayIn(today, countOf(span[1]), span[2]) : undefined;

  const [, which, name = '', rest] = phrase.match(/^(?:(this|next) )?(\S+)(?: (.+))?$/) ?? [];
  const weekday = weekdayNamed(name);
  if (Number.isNaN(weekday)) return readCalendarDate(phrase, calendar);
  if (!rest) return weekdayFrom(which === 'next' ? nextWeek() : today, weekday);
  const day = readCalendarDate(rest, calendar);
  return day && weekdayOf(day) === weekday ? day : undefined;
}
