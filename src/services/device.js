import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { removeExports, shareExport } from './exportFile';
import { secrets } from './secrets';
import { defaultServerUrl } from './serverUrl';
import { CLIENT, openInBrowser } from './systemBrowser';
import { claimWorkspace } from './window';

/** Everything outside the app that the store uses. */
export const device = {
  /** @type {import('./http').Server} Its address holds until a person chooses another. */
  server: { baseURL: defaultServerUrl },
  // Unlike the default export, a named storage writes a batch atomically on every platform.
  storage: createAsyncStorage('workspace'),
  secrets,
  claimWorkspace,
  exports: { share: shareExport, remove: removeExports },
  browser: { client: CLIENT, open: openInBrowser },
};

/** @typedef {typeof device} Device */
