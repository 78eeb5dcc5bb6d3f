// Everything that needs a phone. Each stand-in keeps its state in `phone`, for tests to read and set.
import { phone as mockPhone } from './phone';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => (props) => {
  if (mockPhone.datePickerFault) throw mockPhone.datePickerFault;
  return require('react').createElement('DateTimePicker', props);
});

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => new Proxy({}, { get: (_target, method) => mockPhone.disk.storage[method] }),
}));

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async ({ service }) =>
    mockPhone.keychain.has(service) && { password: mockPhone.keychain.get(service) },
  setGenericPassword: async (_name, password, { service }) => mockPhone.keychain.set(service, password),
  resetGenericPassword: async ({ service }) => mockPhone.keychain.delete(service),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => {},
  addEventListener: (listener) => mockPhone.listen('network', listener).remove,
}));

jest.mock('react-native-fs', () => {
  const under = (folder) => [...mockPhone.files.keys()].filter((path) => path.startsWith(folder));
  return {
    CachesDirectoryPath: '/caches',
    exists: async (folder) => under(folder).length > 0,
    mkdir: async () => {},
    unlink: async (folder) => under(folder).forEach((path) => mockPhone.files.delete(path)),
    appendFile: async (path, text) => mockPhone.files.set(path, (mockPhone.files.get(path) ?? '') + text),
  };
});

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: (text) => (mockPhone.clipboard = text) }));

jest.mock('react-native-share', () => ({ open: (options) => mockPhone.share(options) }));

// Deprecations inside the navigation and drag libraries, which would bury any warning of our own.
const LIBRARY_WARNINGS =
  /InteractionManager has been deprecated|outdated JSX transform|Dependencies should only be used/;
const { warn } = console;
console.warn = (message, ...rest) => LIBRARY_WARNINGS.test(message) || warn(message, ...rest);

// The phone is set to US English, whatever this computer is set to.
const { DateTimeFormat, NumberFormat } = Intl;
jest
  .spyOn(Intl, 'DateTimeFormat')
  .mockImplementation((locale = 'en-US', options) => new DateTimeFormat(locale, options));
jest.spyOn(Number.prototype, 'toLocaleString').mockImplementation(function (locale = 'en-US') {
  return new NumberFormat(locale).format(this);
});
