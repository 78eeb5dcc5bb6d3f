// Two legs, each with its own state and PKCE pair: app to this server, and this server to the provider.
import { randomPKCECodeVerifier } from 'openid-client';
import * as v from 'valibot';
import { APP_RETURN_URL } from '../../src/domain/addresses.js';
import { accountFor } from '../auth/accounts.js';
import { authorizationUrl, describeFailure, identify } from '../auth/providerClient.js';
import { startSession } from '../auth/sessions.js';
import { issueToken, sha256, spendToken } from '../auth/tokens.js';
import { ApiError, parseRequest } from '../errors.js';
import { messagePage, sendPage } from '../pages.js';

const startSchema = v.object({
  state: v.pipe(v.string(), v.nonEmpty(), v.maxLength(512)),
  code_challenge: v.pipe(v.string(), v.regex(/^[\w-]{43}$/, 'Expected an S256 challenge.')),
  client: v.picklist(['app', 'web'], 'Expected app or web.'),
});
const callbackSchema = v.objectWithRest({ state: v.optional(v.string(), '') }, v.string());
const exchangeSchema = v.object({ code: v.string(), codeVerifier: v.string() });

/** @typedef {v.InferOutput<typeof startSchema> & { provider: string, verifier: string }} Attempt */

const EXPIRED = { title: 'This sign-in has expired', text: 'Go back to the app and try again.' };

/** @type {import('../app.js').Routes} */
export async function oauthRoutes(app, { db, log, settings, publicUrl, limits }) {
  const { providers, privacyUrl } = settings;

  /** @param {import('fastify').FastifyRequest} request */
  function providerOf(request) {
    const { name } = /** @type {{ name: string }} */ (request.params);
    const provider = providers.get(name);
    if (!provider) throw new ApiError(404, 'not_found', 'This server does not offer that provider.');
    return { ...provider, name, callback: new URL(`/auth/oauth/${name}/callback`, publicUrl()).href };
  }

  /**
   * @param {ReturnType<typeof providerOf>} provider
   * @param {Attempt} attempt
   * @param {Record<string, string>} answer the callback's query
   * @returns {Promise<{ code: string } | { error: string }>}
   */
  async function finishAttempt(provider, attempt, answer) {
    if (answer.error === 'access_denied') return { error: answer.error };
    try {
      const identity = await identify(provider, answer, attempt.verifier);
      return await db.transaction().execute(async (transaction) => {
        const account = await accountFor(transaction, provider.name, identity, settings);
        if ('error' in account) return account;
        return {
          code: await issueToken(transaction, 'oauthCode', { ...account, detail: attempt.code_challenge }),
        };
      });
    } catch (fault) {
      log(`Sign-in with ${provider.name} failed: ${describeFailure(fault)}`);
      return { error: 'provider_failed' };
    }
  }

  app.get('/auth/providers', async () => ({
    google: providers.has('google'),
    github: providers.has('github'),
    privacyUrl,
  }));

  app.get('/auth/oauth/:name', { onRequest: limits.anyCall }, async (request, reply) => {
    const provider = providerOf(request);
    const verifier = randomPKCECodeVerifier();
    /** @type {Attempt} */
    const attempt = { ...parseRequest(startSchema, request.query), provider: provider.name, verifier };
    const state = await issueToken(db, 'oauthState', { detail: JSON.stringify(attempt) });
    return reply.redirect(authorizationUrl(provider, state, verifier).href);
  });

  app.get('/auth/oauth/:name/callback', async (request, reply) => {
    const provider = providerOf(request);
    const answer = parseRequest(callbackSchema, request.query);
    /** @type {Attempt | null} */
    const attempt = JSON.parse((await spendToken(db, 'oauthState', answer.state))?.detail ?? 'null');
    if (attempt?.provider !== provider.name) return sendPage(reply, 400, messagePage(EXPIRED));
    const query = new URLSearchParams({
      ...(await finishAttempt(provider, attempt, answer)),
      state: attempt.state,
    });
    return reply.redirect(`${attempt.client === 'app' ? APP_RETURN_URL : `${publicUrl()}/`}?${query}`);
  });

  app.post('/auth/oauth/exchange', { onRequest: limits.anyCall }, async (request) => {
    const { code, codeVerifier } = parseRequest(exchangeSchema, request.body);
    const { userId, detail: challenge } = (await spendToken(db, 'oauthCode', code)) ?? {};
    if (!userId || challenge !== sha256(codeVerifier)) {
      throw new ApiError(400, 'invalid_token', `${EXPIRED.title}. Try again.`);
    }
    return db.transaction().execute((transaction) => startSession(transaction, userId));
  });
}
