// Named texts that change together or not at all, on a storage whose own batches are limited.
// A write puts its pages under a new generation, and the header, written last, makes that generation count.
import chunk from 'lodash/chunk';

const HEADER_KEY = 'header';
/** `<page>/<part>@<generation>`. Format 1 had no generations, which reads as 0. */
const PART_KEY = /^(.+)\/(\d+)(?:@(\d+))?$/;
/** At three bytes for each UTF-16 unit at worst, a value stays under 1 MB. */
const PART_LENGTH = 300_000;
/** Android 7 to 11 allow 999 variables in one SQLite statement. */
const KEYS_PER_CALL = 900;

/**
 * @typedef {object} Stored
 * @property {Record<string, any> | null} header Null if it cannot be read.
 * @property {Map<string, string>} pages
 */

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

/** @param {string | null | undefined} text */
function parseHeader(text) {
  try {
    const header = JSON.parse(text ?? '');
    return Number.isInteger(header.format) ? header : null;
  } catch {
    return null;
  }
}

/** @param {import('../../services/device').Device['storage']} storage */
export function createPages(storage) {
  let generation = 0;
  /** @type {Map<string, string[]>} The keys that hold each page now. */
  const keysOf = new Map();
  /** @type {string[]} Replaced, or left by a write that did not finish. In the order to remove them. */
  let leftovers = [];

  /** Removes the leftovers, so that no deleted text lingers and no later generation adopts them. */
  async function sweep() {
    for (const keys of chunk(leftovers, KEYS_PER_CALL)) await storage.removeMany(keys);
    leftovers = [];
  }

  /** @returns {Promise<Stored | null>} null if nothing has been stored yet */
  async function read() {
    const keys = await storage.getAllKeys();
    const batches = await Promise.all(chunk(keys, KEYS_PER_CALL).map((batch) => storage.getMany(batch)));
    /** @type {Record<string, string | null>} */
    const values = Object.assign({}, ...batches);
    const header = parseHeader(values[HEADER_KEY]);
    const committed = header ? (header.generation ?? 0) : Infinity;

    /** @type {Map<string, { written: number, keys: string[] }>} */
    const newest = new Map();
    keysOf.clear();
    leftovers = [];
    generation = header?.generation ?? 0;
    for (const key of keys) {
      const [, page, part, suffix = 0] = PART_KEY.exec(key) ?? [];
      if (!page) continue;
      const written = Number(suffix);
      const rival = newest.get(page);
      if (written > committed || (rival && written < rival.written)) {
        leftovers.push(key);
        continue;
      }
      if (rival && rival.written < written) leftovers.push(...rival.keys.filter(Boolean));
      const entry = rival?.written === written ? rival : { written, keys: [] };
      entry.keys[Number(part)] = key;
      newest.set(page, entry);
      generation = Math.max(generation, written);
    }

    const pages = new Map();
    for (const [page, entry] of newest) {
      // A part that is missing or unreadable spoils the text, so that it cannot pass for an empty page.
      const text = Array.from(entry.keys, (key) => values[key] ?? '\0').join('');
      if (text) pages.set(page, text);
      if (text) keysOf.set(page, entry.keys.filter(Boolean));
      else leftovers.push(...entry.keys);
    }
    return keys.length > 0 ? { header, pages } : null;
  }

  /**
   * @param {object} header
   * @param {Map<string, string>} pages the ones that changed; an empty text removes its page
   */
  async function write(header, pages) {
    await sweep();
    const next = generation + 1;
    /** @type {[string, string][]} */
    const entries = [];
    /** @type {Map<string, string[]>} */
    const newKeys = new Map();
    for (const [page, text] of pages) {
      if (!text && !keysOf.has(page)) continue;
      const parts = text ? splitIntoParts(text) : [''];
      const keys = parts.map((_, part) => `${page}/${part}@${next}`);
      keys.forEach((key, part) => entries.push([key, parts[part]]));
      newKeys.set(page, keys);
    }

    const batches = chunk(
      [...entries, [HEADER_KEY, JSON.stringify({ ...header, generation: next })]],
      KEYS_PER_CALL,
    );
    for (const [index, batch] of batches.entries()) {
      await storage.setMany(Object.fromEntries(batch));
      if (index < batches.length - 1) leftovers.push(...batch.map(([key]) => key));
    }

    generation = next;
    leftovers = [...newKeys.keys()].flatMap((page) => keysOf.get(page) ?? []);
    for (const [page, keys] of newKeys) {
      keysOf.set(page, keys);
      if (pages.get(page)) continue;
      // An empty page hides the text before it, so it is removed after that text.
      leftovers.push(...keys);
      keysOf.delete(page);
    }
  }

  return { read, write, sweep, names: () => [...keysOf.keys()] };
}
