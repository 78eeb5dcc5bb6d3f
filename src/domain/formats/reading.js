// What every format's reader gives. A reader is a generator that yields the share done, so that screens can run meanwhile.

import { plain, withoutClosingMark } from '../quickAdd/words.js';

/** @import { AnyRecord, Entity, Note } from '../types.js' */

/**
 * @typedef {object} Reading
 * @property {{ entity: Entity, record: AnyRecord }[]} records
 * @property {Remark[]} remarks
 * @property {Pick<Note, 'id' | 'goalId' | 'title' | 'body'>[]} [drafts]
 * @property {{ at: string, entity: Entity, cause: import('../notices.js').Loss['cause'], lost: import('../types.js').Copy }[]} [notices]
 * @property {number} [weekStart]
 * @property {string} [ambiguousDate] One that could be day first or month first, where nothing in the file says which.
 */
/** @typedef {{ place: string, text: string }} Remark About something that was left out or changed. */
/** @typedef {Generator<number, Reading>} Reader */

/** The file cannot be read at all. Its message is fit to show. */
export class UnreadableFile extends Error {}

/** A word that a format fixes, whatever an editor did to its letters and spaces. @param {string} text */
export const keywordIn = (text) => withoutClosingMark(plain(text));

/** Fixed for good, or importing a file again would make everything twice. */
export const IMPORT_NAMESPACE = 'b1f4c6de-3a57-4f0c-8e21-7d9a5c2e6b48';
