/** @import { InferOutput } from 'valibot' */
/** @import { recordSchemas } from './schemas.js' */

/** @typedef {keyof typeof recordSchemas} Entity */
/** @typedef {{ [E in Entity]: InferOutput<(typeof recordSchemas)[E]> }} Records */
/** @typedef {Records['goal']} Goal */
/** @typedef {Records['milestone']} Milestone */
/** @typedef {Records['task']} Task */
/** @typedef {Records['checkIn']} CheckIn */
/** @typedef {Records['note']} Note */
/** @typedef {NonNullable<Task['recurrence']>} Recurrence */
/** @typedef {Task['priority']} Priority */

/** @typedef {{ version: number, updatedAt: string }} Stamp */
/** @typedef {Stamp & { id: string, deleted: true }} Tombstone */
/** @typedef {Records[Entity] | Tombstone} Copy A record as one device or the server holds it. */

/**
 * @typedef {object} Change
 * @property {string} id The same on every retry.
 * @property {Entity} entity
 * @property {string} entityId
 * @property {'upsert' | 'delete'} op
 * @property {Stamp & { id: string }} payload The whole record, or just its stamp for a delete.
 * @property {Stamp | null} base The copy that the change was made on.
 * @property {string} queuedAt
 */

/**
 * @typedef {object} ChangeResult
 * @property {string} id
 * @property {'applied' | 'conflict' | 'rejected'} status
 * @property {Copy} [record] The server's copy, when it is not the one sent.
 * @property {Copy} [replaced] What the change overwrote, when that was not its base.
 * @property {string} [error]
 */

/** @typedef {{ entity: Entity, record: Copy }} EntityCopy */
/** @typedef {{ changes: EntityCopy[], cursor: string, more: boolean }} Page */
/** @typedef {{ id: string, email: string, createdAt: string }} User */
/** @typedef {{ accessToken: string, refreshToken: string, user: User }} Tokens */
/** @typedef {Partial<Record<string, string>>} FieldErrors */

export {};
