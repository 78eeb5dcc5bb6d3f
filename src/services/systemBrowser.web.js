export const CLIENT = 'web';

// Taken before navigation starts, and dropped from the address so that the code stays out of history.
const returnQuery = new URLSearchParams(location.search).has('state') ? location.search.slice(1) : null;
if (returnQuery) history.replaceState(null, '', '/');

/** @param {string} url */
export const openInBrowser = async (url) => location.assign(url);

/** @type {typeof import('./systemBrowser').watchReturns} */
export function watchReturns(listener) {
  if (returnQuery) listener(returnQuery);
  return () => {};
}
