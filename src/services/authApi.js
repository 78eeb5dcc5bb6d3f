import { createHttp, toRequestError, unreadableReply } from './http';

/** @import { Tokens } from '../domain/types' */
/** @typedef {{ email: string, password: string }} Credentials */

/**
 * The calls that need no access token.
 * @param {import('./http').Server} server
 */
export function createAuthApi(server) {
  const http = createHttp(server);
  http.interceptors.response.use(undefined, (error) => Promise.reject(toRequestError(error)));

  /**
   * @param {string} path
   * @param {object} body
   * @returns {Promise<Tokens>}
   */
  async function getTokens(path, body) {
    const { data } = await http.post(path, body);
    if (!data?.refreshToken) throw unreadableReply();
    return data;
  }

  return {
    /** @returns {Promise<{ google: boolean, github: boolean }>} */
    providers: async () => (await http.get('/auth/providers')).data,
    signUp: (/** @type {Credentials} */ credentials) => http.post('/auth/signup', credentials),
    requestReset: (/** @type {string} */ email) => http.post('/auth/password-reset', { email }),
    logIn: (/** @type {Credentials} */ credentials) => getTokens('/auth/login', credentials),
    exchange: (/** @type {{ code: string, codeVerifier: string }} */ body) =>
      getTokens('/auth/oauth/exchange', body),
    refresh: (/** @type {string} */ refreshToken) => getTokens('/auth/refresh', { refreshToken }),
    /** Best effort: a token that the device has dropped also expires by itself. */
    logOut: (/** @type {string} */ refreshToken) =>
      http.post('/auth/logout', { refreshToken }).catch(() => {}),
  };
}
