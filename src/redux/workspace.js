// The shape of what is stored on the device. Changing it calls for a new format number in storageEngine.js.
import { editTable, EMPTY_TABLE } from './table';

/** @import { Change, Entity, Note, Records, Tombstone, User } from '../domain/types' */
/** @import { Table } from './table' */

/** @typedef {Change & { position: number }} QueuedChange */
/**
 * One record's changes, under its id: at most one that may have been sent, then at most one that was not.
 * @typedef {{ id: string, changes: QueuedChange[] }} QueueRow
 */
/**
 * A note's text that could not be saved, and the note as it was before.
 * @typedef {Note & { opened: Note }} Draft
 */
/**
 * @typedef {{ [E in Entity]: Records[E] | Tombstone }
 *   & { queue: QueueRow, notices: import('../domain/notices').Notice, drafts: Draft }} Rows
 */
/** @typedef {{ [Name in keyof Rows]: Table<Rows[Name]> }} Tables */

/**
 * @typedef {object} Workspace
 * @property {User | null} owner
 * @property {boolean} isSignedIn
 * @property {boolean} hasSynced Whether a pull has ever reached the end.
 * @property {boolean} focusOnly
 * @property {string | null} cursor
 * @property {string | null} mark
 * @property {number} lastPosition Of the newest change in the queue.
 * @property {number} sentThrough Changes up to this position may have been sent.
 * @property {Tables} tables
 */

/** @type {Workspace} */
export const EMPTY_WORKSPACE = {
  owner: null,
  isSignedIn: false,
  hasSynced: false,
  focusOnly: false,
  cursor: null,
  mark: null,
  lastPosition: 0,
  sentThrough: 0,
  tables: {
    user: EMPTY_TABLE,
    goal: EMPTY_TABLE,
    milestone: EMPTY_TABLE,
    task: EMPTY_TABLE,
    checkIn: EMPTY_TABLE,
    note: EMPTY_TABLE,
    queue: EMPTY_TABLE,
    notices: EMPTY_TABLE,
    drafts: EMPTY_TABLE,
  },
};

/** @typedef {<Name extends keyof Rows>(name: Name) => ReturnType<typeof editTable<Rows[Name]>>} OpenTable */

/**
 * Returns the workspace with the changes that `recipe` made to its tables.
 * @param {Workspace} workspace
 * @param {(table: OpenTable) => void} recipe
 * @returns {Workspace}
 */
export function changeTables(workspace, recipe) {
  /** @type {Map<keyof Rows, ReturnType<typeof editTable<any>>>} */
  const editors = new Map();
  recipe((name) => {
    const editor = editors.get(name) ?? editTable(workspace.tables[name]);
    editors.set(name, editor);
    return editor;
  });
  let { tables } = workspace;
  for (const [name, editor] of editors) {
    const table = editor.finish();
    if (table !== tables[name]) tables = { ...tables, [name]: table };
  }
  return tables === workspace.tables ? workspace : { ...workspace, tables };
}
