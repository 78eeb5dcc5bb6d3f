/**
 * Where a browser has `navigator.connection`, netinfo listens to that alone and misses reconnects.
 * @type {typeof import('./connectivity').watchConnectivity}
 */
export function watchConnectivity(listener) {
  const stop = new AbortController();
  for (const event of ['online', 'offline']) {
    addEventListener(event, () => listener(navigator.onLine), { signal: stop.signal });
  }
  return () => stop.abort();
}
