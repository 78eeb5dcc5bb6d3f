import { decodeIdToken } from 'arctic';
import * as v from 'valibot';
import { email } from '../../src/domain/credentials.js';

/** @typedef {{ subject: string, vouchedEmail: string | null }} Identity */
/**
 * @typedef {object} ProviderKind
 * @property {{ authorize: string, token: string, api?: string }} urls
 * @property {string[]} scopes
 * @property {(tokens: import('arctic').OAuth2Tokens, provider: Provider) => Promise<Identity>} identify
 */
/** @typedef {ProviderKind & { clientId: string, clientSecret: string }} Provider */

const githubUser = v.object({ id: v.number() });
const githubEmails = v.array(v.object({ email: v.string(), primary: v.boolean(), verified: v.boolean() }));

/** @type {Record<string, ProviderKind>} */
export const PROVIDERS = {
  google: {
    urls: {
      authorize: 'https://accounts.google.com/o/oauth2/v2/auth',
      token: 'https://oauth2.googleapis.com/token',
    },
    scopes: ['openid', 'email'],
    async identify(tokens, { clientId }) {
      // The token came straight from Google over TLS, which stands in for checking its signature.
      const claims = v.parse(
        v.object({
          aud: v.literal(clientId),
          sub: v.string(),
          email: v.optional(email),
          email_verified: v.optional(v.boolean()),
          hd: v.optional(v.string()),
        }),
        decodeIdToken(tokens.idToken()),
      );
      // Google answers only for mailboxes that it hosts; any other may have changed hands since.
      const isVouched = claims.email_verified && (claims.hd || claims.email?.endsWith('@gmail.com'));
      return { subject: claims.sub, vouchedEmail: (isVouched && claims.email) || null };
    },
  },

  github: {
    urls: {
      authorize: 'https://github.com/login/oauth/authorize',
      token: 'https://github.com/login/oauth/access_token',
      api: 'https://api.github.com',
    },
    scopes: ['user:email'],
    async identify(tokens, { urls }) {
      const headers = {
        authorization: `Bearer ${tokens.accessToken()}`,
        accept: 'application/vnd.github+json',
      };
      const get = async (/** @type {string} */ route) =>
        (await fetch(urls.api + route, { headers, signal: AbortSignal.timeout(15_000) })).json();
      // `/user` hides a private address.
      const [user, emails] = await Promise.all([get('/user'), get('/user/emails?per_page=100')]);
      const vouched = v.parse(githubEmails, emails).find(({ primary, verified }) => primary && verified);
      return {
        subject: String(v.parse(githubUser, user).id),
        vouchedEmail: vouched ? v.parse(email, vouched.email) : null,
      };
    },
  },
};
