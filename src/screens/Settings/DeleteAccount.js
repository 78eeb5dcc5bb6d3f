import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { TextField } from '../../components/ui/Field';
import { ErrorText, Text } from '../../components/ui/Text';
import { useRequest } from '../../components/ui/useRequest';
import { deleteAccount } from '../../redux/account';
import { useAppDispatch } from '../../redux/hooks';
import { Section } from './Section';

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
        This erases your account and everything in it, on the server and on this device, for good.
      </Text>
      <TextField
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
        error={wasTried && !isConfirmed ? 'Type DELETE in capital letters.' : null}
      />
      <ErrorText>{error?.message}</ErrorText>
      <Button label="Delete account" kind="danger" isBusy={isBusy} onPress={submit} />
    </Section>
  );
}
