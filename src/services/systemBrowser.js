import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking } from 'react-native';
import { APP_RETURN_URL } from '../domain/addresses';

/** Tells the server where to send the person back to. */
export const CLIENT = 'app';

/** @type {string | undefined} The link that started the app is reported for as long as the app runs. */
let launchLink;

/** Shows the system's browser over the app: App Review refuses a sign-in that leaves for Safari. */
export const openInBrowser = openBrowser;

/**
 * Reports the query of each link that returns from a provider, also of one that started the app.
 * @param {(query: string) => void} listener
 * @returns {() => void} stops listening
 */
export function watchReturns(listener) {
  /** @param {string | null | undefined} url */
  function report(url) {
    if (!url?.startsWith(APP_RETURN_URL)) return;
    closeBrowser();
    listener(url.split(/[?#]/)[1] ?? '');
  }
  Linking.getInitialURL().then((url) => {
    if (url && url !== launchLink) report((launchLink = url));
  });
  const subscription = Linking.addEventListener('url', ({ url }) => report(url));
  return () => subscription.remove();
}
