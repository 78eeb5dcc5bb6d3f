import { randomUUID } from 'node:crypto';
import { drawMark } from '../sync/marks.js';
import { insertMark } from '../sync/queries.js';
import { DAY_MS, sha256 } from './tokens.js';

/** @import { Db, UserRow } from '../database/tables.js' */

const UNVERIFIED_ACCOUNT_MS = 7 * DAY_MS;
const DELETED_IDENTITY_MS = 30 * DAY_MS;

/**
 * @param {Db} db
 * @param {'id' | 'email'} column
 * @param {string} value
 */
export const findUser = (db, column, value) =>
  db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

/** @param {UserRow} user */
export const isVerified = (user) => user.unverifiedUntil === null;

/**
 * Creates the address's account, or replaces the credentials of one that nobody has verified.
 * A verified account is returned unchanged.
 * @param {Db} transaction
 * @param {string} email
 * @param {Pick<UserRow, 'passwordHash' | 'unverifiedUntil'>} credentials
 */
async function claimAddress(transaction, email, credentials) {
  const existing = await findUser(transaction, 'email', email);
  if (existing && isVerified(existing)) return existing;
  if (existing) {
    await transaction.updateTable('users').set(credentials).where('id', '=', existing.id).execute();
    return { ...existing, ...credentials };
  }
  const start = { counter: 0, mark: drawMark(0) };
  const user = { id: randomUUID(), email, createdAt: new Date().toISOString(), ...credentials, ...start };
  await transaction.insertInto('users').values(user).execute();
  await insertMark(transaction, { userId: user.id, ...start });
  return user;
}

/**
 * @param {Db} transaction
 * @param {string} email
 * @param {string} passwordHash
 */
export const signUp = (transaction, email, passwordHash) =>
  claimAddress(transaction, email, { passwordHash, unverifiedUntil: Date.now() + UNVERIFIED_ACCOUNT_MS });

/**
 * Finds, joins or creates the account of a provider's identity. A recently deleted account's identity can
 * only join a verified one, so that a stray tap does not undo the deletion.
 * @param {Db} transaction
 * @param {string} provider
 * @param {import('./providers.js').Identity} identity
 * @returns {Promise<{ userId: string } | { error: string }>}
 */
export async function accountFor(transaction, provider, { subject, vouchedEmail }) {
  const hash = sha256(`${provider}:${subject}`);
  const known = await transaction
    .selectFrom('identities')
    .select('userId')
    .where('hash', '=', hash)
    .executeTakeFirst();
  if (known) return known;

  const deleted = await transaction
    .selectFrom('deletedIdentities')
    .select('hash')
    .where('hash', '=', hash)
    .executeTakeFirst();
  if (deleted) {
    const successor = vouchedEmail && (await findUser(transaction, 'email', vouchedEmail));
    if (!successor || !isVerified(successor)) return { error: 'account_deleted' };
    await transaction.deleteFrom('deletedIdentities').where('hash', '=', hash).execute();
  }
  if (!vouchedEmail) return { error: 'email_unverified' };

  // Whoever set an unverified account's password may not own the address.
  const user = await claimAddress(transaction, vouchedEmail, { passwordHash: null, unverifiedUntil: null });
  await transaction.insertInto('identities').values({ hash, userId: user.id }).execute();
  return { userId: user.id };
}

/**
 * @param {Db} transaction
 * @param {string} userId
 */
export async function deleteAccount(transaction, userId) {
  const now = Date.now();
  const identities = await transaction
    .selectFrom('identities')
    .select('hash')
    .where('userId', '=', userId)
    .execute();
  for (const { hash } of identities) {
    await transaction
      .insertInto('deletedIdentities')
      .values({ hash, expiresAt: now + DELETED_IDENTITY_MS })
      .execute();
  }
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
  await transaction.insertInto('pendingScrubs').values({ requestedAt: now }).execute();
}
