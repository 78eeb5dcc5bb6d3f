import axios, { AxiosError } from 'axios';
import { inNoTime } from './clock.js';

export const overHttp = axios.getAdapter('http');

export const dropped = (request, code = 'ERR_NETWORK') =>
  Promise.reject(new AxiosError('Dropped', code, request));

export function answered(request, status, data = {}, headers = {}) {
  const response = { status, data, headers, config: request };
  if (request.validateStatus(status)) return Promise.resolve(response);
  return Promise.reject(new AxiosError('Refused', 'ERR_BAD_RESPONSE', request, null, response));
}

export const loseReply = (request, send) => send().then(() => dropped(request));

/** Real HTTP, with a switch and a way to interfere with one request. */
export function createNetwork() {
  const traps = [];
  const network = {
    isOnline: true,
    requests: [],
    /** `handle(request, send)` takes the next request such as "POST /sync". */
    once: (call, handle) => traps.push({ call, handle }),
    /** Holds the next reply back. Resolves, once the server has answered, with a function that lets it through. */
    holdReply: (call) =>
      new Promise((resolve) => {
        network.once(call, (_request, send) => send().finally(() => new Promise(resolve)));
      }),
    count: (call) => network.requests.filter((request) => request.call === call).length,
    adapter(request) {
      if (!network.isOnline) return dropped(request);
      const call = `${request.method.toUpperCase()} ${request.url}`;
      network.requests.push({
        call,
        baseURL: request.baseURL,
        params: request.params,
        body: request.data && JSON.parse(request.data),
      });
      const send = () => inNoTime(request, overHttp);
      const index = traps.findIndex((trap) => trap.call === call);
      return index < 0 ? send() : traps.splice(index, 1)[0].handle(request, send);
    },
  };
  return network;
}
