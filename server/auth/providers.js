// What differs between Google and GitHub.
import * as v from 'valibot';
import { email } from '../../src/domain/credentials.js';

/** @typedef {{ subject: string, vouchedEmail: string | null }} Identity */
/**
 * @typedef {object} ProviderKind
 * @property {string} issuer What it sends as `iss`, to the callback and in an ID token.
 * @property {{ authorize: string, token: string, api?: string }} urls
 * @property {string} scope
 * @property {import('openid-client').CustomFetch} [fetch]
 * @property {(grant: { claims: unknown, askApi: (route: string) => Promise<unknown> }) => Promise<Identity>} identify
 */
/** @typedef {ProviderKind & { clientId: string, clientSecret: string, timeoutSeconds: number }} Provider */

const GOOGLE_ISSUER = 'https://accounts.google.com';

const googleClaims = v.object({
  sub: v.string(),
  email: v.optional(email),
  email_verified: v.optional(v.boolean()),
  hd: v.optional(v.string()),
});
const githubUser = v.object({ id: v.number() });
const githubEmails = v.array(v.object({ email: v.string(), primary: v.boolean(), verified: v.boolean() }));

/**
 * Google may leave the scheme out of an ID token's issuer, and openid-client accepts one spelling only.
 * Adding it spoils the signature, which is not checked: the token comes straight from Google over TLS.
 * @type {import('openid-client').CustomFetch}
 */
async function fetchWithFullIssuer(url, options) {
  const response = await fetch(url, /** @type {RequestInit} */ (options));
  if (!response.ok) return response;
  const tokens = await response.json();
  if (tokens.id_token) {
    const [header, payload, signature] = tokens.id_token.split('.');
    const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
    if (claims.iss === 'accounts.google.com') claims.iss = GOOGLE_ISSUER;
    tokens.id_token = [header, Buffer.from(JSON.stringify(claims)).toString('base64url'), signature].join(
      '.',
    );
  }
  return Response.json(tokens);
}

/** @type {Record<string, ProviderKind>} */
export const PROVIDERS = {
  google: {
    issuer: GOOGLE_ISSUER,
    urls: {
      authorize: 'https://accounts.google.com/o/oauth2/v2/auth',
      token: 'https://oauth2.googleapis.com/token',
    },
    scope: 'openid email',
    fetch: fetchWithFullIssuer,
    async identify(grant) {
      const claims = v.parse(googleClaims, grant.claims);
      // Google answers only for mailboxes that it hosts; any other may have changed hands since.
      const isVouched = claims.email_verified && (claims.hd || claims.email?.endsWith('@gmail.com'));
      return { subject: claims.sub, vouchedEmail: (isVouched && claims.email) || null };
    },
  },

  github: {
    issuer: 'https://github.com/login/oauth',
    urls: {
      authorize: 'https://github.com/login/oauth/authorize',
      token: 'https://github.com/login/oauth/access_token',
      api: 'https://api.github.com',
    },
    scope: 'user:email',
    async identify({ askApi }) {
      // `/user` hides a private address.
      const [user, emails] = await Promise.all([askApi('/user'), askApi('/user/emails?per_page=100')]);
      const vouched = v.parse(githubEmails, emails).find(({ primary, verified }) => primary && verified);
      return {
        subject: String(v.parse(githubUser, user).id),
        vouchedEmail: vouched ? v.parse(email, vouched.email) : null,
      };
    },
  },
};
