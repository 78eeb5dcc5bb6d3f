import { useCallback } from 'react';
import { useAsk } from '../../components/ui/Dialog';

const DISCARD = /** @type {const} */ ({ label: 'Remove it and sign in', value: 'discard', kind: 'danger' });

/** @returns {import('../../redux/account').AskAboutData} */
export function useAskAboutData() {
  const ask = useAsk();
  return useCallback(
    (owner, canUpload) =>
      canUpload
        ? ask({
            title: 'Upload this device’s workspace?',
            message: `The server has a new account for ${owner.email}. This device still holds the earlier one’s workspace.`,
            answers: [{ label: 'Upload it', value: 'upload' }, DISCARD],
          })
        : ask({
            title: 'Remove the other account’s data?',
            message: `This device holds the workspace of ${owner.email}. Anything that it has not synced will be lost.`,
            answers: [DISCARD],
          }),
    [ask],
  );
}
