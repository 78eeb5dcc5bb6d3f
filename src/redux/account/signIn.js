import { readSignIn, removeSignIn, saveSignIn } from '../services/session';
import { serverForgot, signedIn, wiped } from './events';
import { isQueueEmpty } from './sync/queue';
import { changesToResend } from './sync/resend';

/** @import { Tokens, User } from '../domain/types' */
/** @import { Credentials } from '../services/authApi' */
/** @import { Thunk } from './store' */

/**
 * Asks what to do with the data that another account left here. No answer cancels the sign-in.
 * @typedef {(owner: User, canUpload: boolean) => Promise<'discard' | 'upload' | undefined>} AskAboutData
 */

/**
 * @param {Tokens} tokens
 * @param {AskAboutData} askAboutData
 * @returns {Thunk<Promise<void>>}
 */
export const acceptTokens =
  (tokens, askAboutData) =>
  async (dispatch, getState, { device, auth, sync }) => {
    const { user } = tokens;
    const { owner } = getState().workspace;
    // The same email under a new id means that the server was rebuilt.
    const choice =
      owner && owner.id !== user.id ? await askAboutData(owner, owner.email === user.email) : 'keep';
    if (!choice) return void auth.logOut(tokens.refreshToken);

    if (choice === 'discard') await dispatch(wipeDevice());
    await saveSignIn(device.secrets, tokens);
    if (choice === 'upload') {
      dispatch(
        serverForgot({ owner: user, lostAt: 0, changes: changesToResend(getState().workspace, user, 0) }),
      );
    }
    dispatch(signedIn(user));
    sync.start(tokens.accessToken);
  };

/**
 * @param {Credentials} credentials
 * @param {AskAboutData} askAboutData
 * @returns {Thunk<Promise<void>>}
 */
export const signIn =
  (credentials, askAboutData) =>
  async (dispatch, _getState, { auth }) =>
    dispatch(acceptTokens(await auth.logIn(credentials), askAboutData));

/** @type {(credentials: Credentials) => Thunk<Promise<unknown>>} */
export const signUp =
  (credentials) =>
  (_dispatch, _getState, { auth }) =>
    auth.signUp(credentials);

/** @type {(email: string) => Thunk<Promise<unknown>>} */
export const requestReset =
  (email) =>
  (_dispatch, _getState, { auth }) =>
    auth.requestReset(email);

/**
 * Signs out and removes the workspace, the token and any export from this device.
 * @returns {Thunk<Promise<void>>}
 */
export const wipeDevice =
  () =>
  async (dispatch, _getState, { device, auth, sync, save }) => {
    sync.stop();
    dispatch(wiped());
    const forgetToken = async () => {
      const { refreshToken } = await readSignIn(device.secrets);
      if (refreshToken) auth.logOut(refreshToken);
      await removeSignIn(device.secrets);
    };
    // One failing must not stop the others. A failed write is shown and retried by itself.
    await Promise.allSettled([forgetToken(), device.exports.remove(), save()]);
  };

/**
 * Syncs first, and asks if anything would still be lost.
 * @param {(atRisk: { changes: number, notices: number }) => Promise<unknown>} confirmLoss
 * @returns {Thunk<Promise<void>>}
 */
export const signOut =
  (confirmLoss) =>
  async (dispatch, getState, { sync }) => {
    if (!isQueueEmpty(getState().workspace)) await sync.now();
    const { queue, drafts, notices } = getState().workspace.tables;
    const edited = new Set([
      ...queue.flat().map(({ entityId }) => entityId),
      ...drafts.flat().map(({ id }) => id),
    ]);
    const atRisk = {
      changes: edited.size,
      notices: notices.flat().filter((notice) => 'lost' in notice).length,
    };
    if (atRisk.changes + atRisk.notices === 0 || (await confirmLoss(atRisk))) await dispatch(wipeDevice());
  };

/** @returns {Thunk<Promise<void>>} */
export const deleteAccount =
  () =>
  async (dispatch, _getState, { sync }) => {
    const session = sync.session();
    if (!session) return;
    await session.deleteAccount();
    await dispatch(wipeDevice());
  };
