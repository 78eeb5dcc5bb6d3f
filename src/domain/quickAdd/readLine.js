// Quick add's line, as a title and the parts that were read out of it.
import { PRIORITIES } from '../entities/fields.js';
import { fold } from '../search.js';
import { findWhen } from './findWhen.js';
import { plain, withoutClosingMark } from './words.js';

export { splitLines } from './splitLines.js';

/** @import { Task } from '../types.js' */
/** @import { Calendar } from './readDate.js' */
/** @typedef {{ id: string, title: string }} NamedGoal */
/** @typedef {'when' | 'goal' | 'priority'} PartKind */
/** @typedef {Partial<Pick<Task, 'dueDate' | 'recurrence' | 'goalId' | 'priority'>>} PartFields */
/** @typedef {{ kind: PartKind, words: string, fields: PartFields }} Part */
/** @typedef {{ kind: PartKind, from: number, to: number, fields: PartFields }} Span */
/** @typedef {{ typed: string, plain: string, from: number, to: number }} Word */

/** Far more than a title and its parts can hold, so a longer paste is not worth the time. */
const LONGEST_LINE = 1000;

/**
 * With a space before each word, so that one search finds a word's start, also after a hyphen or a bracket.
 * @param {string} text
 */
const searchable = (text) => ` ${fold(plain(text))}`.replace(/[^\p{L}\p{M}\p{N} ]/gu, '$& ');

/** @type {WeakMap<NamedGoal, string>} The same goals are searched at every key. */
const searchableTitles = new WeakMap();

/** @param {NamedGoal} goal */
function searchableTitle(goal) {
  const title = searchableTitles.get(goal) ?? searchable(goal.title);
  searchableTitles.set(goal, title);
  return title;
}

/**
 * The one goal with a word that starts so. A number such as "12" names none.
 * @param {string} start
 * @param {NamedGoal[]} goals
 */
function findGoal(start, goals) {
  if (!/\p{L}/u.test(start)) return null;
  const sought = searchable(start);
  const found = goals.filter((goal) => searchableTitle(goal).includes(sought));
  return found.length === 1 ? found[0] : null;
}

/**
 * The first goal and the first priority.
 * @param {Word[]} words
 * @param {NamedGoal[]} goals
 */
function tagSpans(words, goals) {
  /** @type {Span[]} */
  const spans = [];
  const lacks = (/** @type {PartKind} */ kind) => !spans.some((span) => span.kind === kind);
  for (const { from, to, ...word } of words) {
    const tag = withoutClosingMark(word.plain);
    const goal = tag.startsWith('#') && lacks('goal') && findGoal(tag.slice(1), goals);
    if (goal) spans.push({ kind: 'goal', from, to, fields: { goalId: goal.id } });
    const priority = PRIORITIES.find((name) => tag === `!${name}`);
    if (priority && lacks('priority')) spans.push({ kind: 'priority', from, to, fields: { priority } });
  }
  return spans;
}

/**
 * @param {Word[]} words
 * @param {Calendar} calendar
 * @returns {Span[]}
 */
function whenSpans(words, calendar) {
  const plainWords = words.map((word) => word.plain);
  const when = findWhen(plainWords, calendar);
  if (!when) return [];
  // The mark in "Taxes - friday" or "Taxes, friday" goes with the date. A tag takes its own comma.
  const before = words[when.start - 1];
  const hasMark = before && /^[-–—]$|,$/.test(before.typed) && !/^[#!]/.test(before.plain);
  const from = hasMark ? before.to - 1 : words[when.start].from;
  return [{ kind: 'when', from, to: words[when.end - 1].to, fields: when.fields }];
}

/**
 * @param {string} text
 * @param {Span[]} spans In order.
 */
const textWithout = (text, spans) =>
  spans.reduceRight((rest, { from, to }) => rest.slice(0, from).trimEnd() + rest.slice(to), text).trim();

/**
 * Parts come in the order they were typed. An `ignored` kind keeps its words in the title, and changes nothing
 * about how the others are read.
 * @param {string} text
 * @param {Calendar & { goals: NamedGoal[], ignored?: PartKind[] }} context
 * @returns {{ title: string, parts: Part[] }}
 */
export function readLine(text, { goals, ignored = [], ...calendar }) {
  const whole = { title: text.trim(), parts: [] };
  if (text.length > LONGEST_LINE) return whole;
  const words = [...text.matchAll(/\S+/g)]
    .map(({ 0: typed, index }) => ({ typed, plain: plain(typed), from: index, to: index + typed.length }))
    .filter((word) => word.plain);
  const found = [...tagSpans(words, goals), ...whenSpans(words, calendar)].sort((a, b) => a.from - b.from);
  if (!plain(textWithout(text, found))) return whole;
  const spans = found.filter(({ kind }) => !ignored.includes(kind));
  return {
    title: textWithout(text, spans),
    parts: spans.map(({ kind, from, to, fields }) => ({ kind, words: text.slice(from, to), fields })),
  };
}
