import axios from 'axios';
import { isLoopback } from '../domain/addresses';
import { SERVER_URL_SETTING } from './serverUrl';

const TIMEOUT_MS = 15_000;
const ANDROID_EMULATOR_HOST = '10.0.2.2';

/** Says what went wrong and no more: axios's own errors carry the request, tokens and check-ins included. */
export class RequestError extends Error {
  /**
   * @param {string} code the server's error code, or `offline`, `timeout` or `signed_out`
   * @param {string} message fit to show
   * @param {{ status?: number, retryAfterMs?: number }} [reply]
   */
  constructor(code, message, { status, retryAfterMs } = {}) {
    super(message);
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

export const unreadableReply = () => new RequestError('offline', 'The reply was not from your server.');

/** @param {unknown} error */
export function toRequestError(error) {
  if (!axios.isAxiosError(error)) return error;
  if (!error.response) {
    const code = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT' ? 'timeout' : 'offline';
    return new RequestError(code, 'No connection. Check your network and try again.');
  }
  const { status, data, headers } = error.response;
  const message = data?.message ?? `The server answered with error ${status}. Try again soon.`;
  const retryAfterMs = Number(headers['retry-after']) * 1000 || 0;
  return new RequestError(data?.error ?? 'server_error', message, { status, retryAfterMs });
}

/**
 * Why the app must not talk to this address, if it must not.
 * @param {string} url
 */
export function addressProblem(url) {
  const host = url.match(/^http:\/\/(\[::1\]|[\w.-]+)(:\d+)?(\/|$)/i)?.[1] ?? '';
  const isAllowed =
    /^https:\/\//i.test(url) || isLoopback(host) || (host === ANDROID_EMULATOR_HOST && __DEV__);
  return isAllowed ? null : `${url} is not encrypted. Set ${SERVER_URL_SETTING} to an https address.`;
}

/** @typedef {import('axios').CreateAxiosDefaults & { baseURL: string }} Server */

/** @param {Server} server */
export function createHttp(server) {
  const http = axios.create({ timeout: TIMEOUT_MS, ...server });
  http.interceptors.request.use((config) => {
    const problem = addressProblem(server.baseURL);
    if (problem) throw new RequestError('https_required', problem);
    return config;
  });
  return http;
}
