// Comparing and merging long text, line by line.
import { diffIndices } from 'node-diff3';

/** @typedef {{ start: number, end: number, lines: string[] }} Edit Replaces the lines from `start` up to `end`. */

/** Thousands of short, equal lines could take seconds to compare. Past this they count as one edit. */
const MOST_EQUAL_PAIRS = 250_000;

/**
 * @param {string[]} before
 * @param {string[]} after
 */
function countEqualPairs(before, after) {
  const counts = new Map();
  for (const line of before) counts.set(line, (counts.get(line) ?? 0) + 1);
  return after.reduce((pairs, line) => pairs + (counts.get(line) ?? 0), 0);
}

/**
 * @param {string[]} before
 * @param {string[]} after
 * @returns {Edit[]} in order
 */
export function editsBetween(before, after) {
  const shortest = Math.min(before.length, after.length);
  let [head, tail] = [0, 0];
  while (head < shortest && before[head] === after[head]) head++;
  while (head + tail < shortest && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  const [old, lines] = [before, after].map((all) => all.slice(head, all.length - tail));

  if (countEqualPairs(old, lines) > MOST_EQUAL_PAIRS) return [{ start: head, end: head + old.length, lines }];
  return diffIndices(old, lines).map(({ buffer1: [start, length], buffer2Content }) => ({
    start: head + start,
    end: head + start + length,
    lines: buffer2Content,
  }));
}

/** @type {(whole: string[], part: string[]) => boolean} */
const contains = (whole, part) => `\n${whole.join('\n')}\n`.includes(`\n${part.join('\n')}\n`);

/**
 * The lines for a place that both sides edited, or null if they cannot both hold.
 * @param {string[]} replaced
 * @param {string[]} first
 * @param {string[]} second
 */
function joinEdits(replaced, first, second) {
  if (first.length === second.length && contains(first, second)) return first;
  // Both only added lines here, as two devices do at the end of a journal.
  if (replaced.some(Boolean)) return null;
  if (contains(first, second)) return first;
  return contains(second, first) ? second : [...first, ...second];
}

/**
 * Both sides' edits in one text, or null where they overlap. Unlike diff3, edits to lines that
 * merely touch both hold: on a phone, a paragraph is one line.
 * @param {string} base
 * @param {string} ours
 * @param {string} theirs
 */
export function mergeLines(base, ours, theirs) {
  if (!base) return null;
  const original = base.split('\n');
  const edits = [theirs, ours]
    .flatMap((text) => editsBetween(original, text.split('\n')))
    .sort((a, b) => a.start - b.start || a.end - b.end);

  /** @type {string[][]} */
  const pieces = [];
  let position = 0;
  for (let index = 0; index < edits.length; index++) {
    const { start, end, lines } = edits[index];
    const isShared = edits[index + 1]?.start === start && edits[index + 1].end === end;
    const written = isShared ? joinEdits(original.slice(start, end), lines, edits[++index].lines) : lines;
    if (!written || start < position) return null;
    pieces.push(original.slice(position, start), written);
    position = end;
  }
  return [...pieces, original.slice(position)].flat().join('\n');
}
