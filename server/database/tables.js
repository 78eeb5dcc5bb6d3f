// Times are milliseconds since 1970 unless a column says otherwise.

/**
 * @typedef {object} UserRow
 * @property {string} id
 * @property {string} email
 * @property {string | null} passwordHash Null for someone who only uses a provider.
 * @property {string} createdAt ISO 8601.
 * @property {number | null} unverifiedUntil When the account is cleared away; null once verified.
 * @property {number} counter Orders the account's changes.
 * @property {string} mark The newest mark.
 */

/**
 * @typedef {object} TokenRow
 * @property {string} hash
 * @property {'access' | 'refresh' | 'verify' | 'reset' | 'oauthState' | 'oauthCode'} kind
 * @property {string | null} userId
 * @property {string | null} sessionId
 * @property {string | null} detail A refresh token's predecessor, or what a provider sign-in must remember.
 * @property {number} expiresAt
 */

/**
 * @typedef {object} RecordRow
 * @property {string} userId
 * @property {string} id
 * @property {import('../../src/domain/types.js').Entity} entity
 * @property {number} counter
 * @property {string} json
 * @property {number | null} storedAt Null for a copy that was resent after a restore, or stored by 0.1.0.
 * @property {string | null} ancestor JSON: the stamp and `storedAt` of a copy that this one succeeded.
 */

/**
 * @typedef {object} Tables
 * @property {UserRow} users
 * @property {{ hash: string, userId: string }} identities
 * @property {{ hash: string, expiresAt: number }} deletedIdentities
 * @property {{ id: string, userId: string, lastRefreshed: string | null }} sessions
 * @property {TokenRow} tokens
 * @property {RecordRow} records
 * @property {{ userId: string, id: string, replaced: string | null }} receipts
 * @property {{ userId: string, counter: number, mark: string }} marks
 * @property {{ requestedAt: number }} pendingScrubs
 */

/** @typedef {import('kysely').Kysely<Tables>} Db */

export {};
