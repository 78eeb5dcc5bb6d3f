// Which page holds which rows. A bucket is `<table>/<bucket>`, and the rows of it that the Dashboard
// opens without are apart, in `<table>/<bucket>/past`.
import { addDays } from '../../domain/days';
import { localDay } from '../../domain/localTime';
import { completionTime } from '../../domain/ordering';

/** @import { Values } from '../../domain/types' */

const PAST = '/past';
const CURRENT_DAYS = 14;

/** @type {Partial<Record<string, (row: any, month: string) => boolean>>} By table. */
const IS_PAST = {
  task: (task, month) => task.status === 'done' && completionTime(task) < month,
  checkIn: (checkIn, month) => checkIn.date < month,
  note: () => true,
};

/** @param {string} page */
export const isPastPage = (page) => page.endsWith(PAST);

/** @param {string} page */
export function placeOf(page) {
  const [table, bucket] = page.split('/');
  return { table, bucket: Number(bucket) };
}

/** Where the past ends. It moves once a month, so that most taps leave the past pages as they are. */
export const firstCurrentMonth = () => addDays(localDay(new Date()), -CURRENT_DAYS).slice(0, 7);

/**
 * @param {string} table
 * @param {number} bucket
 * @param {Values[]} rows
 * @param {string} month
 * @returns {[page: string, rows: Values[]][]}
 */
export function pagesOf(table, bucket, rows, month) {
  const isPast = IS_PAST[table];
  const [past, current] = /** @type {Values[][]} */ ([[], []]);
  for (let at = 0; at < rows.length; at++)
    (rows[at].deleted || isPast?.(rows[at], month) ? past : current).push(rows[at]);
  return [
    [`${table}/${bucket}`, current],
    [`${table}/${bucket}${PAST}`, past],
  ];
}
