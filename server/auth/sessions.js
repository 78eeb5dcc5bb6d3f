import { randomUUID } from 'node:crypto';
import { signInEnded } from '../errors.js';
import { isVerified, lockUser } from './accounts.js';
import { findToken, issueToken, LIFETIME_MS } from './tokens.js';

/** @import { Db } from '../database/tables.js' */
/** @typedef {{ userId: string, sessionId: string }} Caller */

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
  if (!isVerified(await lockUser(transaction, 'id', userId))) throw signInEnded();
  const session = { id: randomUUID(), userId };
  await transaction.insertInto('sessions').values(session).execute();
  return issueTokens(transaction, session, null);
}

/**
 * Replies get lost, so the token refreshed last and all its successors work. Any other token of the
 * sign-in can only come from a copy, and ends it.
 * @param {Db} db
 * @param {string} refreshToken
 * @param {import('../limits.js').Limits} limits
 */
export async function refreshSession(db, refreshToken, limits) {
  const { userId, sessionId } = await callerWith(db, 'refresh', refreshToken);
  await limits.refreshes.count(userId);
  const tokens = await db.transaction().execute(async (transaction) => {
    await lockUser(transaction, 'id', userId);
    const session = await transaction
      .selectFrom('sessions')
      .selectAll()
      .where('id', '=', sessionId)
      .forUpdate()
      .executeTakeFirst();
    // Read again: a reset or a sign-out may have come before the locks.
    const token = await findToken(transaction, 'refresh', refreshToken);
    if (!session || !token) return null;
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
 * @param {Db} db
 * @param {'access' | 'refresh'} kind
 * @param {string} token
 * @returns {Promise<Caller>}
 */
async function callerWith(db, kind, token) {
  const { userId, sessionId } = (await findToken(db, kind, token)) ?? {};
  if (!userId || !sessionId) throw signInEnded();
  return { userId, sessionId };
}

/**
 * Lets only signed-in calls reach these routes.
 * @param {import('fastify').FastifyInstance} routes
 * @param {Db} db
 */
export function requireSignIn(routes, db) {
  routes.decorateRequest('caller', null).addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
    request.setDecorator('caller', await callerWith(db, 'access', token));
  });
}

/** @type {(request: import('fastify').FastifyRequest) => Caller} */
export const callerOf = (request) => request.getDecorator('caller');
