import { useCallback } from 'react';
import { describeAtRisk } from '../../components/records/atRisk';
import { useAsk } from '../../components/ui/Dialog';
import { serverName } from '../../domain/addresses';
import { useAppStore } from '../../redux/hooks';
import { ONLY_COPY } from './KeptData';

const UPLOAD = /** @type {const} */ ({ label: 'Upload it', value: 'upload' });
const DISCARD = /** @type {const} */ ({ label: 'Remove it and sign in', value: 'discard', kind: 'danger' });

/** @returns {import('../../redux/account/signIn').AskAboutData} */
export function useAskAboutData() {
  const ask = useAsk();
  const store = useAppStore();
  return useCallback(
    ({ serverUrl, canUpload }) => {
      const state = store.getState();
      const { owner, serverUrl: formerUrl } = state.workspace;
      const hasMoved = formerUrl !== serverUrl;
      const held = `This device holds the workspace of ${owner?.email}${hasMoved ? ` from ${serverName(formerUrl ?? '')}` : ''}.`;
      const offer = hasMoved
        ? `Uploading sends all of it to ${serverName(serverUrl)}.`
        : 'The server has a new account for that address.';
      return canUpload
        ? ask({
            title: 'Upload this device’s workspace?',
            message: `${held} ${offer} ${describeAtRisk(state)}`.trim(),
            answers: [UPLOAD, DISCARD],
          })
        : ask({
            title: 'Remove the other account’s data?',
            message: `${held} ${describeAtRisk(state) || ONLY_COPY}`,
            answers: [DISCARD],
          });
    },
    [ask, store],
  );
}
