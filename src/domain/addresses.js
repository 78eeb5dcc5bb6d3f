/** Where Google and GitHub sign-in returns to the phone app. The scheme is the app's id. */
export const APP_RETURN_URL = 'org.goalworkspace.app://oauth';

/**
 * Plain HTTP is allowed only where it cannot leave the machine.
 * @param {string} host a name or an address, with no port
 */
export const isLoopback = (host) => /^(localhost|(::ffff:)?127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);

const SERVER_ADDRESS =
  /^(?:(https?):\/\/)?(\[[\da-f:]+\]|[\p{L}\p{M}\d_-]+(?:\.[\p{L}\p{M}\d_-]+)*)\.?(:\d{1,5})?(?:[/?#]|$)/u;

/**
 * The server in an address as people type or paste it, or null. A server has no path, so any is dropped.
 * @param {string} text
 */
export function serverIn(text) {
  const [, scheme, host, port = ''] =
    text.normalize('NFKC').replace(/\s/g, '').toLowerCase().match(SERVER_ADDRESS) ?? [];
  if (!host || /^https?$/.test(host)) return null;
  const url = `${scheme ?? (isLoopback(host) ? 'http' : 'https')}://${host}${port}`;
  return url.replace(/^(https:.*):443$/, '$1');
}

/** @param {string} url of a server */
export const serverName = (url) => url.replace(/^https:\/\//, '');
