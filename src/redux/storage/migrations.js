// The steps from each released format to the next, in order. Never edit one that has been released.
import groupBy from 'lodash/groupBy';

/** @typedef {{ header: Record<string, any>, pages: Map<string, string> }} Readable */

/**
 * Format 1 kept the queue in buckets by record. Its changes have no base copy, so they are settled whole.
 * @type {(stored: Readable) => Readable}
 */
function queueInOrder({ header, pages }) {
  const migrated = new Map();
  const changes = [];
  for (const [name, text] of pages) {
    try {
      if (name.startsWith('queue/'))
        changes.push(...JSON.parse(text).flatMap((/** @type {any} */ row) => row.changes));
      else migrated.set(name, text);
    } catch {
      // It is found to be damaged again when the pages are parsed.
      migrated.set(`${name}/damaged`, text);
    }
  }
  changes.sort((a, b) => a.position - b.position);
  for (const [page, rows] of Object.entries(groupBy(changes, ({ position }) => Math.floor(position / 50)))) {
    migrated.set(`queue/${page}`, JSON.stringify(rows));
  }
  return { header, pages: migrated };
}

const MIGRATIONS = [queueInOrder];

export const FORMAT = MIGRATIONS.length + 1;

export class NewerFormatError extends Error {}

/** @param {Readable} stored */
export function migrate(stored) {
  const { format } = stored.header;
  if (format > FORMAT) throw new NewerFormatError();
  if (format < 1) throw new Error('No migration leads from the stored format.');
  return MIGRATIONS.slice(format - 1).reduce((earlier, step) => step(earlier), stored);
}
