// Sign-up and password reset: a call that mails a link, the link's page, and the post that spends it.
import * as v from 'valibot';
import * as credentials from '../../src/domain/credentials.js';
import { findUser, isVerified, signUp } from '../auth/accounts.js';
import { hashPassword, wrongCredentials } from '../auth/passwords.js';
import { findToken, issueToken, spendToken } from '../auth/tokens.js';
import { ApiError, describeFault, parseRequest } from '../errors.js';
import { messagePage, passwordPage } from '../pages.js';

/** @import { Db, UserRow } from '../database/tables.js' */

const FORM_TYPE = 'application/x-www-form-urlencoded';
const EXPIRED = {
  title: 'This link no longer works',
  text: 'It has expired or was already used. Sign in, or ask for a new link in the app.',
};

const LINKS = {
  verify: {
    path: '/auth/verify',
    schema: v.object({ token: v.string(), password: credentials.password }),
    form: {
      title: 'Verify your email',
      text: 'Enter the password that you chose, to show that it was you who created this account.',
      label: 'Password',
      button: 'Verify email',
      autocomplete: 'current-password',
    },
    done: { title: 'Email verified', text: 'Go back to the app and sign in.' },
  },
  reset: {
    path: '/auth/password-reset/confirm',
    schema: v.object({ token: v.string(), password: credentials.newPassword }),
    form: {
      title: 'Choose a new password',
      text: 'Use at least 10 characters. Every device will ask you to sign in again.',
      label: 'New password',
      button: 'Change password',
      autocomplete: 'new-password',
    },
    done: { title: 'Password changed', text: 'Go back to the app and sign in.' },
  },
};

/** @typedef {keyof typeof LINKS} LinkKind */

const invalidLink = () => new ApiError(400, 'invalid_token', `${EXPIRED.title}. ${EXPIRED.text}`);

/** @type {import('../app.js').Routes} */
export async function mailedLinkRoutes(app, { db, log, mailer, passwords, publicUrl, limitByAddress }) {
  const limited = { onRequest: limitByAddress };

  /**
   * @param {LinkKind} kind
   * @param {UserRow} user
   */
  async function mailLink(kind, user) {
    const accountEndsAt = user.unverifiedUntil ?? Infinity;
    // It only waits for the next clean-up.
    if (accountEndsAt <= Date.now()) return;
    const token = await issueToken(db, kind, { userId: user.id }, accountEndsAt);
    mailer.send(kind, user.email, `${publicUrl()}${LINKS[kind].path}?token=${token}`);
  }

  /** @param {UserRow} user */
  async function mailVerification(user) {
    if (isVerified(user)) mailer.send('alreadyRegistered', user.email, publicUrl());
    else await mailLink('verify', user);
  }

  /**
   * A route that mails an address, if it has an account.
   * @param {string} path
   * @param {(user: UserRow) => Promise<void>} mail
   */
  const mailOnRequest = (path, mail) =>
    app.post(path, limited, async (request, reply) => {
      const { email } = parseRequest(credentials.resetRequestSchema, request.body);
      const user = await findUser(db, 'email', email);
      // Answered first: the time that storing a link takes would tell who has an account.
      reply.status(202).send({});
      if (user) await mail(user).catch((fault) => log(`Mail was not sent: ${describeFault(fault)}`));
      return reply;
    });

  app.post('/auth/signup', limited, async (request, reply) => {
    const { email, password } = parseRequest(credentials.signUpSchema, request.body);
    const passwordHash = await hashPassword(password);
    const user = await db.transaction().execute((transaction) => signUp(transaction, email, passwordHash));
    await mailVerification(user);
    return reply.status(202).send({});
  });
  mailOnRequest('/auth/verification', mailVerification);
  mailOnRequest('/auth/password-reset', (user) => mailLink('reset', user));

  /**
   * Each does its slow hashing first, and returns the step that belongs in the transaction.
   * @type {Record<LinkKind, (user: UserRow, password: string) => Promise<(transaction: Db) => Promise<void>>>}
   */
  const prepare = {
    async verify({ id, email, passwordHash }, password) {
      await passwords.check(email, password, passwordHash);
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
    async reset({ id, email }, password) {
      const changes = { passwordHash: await hashPassword(password), unverifiedUntil: null };
      return async (transaction) => {
        await transaction.updateTable('users').set(changes).where('id', '=', id).execute();
        await transaction.deleteFrom('tokens').where('userId', '=', id).execute();
        passwords.forgetGuesses(email);
      };
    },
  };

  /**
   * @param {LinkKind} kind
   * @param {unknown} body
   */
  async function spendLink(kind, body) {
    const { token, password } = parseRequest(LINKS[kind].schema, body);
    const userId = (await findToken(db, kind, token))?.userId;
    const user = userId && (await findUser(db, 'id', userId));
    if (!user) throw invalidLink();
    const finish = await prepare[kind](user, password);
    await db.transaction().execute(async (transaction) => {
      if (!(await spendToken(transaction, kind, token))) throw invalidLink();
      await finish(transaction);
    });
  }

  app.addContentTypeParser(FORM_TYPE, { parseAs: 'string' }, (_request, text, done) =>
    done(null, Object.fromEntries(new URLSearchParams(String(text)))),
  );

  for (const kind of /** @type {LinkKind[]} */ (Object.keys(LINKS))) {
    const { path, form, done } = LINKS[kind];

    /**
     * @param {import('fastify').FastifyReply} reply
     * @param {unknown} fields
     * @param {ApiError} [error]
     */
    const showForm = async (reply, fields, error) => {
      const token = String(/** @type {{ token?: string }} */ (fields).token);
      reply.type('text/html; charset=utf-8');
      if (!(await findToken(db, kind, token))) return reply.status(400).send(messagePage(EXPIRED));
      const message =
        error?.status === 401 ? 'That is not the password.' : error?.message.replace(/^\w+: /, '');
      return reply
        .status(error?.status ?? 200)
        .send(passwordPage(form, { action: path, token, error: message }));
    };

    // Mail scanners open links, so a GET spends nothing.
    app.get(path, (request, reply) => showForm(reply, request.query));

    app.post(path, limited, async (request, reply) => {
      const isForm = request.headers['content-type']?.startsWith(FORM_TYPE);
      try {
        await spendLink(kind, request.body);
      } catch (error) {
        if (isForm && error instanceof ApiError) return showForm(reply, request.body, error);
        throw error;
      }
      return isForm ? reply.type('text/html; charset=utf-8').send(messagePage(done)) : {};
    });
  }
}
