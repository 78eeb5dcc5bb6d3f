// The page that a mailed link opens, and the post that spends the link.
import formBody from '@fastify/formbody';
import * as v from 'valibot';
import * as credentials from '../../src/domain/credentials.js';
import { findUser, isVerified, lockUser, maySignUp, signUpClosed } from '../auth/accounts.js';
import { wrongCredentials } from '../auth/passwords.js';
import { findToken, spendToken } from '../auth/tokens.js';
import { ApiError, parseRequest } from '../errors.js';
import { addressOf } from '../limits.js';
import { expectsPage, messagePage, passwordPage, REVEAL_SCRIPT, sendPage } from '../pages.js';

/** @import { Db, UserRow } from '../database/tables.js' */

const EXPIRED = {
  title: 'This link no longer works',
  text: 'It has expired or was already used. Sign in, or ask for a new link in the app.',
};

export const LINKS = {
  verify: {
    path: '/auth/verify',
    schema: v.object({ token: v.string(), password: credentials.password }),
    form: {
      title: 'Verify your email',
      text: 'Enter the password that you chose, to show that it was you who created this account.',
      labels: { password: 'Password' },
      button: 'Verify email',
      autocomplete: 'current-password',
    },
    done: { title: 'Email verified', text: 'Go back to the app and sign in.' },
  },
  reset: {
    path: '/auth/password-reset/confirm',
    schema: v.pipe(
      v.object({
        token: v.string(),
        password: credentials.newPassword,
        // The page asks for it; other callers need not.
        confirmation: v.optional(v.pipe(v.string(), v.normalize('NFC'))),
      }),
      v.forward(
        v.check(
          ({ password, confirmation = password }) => confirmation === password,
          'The passwords do not match.',
        ),
        ['confirmation'],
      ),
    ),
    form: {
      title: 'Choose a new password',
      text: 'Use at least 10 characters. Every device will ask you to sign in again.',
      labels: { password: 'New password', confirmation: 'Confirm password' },
      button: 'Change password',
      autocomplete: 'new-password',
    },
    done: { title: 'Password changed', text: 'Go back to the app and sign in.' },
  },
};

/** @typedef {keyof typeof LINKS} LinkKind */

const invalidLink = () => new ApiError(400, 'invalid_token', `${EXPIRED.title}. ${EXPIRED.text}`);

/**
 * A refusal, as the form shows it beside a field.
 * @param {ApiError} error
 */
const toFieldError = ({ status, message }) => ({
  field: message.startsWith('confirmation: ') ? 'confirmation' : 'password',
  text: status === 401 ? 'That is not the password.' : message.replace(/^\w+: /, ''),
});

/** @type {import('../app.js').Routes} */
export async function linkPageRoutes(app, { db, passwords, limits, settings }) {
  /**
   * Each does its slow hashing first, and returns the step that belongs in the transaction.
   * @type {Record<LinkKind, (user: UserRow, password: string, address: string) => Promise<(transaction: Db) => Promise<void>>>}
   */
  const prepare = {
    async verify({ id, email, passwordHash }, password, address) {
      await passwords.check({ email, password, passwordHash, address });
      return async (transaction) => {
        // Another sign-up may have replaced the password during the check.
        if ((await findUser(transaction, 'id', id))?.passwordHash !== passwordHash) throw wrongCredentials();
        await transaction.updateTable('users').set({ unverifiedUntil: null }).where('id', '=', id).execute();
        await transaction
          .deleteFrom('tokens')
          .where('userId', '=', id)
          .where('kind', '=', 'verify')
          .execute();
      };
    },
    async reset({ id }, password) {
      const changes = { passwordHash: await passwords.hash(password), unverifiedUntil: null };
      return async (transaction) => {
        await transaction.updateTable('users').set(changes).where('id', '=', id).execute();
        await transaction.deleteFrom('tokens').where('userId', '=', id).execute();
      };
    },
  };

  /**
   * @param {LinkKind} kind
   * @param {string} token
   */
  async function ownerOf(kind, token) {
    const userId = (await findToken(db, kind, token))?.userId;
    return userId ? findUser(db, 'id', userId) : undefined;
  }

  /**
   * @param {LinkKind} kind
   * @param {import('fastify').FastifyRequest} request
   */
  async function spendLink(kind, request) {
    const { token, password } = parseRequest(LINKS[kind].schema, request.body);
    const user = await ownerOf(kind, token);
    if (!user) throw invalidLink();
    // The list may have changed since the sign-up.
    if (!isVerified(user) && !maySignUp(settings, user.email)) throw signUpClosed();
    const finish = await prepare[kind](user, password, addressOf(request));
    await db.transaction().execute(async (transaction) => {
      await lockUser(transaction, 'id', user.id);
      if (!(await spendToken(transaction, kind, token))) throw invalidLink();
      await finish(transaction);
    });
    return user;
  }

  await app.register(formBody);
  app.get(REVEAL_SCRIPT.path, (_request, reply) => reply.type('text/javascript').send(REVEAL_SCRIPT.source));

  for (const kind of /** @type {LinkKind[]} */ (Object.keys(LINKS))) {
    const { path, form, done } = LINKS[kind];

    /**
     * @param {import('fastify').FastifyReply} reply
     * @param {unknown} fields
     * @param {ApiError} [error]
     */
    const showForm = async (reply, fields, error) => {
      const token = String(/** @type {{ token?: string }} */ (fields).token);
      const user = await ownerOf(kind, token);
      if (!user) return sendPage(reply, 400, messagePage(EXPIRED));
      const request = { action: path, token, account: user.email, error: error && toFieldError(error) };
      return sendPage(reply, error?.status ?? 200, passwordPage(form, request));
    };

    // Mail scanners open links, so a GET spends nothing.
    app.get(path, (request, reply) => showForm(reply, request.query));

    // Checking the password counts a verification, if it is wrong.
    app.post(
      path,
      { onRequest: kind === 'verify' ? limits.anyCall : limits.attempt },
      async (request, reply) => {
        const isForm = expectsPage(request);
        try {
          const { email } = await spendLink(kind, request);
          return isForm ? sendPage(reply, 200, messagePage({ ...done, account: email })) : {};
        } catch (error) {
          if (isForm && error instanceof ApiError && !error.retryAfter)
            return showForm(reply, request.body, error);
          throw error;
        }
      },
    );
  }
}
