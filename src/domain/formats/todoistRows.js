// A Todoist project's CSV as rows. Columns are found by name, since their number and order vary by year.
import Papa from 'papaparse';
import { keywordIn, UnreadableFile } from './reading.js';

const COLUMNS = /** @type {const} */ (['type', 'content', 'description', 'priority', 'date', 'deadline']);

/** @typedef {Record<(typeof COLUMNS)[number], string> & { line: number, hasStrayCells: boolean }} Row */

/** @param {string[]} cells */
const namesIn = (cells) => cells.map(keywordIn);

/**
 * The rows beneath the header, less the empty ones.
 * @param {string} text
 */
export function todoistRows(text) {
  const lines = text.replace(/\r\n?/g, '\n');
  const { delimiter } = Papa.parse(lines, { preview: 1, skipEmptyLines: 'greedy' }).meta;
  const { data, errors } = /** @type {Papa.ParseResult<string[]>} */ (
    Papa.parse(lines, { delimiter, newline: '\n' })
  );
  const headerAt = data.findIndex((cells) =>
    ['type', 'content'].every((name) => namesIn(cells).includes(name)),
  );
  if (headerAt < 0)
    throw new UnreadableFile('It is not a Todoist project: no row names the columns TYPE and CONTENT.');
  const header = namesIn(data[headerAt]);

  /** @type {Row[]} */
  const rows = [];
  let line = 1;
  for (const [at, cells] of data.entries()) {
    if (at === errors[0]?.row)
      throw new UnreadableFile(
        `A quotation mark on line ${line} is never properly closed. The file may have been cut short.`,
      );
    const whole = cells.join('');
    if (at > headerAt && whole.trim()) {
      if (at === data.length - 1 && cells.length < header.length)
        throw new UnreadableFile(`It stops in the middle of line ${line}. It may have been cut short.`);
      const named = Object.fromEntries(
        COLUMNS.map((name) => [name, cells[header.indexOf(name)]?.trim() ?? '']),
      );
      rows.push(
        /** @type {Row} */ ({
          ...named,
          type: keywordIn(named.type),
          line,
          hasStrayCells: cells.slice(header.length).join('').trim() !== '',
        }),
      );
    }
    line += whole.split('\n').length;
  }
  return rows;
}
