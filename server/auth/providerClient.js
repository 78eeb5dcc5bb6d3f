// The authorization code flow with a provider.
import * as openid from 'openid-client';
import { isLoopback } from '../../src/domain/addresses.js';
import { describeFault } from '../errors.js';
import { sha256 } from './tokens.js';

/** @typedef {import('./providers.js').Provider & { callback: string }} Provider */

/** @param {Provider} provider */
function configure({ issuer, urls, clientId, clientSecret, timeoutSeconds, fetch }) {
  const config = new openid.Configuration(
    { issuer, authorization_endpoint: urls.authorize, token_endpoint: urls.token },
    clientId,
    undefined,
    openid.ClientSecretPost(clientSecret),
  );
  config.timeout = timeoutSeconds;
  if (fetch) config[openid.customFetch] = fetch;
  if (Object.values(urls).every((url) => isLoopback(new URL(url).hostname))) {
    openid.allowInsecureRequests(config);
  }
  return config;
}

/**
 * @param {Provider} provider
 * @param {string} state
 * @param {string} verifier
 */
export const authorizationUrl = (provider, state, verifier) =>
  openid.buildAuthorizationUrl(configure(provider), {
    redirect_uri: provider.callback,
    scope: provider.scope,
    state,
    code_challenge: sha256(verifier),
    code_challenge_method: 'S256',
    // Or the provider silently picks whoever is signed in to the browser.
    prompt: 'select_account',
  });

/**
 * Trades the provider's answer for who the person is. An ID token's issuer, audience and expiry are checked.
 * @param {Provider} provider
 * @param {Record<string, string>} answer the callback's query, whose state the caller has checked
 * @param {string} verifier
 */
export async function identify(provider, answer, verifier) {
  const config = configure(provider);
  const callback = new URL(`${provider.callback}?${new URLSearchParams(answer)}`);
  const tokens = await openid.authorizationCodeGrant(config, callback, {
    expectedState: answer.state,
    pkceCodeVerifier: verifier,
    idTokenExpected: provider.scope.includes('openid'),
  });
  return provider.identify({
    claims: tokens.claims(),
    async askApi(route) {
      const url = new URL(provider.urls.api + route);
      const response = await openid.fetchProtectedResource(config, tokens.access_token, url, 'GET');
      if (!response.ok) throw new Error('The API refused.', { cause: response });
      return response.json();
    },
  });
}

/**
 * openid-client wraps the reason in layers of `cause`.
 * @param {any} fault
 * @returns {string | undefined}
 */
function findReason(fault) {
  if (!fault) return undefined;
  if (fault.name === 'TimeoutError') return 'timed_out';
  if (fault.claim) return `wrong_${fault.claim}`;
  // GitHub refuses a code with HTTP 200, which openid-client reports as a malformed `body`.
  return (
    fault.error ?? fault.body?.error ?? (fault.status ? `http_${fault.status}` : findReason(fault.cause))
  );
}

/**
 * Why `identify` failed, for the log. A callback's `error` is whatever the browser sent, so only a plain code passes.
 * @param {unknown} fault
 */
export const describeFailure = (fault) =>
  `${findReason(fault) ?? ''}`.match(/^\w{1,64}$/)?.[0] ?? describeFault(fault);
