import { Linking } from 'react-native';
import { APP_RETURN_URL } from '../domain/addresses';

/** Tells the server where to send the person back to. */
export const CLIENT = 'app';

/** @param {string} url */
export const openInBrowser = (url) => Linking.openURL(url);

/**
 * Reports the query of each link that returns from a provider, also of one that started the app.
 * @param {(query: string) => void} listener
 * @returns {() => void} stops listening
 */
export function watchReturns(listener) {
  /** @param {string | null | undefined} url */
  const report = (url) => url?.startsWith(APP_RETURN_URL) && listener(url.split(/[?#]/)[1] ?? '');
  Linking.getInitialURL().then(report);
  const subscription = Linking.addEventListener('url', ({ url }) => report(url));
  return () => subscription.remove();
}
