import { createAuthApi } from './authApi';
import { createHttp, RequestError, toRequestError, unreadableReply } from './http';

/** @import { Change, ChangeResult, Page, Tokens } from '../domain/types' */
/** @typedef {typeof import('./secrets').secrets} Secrets */
/** @typedef {ReturnType<typeof openSession>} Session */

const SIGN_IN = 'signIn';

/**
 * @param {Secrets} secrets
 * @param {Tokens} tokens
 */
export const saveSignIn = (secrets, { user, refreshToken }) =>
  secrets.write(SIGN_IN, JSON.stringify({ userId: user.id, refreshToken }));

/**
 * @param {Secrets} secrets
 * @returns {Promise<{ userId?: string, refreshToken?: string }>}
 */
export const readSignIn = async (secrets) => JSON.parse((await secrets.read(SIGN_IN)) ?? '{}');

/** @param {Secrets} secrets */
export const removeSignIn = (secrets) => secrets.remove(SIGN_IN);

/**
 * The calls of one signed-in user. Once closed, it sends nothing and drops every reply.
 * @param {object} options
 * @param {import('./http').Server} options.server
 * @param {Secrets} options.secrets
 * @param {string} options.userId
 * @param {string} [options.accessToken]
 * @param {() => void} options.onEnded called when the server no longer accepts the sign-in
 */
export function openSession({ server, secrets, userId, accessToken, onEnded }) {
  const auth = createAuthApi(server);
  const http = createHttp(server);
  let isClosed = false;
  /** @type {Promise<void> | null} */
  let refreshing = null;

  function assertOpen() {
    if (isClosed) throw new RequestError('signed_out', 'You were signed out. Sign in again.');
  }

  async function trySavedToken() {
    const saved = await readSignIn(secrets);
    if (saved.userId !== userId || !saved.refreshToken) return null;
    return auth
      .refresh(saved.refreshToken)
      .catch((error) => (error.status === 401 ? null : Promise.reject(error)));
  }

  async function renew() {
    const tokens = await trySavedToken();
    assertOpen();
    if (!tokens) {
      isClosed = true;
      return onEnded();
    }
    await saveSignIn(secrets, tokens);
    accessToken = tokens.accessToken;
  }

  const refresh = () => (refreshing ??= renew().finally(() => (refreshing = null)));

  http.interceptors.request.use(async (config) => {
    if (!accessToken) await refresh();
    assertOpen();
    config.headers.Authorization = `Bearer ${accessToken}`;
    return config;
  });

  http.interceptors.response.use(undefined, async (error) => {
    const { config, response } = error;
    if (response?.status !== 401 || config.isRetry) throw toRequestError(error);
    // A caller whose 401 came late finds the token already renewed.
    if (config.headers.Authorization === `Bearer ${accessToken}`) await refresh();
    return http.request({ ...config, isRetry: true });
  });

  return {
    assertOpen,
    close: () => void (isClosed = true),
    deleteAccount: () => http.delete('/account'),

    /**
     * @param {{ changes: Change[], mark: string | null }} batch
     * @returns {Promise<{ results: ChangeResult[], mark?: string }>}
     */
    async push({ changes, mark }) {
      const validateStatus = (/** @type {number} */ status) => status === 200 || status === 409;
      const { data } = await http.post('/sync', { changes, mark: mark ?? undefined }, { validateStatus });
      if (!changes.every(({ id }, index) => data?.results?.[index]?.id === id)) throw unreadableReply();
      return data;
    },

    /**
     * @param {{ since: string | null, mark: string | null, limit: number }} params
     * @returns {Promise<Page>}
     */
    async pull(params) {
      const { data } = await http.get('/sync', { params });
      if (!Array.isArray(data?.changes)) throw unreadableReply();
      return data;
    },
  };
}
