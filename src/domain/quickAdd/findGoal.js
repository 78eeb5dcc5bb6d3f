// The goal that a #word stands for.
import { fold } from '../search.js';
import { plain } from './words.js';

/** @typedef {{ id: string, title: string }} NamedGoal */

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
export function findGoal(start, goals) {
  if (!/\p{L}/u.test(start)) return null;
  const sought = searchable(start);
  const found = goals.filter((goal) => searchableTitle(goal).includes(sought));
  return found.length === 1 ? found[0] : null;
}
