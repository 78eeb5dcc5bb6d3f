import { randomUUID } from 'node:crypto';
import { signInEnded } from '../errors.js';
import { findToken, issueToken, LIFETIME_MS } from './tokens.js';

/** @import { Db } from '../database/tables.js' */

/**
 * @param {Db} db
 * @param {{ id: string, userId: string }} session
 * @param {string | null} predecessor the hash of the refresh token that was traded in
 * @returns {Promise<import('../../src/domain/types.js').Tokens>}
 */
async function issueTokens(db, { id: sessionId, userId }, predecessor) {
  return {
    accessToken: await issueToken(db, 'access', { userId, sessionId }),
    refreshToken: await issueToken(db, 'refresh', { userId, sessionId, detail: predecessor }),
    user: await db
      .selectFrom('users')
      .select(['id', 'email', 'createdAt'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(),
  };
}

/**
 * @param {Db} transaction
 * @param {string} userId
 */
export async function startSession(transaction, userId) {
  const session = { id: randomUUID(), userId };
  await transaction.insertInto('sessions').values(session).execute();
  return issueTokens(transaction, session, null);
}

/**
 * Replies get lost, so the token refreshed last and all its successors work. Any other token of the
 * sign-in can only come from a copy, and ends it.
 * @param {Db} db
 * @param {string} refreshToken
 */
export async function refreshSession(db, refreshToken) {
  const tokens = await db.transaction().execute(async (transaction) => {
    const token = await findToken(transaction, 'refresh', refreshToken);
    if (!token) return null;
    const session = await transaction
      .selectFrom('sessions')
      .selectAll()
      .where('id', '=', token.sessionId)
      .executeTakeFirstOrThrow();
    if (session.lastRefreshed !== token.hash && session.lastRefreshed !== token.detail) {
      await endSession(transaction, token.hash);
      return null;
    }
    await transaction
      .updateTable('sessions')
      .set({ lastRefreshed: token.hash })
      .where('id', '=', session.id)
      .execute();
    const expiresAt = Date.now() + LIFETIME_MS.refresh;
    await transaction.updateTable('tokens').set({ expiresAt }).where('hash', '=', token.hash).execute();
    return issueTokens(transaction, session, token.hash);
  });
  if (!tokens) throw signInEnded();
  return tokens;
}

/**
 * @param {Db} db
 * @param {string} refreshTokenHash
 */
export function endSession(db, refreshTokenHash) {
  const session = db
    .selectFrom('tokens')
    .select('sessionId')
    .where('hash', '=', refreshTokenHash)
    .where('kind', '=', 'refresh');
  return db.deleteFrom('sessions').where('id', 'in', session).execute();
}

/**
 * The id of the user whose access token this is.
 * @param {Db} db
 * @param {string} [authorization] the header
 */
export async function authenticate(db, authorization = '') {
  const token = await findToken(db, 'access', authorization.match(/^Bearer (.+)$/i)?.[1] ?? '');
  if (!token?.userId) throw signInEnded();
  return token.userId;
}
