import { LIMITS } from '../limits.js';
import { readExport } from './readExport.js';
import { UnreadableFile } from './reading.js';
import { readTodoist } from './readTodoist.js';

const FORMATS = [
  { ending: /\.json$/i, name: 'JSON', mostMb: LIMITS.jsonImportMb, read: readExport },
  { ending: /\.(csv|tsv)$/i, name: 'CSV', mostMb: LIMITS.csvImportMb, read: readTodoist },
];

/**
 * Goes by name and size alone, so that a refusal comes at once.
 * @param {{ name: string, size: number }} file
 * @returns {typeof readTodoist}
 */
export function readerFor({ name, size }) {
  const format = FORMATS.find(({ ending }) => ending.test(name));
  if (/\.zip$/i.test(name)) throw new UnreadableFile('Unzip it first, and choose the CSV files inside.');
  if (!format) throw new UnreadableFile('Choose a JSON export from this app, or a CSV file from Todoist.');
  if (size > format.mostMb * 1e6)
    throw new UnreadableFile(`It is over the limit of ${format.mostMb} MB for ${format.name}.`);
  return format.read;
}
