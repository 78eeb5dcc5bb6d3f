import { useState } from 'react';
import { DeletionOutcome } from '../../components/shell/DeletionOutcome';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { TextField } from '../../components/ui/Field';
import { Text } from '../../components/ui/Text';
import { useRequest } from '../../components/ui/useRequest';
import { deleteAccount } from '../../redux/account/leave';
import { useAppDispatch } from '../../redux/hooks';
import { Section } from './Section';

// A request that has left cannot be called back, so this offers no Cancel.
const WAITING = {
  title: 'Deleting your account…',
  message: 'Waiting for your server.',
  answers: [],
  cancel: null,
};

export function DeleteAccount() {
  const dispatch = useAppDispatch();
  const { run, isBusy, error } = useRequest();
  const [typed, setTyped] = useState('');
  const [wasTried, setTried] = useState(false);
  const isConfirmed = typed.trim() === 'DELETE';

  function submit() {
    setTried(true);
    if (isConfirmed) run(() => dispatch(deleteAccount()));
  }

  return (
    <Section title="Delete account">
      <Text type="detail">
        This erases your account and everything in it, on the server and on this device, for good. A Google or
        GitHub sign-in stays closed to it for 30 days.
      </Text>
      <TextField
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
        error={wasTried && !isConfirmed ? 'Type DELETE in capital letters.' : null}
      />
      <DeletionOutcome cause={error?.message} />
      <Button label="Delete account" kind="danger" onPress={submit} />
      {isBusy && <Dialog {...WAITING} onAnswer={() => {}} />}
    </Section>
  );
}
