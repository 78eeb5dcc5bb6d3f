// The goal that a #word stands for.
import { plain } from './words.js';

/** @typedef {{ id: string, title: string }} NamedGoal */

/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel marks. */
const ACCENTS = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u0655]/g;
/** @type {Record<string, string>} Letters that Unicode does not take apart. */
const PLAIN_LETTERS = { ß: 'ss', ς: 'σ', ı: 'i', ø: 'o', ł: 'l', đ: 'd' };

/**
 * With a space before each word, so that one search finds a word's start, also after a hyphen or a bracket.
 * @param {string} text
 */
const searchable = (text) =>
  ` ${plain(text)}`
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(/[ßςıøłđ]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[^\p{L}\p{M}\p{N} ]/gu, '$& ');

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
export function findGoal(start, goals) {
  if (!/\p{L}/u.test(start)) return null;
  const sought = searchable(start);
  const found = goals.filter((goal) => searchableTitle(goal).includes(sought));
  return found.length === 1 ? found[0] : null;
}
