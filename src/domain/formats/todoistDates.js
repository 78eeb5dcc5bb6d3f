// Todoist's DATE and DEADLINE, also as a spreadsheet respells them.
import { addDays } from '../days.js';
import { readWhen } from '../quickAdd/readWhen.js';
import { monthNamed, plain } from '../quickAdd/words.js';

const HALF_A_YEAR = 182;
const IN_NUMBERS = /(?:^| )(\d\d?)\/(\d\d?)(?:\/\d+)?(?: |$)/;

/** "12-Jan-27" and "12.01.27 00:00:00" become "12 jan 2027" and "12/01/27", and "daily" "every day". @param {string} cell */
const respelled = (cell) =>
  plain(cell)
    .replace(/^(daily|everyday|every (morning|afternoon|evening|night))\b/, 'every day')
    .replace(/^(week|month|year)ly\b/, 'every $1')
    .replace(/(\d)[t ]\d\d?:\d\d:\d\d.*$/, '$1')
    .replace(/^(\d\d?)[-/. ]+([a-z]{3,9})\.?[-/. ]+(\d\d)$/, '$1 $2 20$3')
    .replace(/^([a-z]{3,9}\.? \d\d?,?) (\d\d)$/, '$1 20$2')
    .replace(/[-/](?=[a-z])|([a-z])[-/]/g, '$1 ')
    .replace(/^(\d\d?)[-.] ?(\d\d?)[-.] ?(\d\d|\d{4})$/, '$1/$2/$3')
    .replace(/^(\d{4})\.(\d\d?)\.(\d\d?)$/, '$1-$2-$3');

/**
 * Whether a date in numbers can only be day first (true) or month first (false), or could be either (null).
 * @param {string} cell
 */
function orderOf(cell) {
  const [, first, second] = (respelled(cell).match(IN_NUMBERS) ?? []).map(Number);
  if (first === second || (first > 12 && second > 12)) return undefined;
  return first > 12 || (second > 12 ? false : null);
}

/**
 * The order that a file's dates settle. If they do not, the person's answer, and a date that needs it.
 * @param {string[]} cells
 */
export function settleOrder(cells, answer = true) {
  const orders = cells.map(orderOf);
  const isDayFirst = orders.includes(true);
  if (isDayFirst !== orders.includes(false)) return { isDayFirst };
  return { isDayFirst: answer, ambiguousDate: cells[orders.indexOf(null)] };
}

/**
 * A date with no year is the nearest one, past or future.
 * @param {string} cell
 * @param {import('../quickAdd/readDate.js').Calendar} calendar
 */
export function readTodoistDate(cell, calendar) {
  const phrase = respelled(cell);
  const namesDate =
    !phrase.startsWith('every') && (IN_NUMBERS.test(phrase) || phrase.split(/[\d ,]+/).some(monthNamed));
  const today = namesDate ? addDays(calendar.today, -HALF_A_YEAR) : calendar.today;
  return readWhen(phrase, { ...calendar, today, isDayFirst: orderOf(cell) ?? calendar.isDayFirst });
}
