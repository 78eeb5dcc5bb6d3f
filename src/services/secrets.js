import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export const secrets = {
  /** @param {string} service */
  async read(service) {
    // An entry that can no longer be decrypted is as good as gone, and signing in again replaces it.
    const entry = await getGenericPassword({ service }).catch(() => null);
    return entry ? entry.password : null;
  },
  /**
   * @param {string} service
   * @param {string} value
   */
  async write(service, value) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword(service, value, { service, accessible }).catch(() => false))) {
      throw new Error('The keychain could not save your sign-in. Try again.');
    }
  },
  /** @param {string} service */
  async remove(service) {
    await resetGenericPassword({ service });
  },
};
