import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Message } from '../../components/ui/Message';
import { ErrorText } from '../../components/ui/Text';
import { useRequest } from '../../components/ui/useRequest';
import { exportWorkspace } from '../../redux/exportWorkspace';
import { useAppDispatch } from '../../redux/hooks';

const BEFORE_SAVING =
  'Nothing has been changed. First save what can still be read, and then fetch the rest from your server.';
const AFTER_SAVING = 'Once that file is somewhere safe, replace the damaged part with your server’s copy.';

/** @param {{ onReplace: () => void }} props */
export function Damaged({ onReplace }) {
  const dispatch = useAppDispatch();
  const { run, isBusy, error } = useRequest();
  const [wasTried, setTried] = useState(false);
  // A full disk may be the cause of both the damage and a failed export, and must not be a dead end.
  const save = () => run(() => dispatch(exportWorkspace()).finally(() => setTried(true)));
  return (
    <Message
      icon="alert"
      title="Part of your workspace is damaged"
      text={wasTried && !error ? AFTER_SAVING : BEFORE_SAVING}
    >
      {wasTried && <Button label="Fetch the server’s copy" onPress={onReplace} />}
      <Button
        label="Save what can be read"
        kind={wasTried ? 'secondary' : 'primary'}
        isBusy={isBusy}
        onPress={save}
      />
      <ErrorText>{error && 'Export failed, try again'}</ErrorText>
    </Message>
  );
}
