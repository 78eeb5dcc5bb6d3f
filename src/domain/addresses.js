/** Where Google and GitHub sign-in returns to the phone app. The scheme is the app's id. */
export const APP_RETURN_URL = 'org.goalworkspace.app://oauth';

/**
 * Plain HTTP is allowed only where it cannot leave the machine.
 * @param {string} host a name or an address, with no port
 */
export const isLoopback = (host) => /^(localhost|(::ffff:)?127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);
