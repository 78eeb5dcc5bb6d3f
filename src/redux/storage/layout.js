// Which page holds which rows. A bucket is `<table>/<bucket>`, and the rows of it that the Dashboard
// opens without are apart, in `<table>/<bucket>/past`.
import { addDays } from '../../domain/days';
import { localDay } from '../../domain/localTime';
import { completionTime } from '../../domain/ordering';

/** @import { Values } from '../../domain/types' */

const PAST = '/past';
/** The Dashboard counts today's finished tasks, in whichever time zone the next start is. */
const CURRENT_DAYS = 3;

/** @type {(step: any, month: string) => boolean} */
const isDoneBefore = (step, month) => step.status === 'done' && completionTime(step) < month;

/** @type {Partial<Record<string, (row: any, month: string) => boolean>>} By table. */
const IS_PAST = {
  milestone: isDoneBefore,
  task: isDoneBefore,
  checkIn: (checkIn, month) => checkIn.date < month,
  note: () => true,
};

/** @param {string} key */
export const isPastKey = (key) => key.includes(PAST);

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
