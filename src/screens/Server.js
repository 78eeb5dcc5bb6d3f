import { useState } from 'react';
import { Form, Screen } from '../components/shell/Screen';
import { Button } from '../components/ui/Button';
import { TextField } from '../components/ui/Field';
import { Text } from '../components/ui/Text';
import { useRequest } from '../components/ui/useRequest';
import { serverName } from '../domain/addresses';
import { chooseServer, selectSignInServer } from '../redux/account/server';
import { useAppDispatch, useAppSelector } from '../redux/hooks';

/** @param {import('../navigation/routes').ScreenProps<'Server'>} props */
export function Server({ navigation }) {
  const dispatch = useAppDispatch();
  const { run, isBusy, error } = useRequest();
  const [typed, setTyped] = useState(serverName(useAppSelector(selectSignInServer)));
  const submit = () =>
    run(async (signal) => {
      await dispatch(chooseServer(typed, signal));
      if (!signal.aborted) navigation.popTo('SignIn');
    });
  return (
    <Screen title="Server">
      <Form>
        <Text color="muted">Your account and workspace are kept there. Whoever runs it can read them.</Text>
        <TextField
          label="Server address"
          placeholder="goals.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          selectTextOnFocus
          value={typed}
          onChange={setTyped}
          onSubmitEditing={submit}
          error={error?.message}
        />
        <Button label="Use this server" isBusy={isBusy} onPress={submit} />
      </Form>
    </Screen>
  );
}
