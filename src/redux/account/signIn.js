import { queueRevocation, saveSignIn } from '../../services/savedSignIn';
import { serverForgot, signedIn } from '../events';
import { changesToResend } from '../sync/resend';
import { forgetSignIn, settleAccount, wipeDevice } from './leave';
import { selectSignInServer } from './server';

/** @import { Tokens } from '../../domain/types' */
/** @import { Credentials } from '../../services/authApi' */
/** @import { Thunk } from '../store' */

/**
 * Asks what to do with the data that another account or server left here. No answer cancels the sign-in.
 * @typedef {(arrival: { serverUrl: string, canUpload: boolean }) => Promise<'discard' | 'upload' | undefined>} AskAboutData
 */

/**
 * @param {string} serverUrl
 * @param {Tokens} tokens
 * @param {AskAboutData} askAboutData
 * @returns {Thunk<Promise<void>>}
 */
export const acceptTokens =
  (serverUrl, tokens, askAboutData) =>
  async (dispatch, getState, { device, sync }) => {
    const { user } = tokens;
    const { owner, serverUrl: formerUrl } = getState().workspace;
    const isStranger = owner && (owner.id !== user.id || formerUrl !== serverUrl);
    // The same email means that the server was rebuilt, or that the person has moved to another.
    const choice = isStranger
      ? await askAboutData({ serverUrl, canUpload: owner.email === user.email })
      : 'keep';
    if (!choice) {
      await queueRevocation(device.secrets, serverUrl, tokens.refreshToken);
      return void dispatch(settleAccount());
    }

    // Removing the old entry also clears an encryption key that has stopped working.
    await dispatch(choice === 'discard' ? wipeDevice() : forgetSignIn());
    await saveSignIn(device.secrets, serverUrl, tokens);
    if (choice === 'upload' && owner?.id !== user.id) {
      const changes = changesToResend(getState().workspace, user, 0);
      dispatch(serverForgot({ owner: user, lostAt: 0, changes }));
    }
    dispatch(signedIn({ owner: user, serverUrl }));
    sync.start(tokens.accessToken);
  };

/**
 * @param {Credentials} credentials
 * @param {AskAboutData} askAboutData
 * @returns {Thunk<Promise<void>>}
 */
export const signIn =
  (credentials, askAboutData) =>
  async (dispatch, getState, { authAt }) => {
    const serverUrl = selectSignInServer(getState());
    return dispatch(acceptTokens(serverUrl, await authAt(serverUrl).logIn(credentials), askAboutData));
  };

/** @type {(call: (auth: ReturnType<import('../../services/authApi').AuthAt>) => Promise<unknown>) => Thunk<Promise<unknown>>} */
const askServer =
  (call) =>
  (_dispatch, getState, { authAt }) =>
    call(authAt(selectSignInServer(getState())));

/** @param {Credentials} credentials */
export const signUp = (credentials) => askServer((auth) => auth.signUp(credentials));

/** @param {string} email */
export const requestVerification = (email) => askServer((auth) => auth.requestVerification(email));

/** @param {string} email */
export const requestReset = (email) => askServer((auth) => auth.requestReset(email));
