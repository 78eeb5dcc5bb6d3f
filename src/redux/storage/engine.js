// The storage behind redux-persist. It writes only the buckets that changed, and never writes
// over something that it could not read.
import chunk from 'lodash/chunk';
import { EMPTY_WORKSPACE } from '../workspace';

/** @import { Tables, Workspace } from '../workspace' */

const FORMAT = 1;
const HEADER_KEY = 'header';
/** At three bytes for each UTF-16 unit at worst, a value stays under 1 MB. */
const PART_LENGTH = 300_000;
/** Older Android versions allow 999 variables in one SQLite statement. */
const KEYS_PER_READ = 900;
/** How much a large write serialises before it lets the screens run. */
const SLICE_LENGTH = 500_000;
const RETRY_MS = 3000;

const TABLE_NAMES = /** @type {(keyof Tables)[]} */ (Object.keys(EMPTY_WORKSPACE.tables));

export class NewerFormatError extends Error {}

/** @param {string} text */
function splitIntoParts(text) {
  const parts = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + PART_LENGTH;
    // Half a surrogate pair would not survive the trip through UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    parts.push(text.slice(start, end));
  }
  return parts;
}

/**
 * @param {import('../../services/device').Device['storage']} storage
 * @param {(isFailing: boolean) => void} onWritten
 */
export function createEngine(storage, onWritten) {
  /** @type {Workspace} What the disk holds. */
  let written = EMPTY_WORKSPACE;
  /** @type {Workspace} */
  let latest = written;
  /** @type {Record<string, number>} How many parts each bucket has on the disk. */
  const partCounts = {};
  /** @type {Promise<unknown>} */
  let turn = Promise.resolve();
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let retry;

  async function load() {
    const keys = await storage.getAllKeys();
    if (keys.length === 0) return;
    const batches = await Promise.all(chunk(keys, KEYS_PER_READ).map((batch) => storage.getMany(batch)));
    /** @type {Record<string, string | null>} */
    const values = Object.assign({}, ...batches);
    if (keys.some((key) => values[key] == null)) throw new Error('A stored value could not be read.');

    const { format, ...header } = JSON.parse(values[HEADER_KEY] ?? '');
    if (format > FORMAT) throw new NewerFormatError();
    if (format !== FORMAT) throw new Error('No migration leads from the stored format.');

    const readTable = (/** @type {keyof Tables} */ name) =>
      EMPTY_WORKSPACE.tables[name].map((empty, index) => {
        const bucket = `${name}/${index}`;
        let text = '';
        let count = 0;
        while (values[`${bucket}/${count}`]) text += values[`${bucket}/${count++}`];
        partCounts[bucket] = count;
        return text ? JSON.parse(text) : empty;
      });
    const tables = Object.fromEntries(TABLE_NAMES.map((name) => [name, readTable(name)]));
    latest = written = { ...header, tables };
  }

  async function writeLatest() {
    const workspace = latest;
    if (workspace === written) return;
    const { tables, ...header } = workspace;
    /** @type {Record<string, string>} */
    const values = { [HEADER_KEY]: JSON.stringify({ format: FORMAT, ...header }) };
    /** @type {typeof partCounts} */
    const counts = {};
    let sliceLength = 0;

    for (const name of TABLE_NAMES.filter((table) => tables[table] !== written.tables[table])) {
      for (let index = 0; index < tables[name].length; index++) {
        const rows = tables[name][index];
        if (rows === written.tables[name][index]) continue;
        const bucket = `${name}/${index}`;
        const text = rows.length > 0 ? JSON.stringify(rows) : '';
        const parts = splitIntoParts(text);
        // A batch cannot remove keys, so spare parts are blanked.
        for (let part = 0; part < Math.max(parts.length, partCounts[bucket] ?? 0); part++) {
          values[`${bucket}/${part}`] = parts[part] ?? '';
        }
        counts[bucket] = parts.length;
        if ((sliceLength += text.length) > SLICE_LENGTH) {
          sliceLength = 0;
          await new Promise((resolve) => setTimeout(resolve));
        }
      }
    }
    await storage.setMany(values);
    Object.assign(partCounts, counts);
    written = workspace;
  }

  /** Resolves once everything handed over so far is on the disk, and rejects if that write failed. */
  function save() {
    const attempt = turn.then(writeLatest);
    turn = attempt.then(
      () => onWritten(false),
      () => {
        onWritten(true);
        clearTimeout(retry);
        retry = setTimeout(() => void save(), RETRY_MS);
      },
    );
    return attempt;
  }

  return {
    load,
    save,
    stop: () => clearTimeout(retry),
    getItem: async () => ({ workspace: written }),
    /** @type {(key: string, state: { workspace: Workspace }) => Promise<unknown>} */
    setItem(_key, { workspace }) {
      latest = workspace;
      save();
      return turn;
    },
    removeItem: () => Promise.reject(new Error('Dispatch `wiped` instead of purging.')),
  };
}
