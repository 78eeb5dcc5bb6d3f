// Which of a line's last words are its date, and when they only look like one.
import { daysBetween } from '../days.js';
import { readPlainWhen } from './readWhen.js';
import { CLOSING_TIME, countOf, monthNamed, weekdayNamed, withoutClosingMark } from './words.js';

/** @import { Calendar } from './readDate.js' */

/** Enough to list every weekday with "and" between. */
const LONGEST_PHRASE = 18;
/** A day longer ago than this is what a task is about, not when it is due. */
const MOST_DAYS_LATE = 365;

/** @param {string} words */
const endsWithOneOf = (words) => new RegExp(`(^| )(${words.replace(/ /g, '|')})$`);

const UNFINISHED = endsWithOneOf(
  'for from of to until till til since before after about at in on by with than through thru between per re ' +
    'the a an my our your their last next each any other and or but not & is was ' +
    'first second third fourth fifth \\d+(st|nd|rd|th)',
);
const NUMBERED = endsWithOneOf(
  'chapters? parts? pages? steps? episode season lesson level round size room version scored? rated? grade',
);
const PHRASAL_VERB = /(^| )((check|hand|log|sign|move|it|them) in|(stop|drop|swing|come|pop) by)$/;
const NAMED_DAY =
  /(^| )(black|good|cyber|easter|palm|ash|shrove|maundy|holy|super|giving|taco|casual|freaky|blue) \w{3,6}day$|(usa|psychology) today$/;
const SHORT_WEEKDAY = /^(due |by |this )*(sun|sat|weds?)$/;
const ORDINAL_OR_FRACTION = /^(the .+|\S+ the \d+\w\w|1\/[234]|2\/3|24\/7|9\/11)$/;

const JOINS_DATES = endsWithOneOf(
  'on of the and or to in at next last other first second third except starting ending from until [-–—&] [#!].+ ' +
    '\\d[\\d:]*(st|nd|rd|th|[ap]m)? (week)?days? (week|weekend|fortnight|month|quarter|year)s? morning evening night',
);
const PART_OF_A_DATE = endsWithOneOf(
  'every!? each weekly monthly yearly today tomorrow \\d+/\\d+(/\\d+)? \\d{4}-\\d+-\\d+',
);

/**
 * Whether a date or repeat is already under way, as before the last word of "every 3rd friday".
 * @param {string[]} before
 */
function isMidPhrase(before) {
  const words = before.map(withoutClosingMark);
  for (let index = words.length - 1; index >= 0; index--) {
    const [previous = '', word, next = ''] = [words[index - 1], words[index], words[index + 1]];
    if (PART_OF_A_DATE.test(word) || weekdayNamed(word) >= 0) return true;
    if (monthNamed(word) && (/^\d|^of$/.test(previous) || /^\d/.test(next))) return true;
    if (/^(week|month|year)s?$/.test(word) && (previous === 'next' || countOf(previous))) return true;
    if (!JOINS_DATES.test(word) && !countOf(word) && !monthNamed(word)) return false;
  }
  return false;
}

/**
 * @param {string} phrase
 * @param {string[]} before
 */
function isInDoubt(phrase, before) {
  if (isMidPhrase(before) || SHORT_WEEKDAY.test(phrase)) return true;
  if (/^(on|in|by|due) /.test(phrase)) return false;
  const title = before.join(' ');
  return (
    ORDINAL_OR_FRACTION.test(phrase) ||
    NAMED_DAY.test(`${title} ${phrase}`) ||
    (UNFINISHED.test(title) && !PHRASAL_VERB.test(title)) ||
    (/^\d/.test(phrase) && NUMBERED.test(title)) ||
    // The rest of "3 - 5 April" or "1 3/4".
    (/^(\S+ )?\d/.test(phrase) && !phrase.startsWith('every') && /(^| )\d\d?(,| [-–—])?$/.test(title))
  );
}

/**
 * Where the date has to end: before any closing tags and one time.
 * @param {string[]} words
 */
function endOfDate(words) {
  const beforeTags = (/** @type {number} */ end) => {
    while (end > 0 && /^[#!]/.test(words[end - 1])) end--;
    return end;
  };
  const end = beforeTags(words.length);
  const time = withoutClosingMark(words.slice(0, end).join(' ')).match(CLOSING_TIME);
  return time ? beforeTags(end - time[0].trim().split(' ').length) : end;
}

/**
 * The longest closing phrase that reads as a date, from word `start` up to `end`, unless it is in doubt.
 * @param {string[]} words Plain.
 * @param {Calendar} calendar
 */
export function findWhen(words, calendar) {
  const end = endOfDate(words);
  for (let start = Math.max(0, end - LONGEST_PHRASE); start < end; start++) {
    const phrase = withoutClosingMark(words.slice(start, end).join(' '));
    const fields = readPlainWhen(phrase, calendar);
    if (!fields || (words[start] === 'by' && PHRASAL_VERB.test(`${words[start - 1]} by`))) continue;
    const isLongPast = daysBetween(fields.dueDate, calendar.today) > MOST_DAYS_LATE;
    return isLongPast || isInDoubt(phrase, words.slice(0, start)) ? null : { start, end, fields };
  }
  return null;
}
