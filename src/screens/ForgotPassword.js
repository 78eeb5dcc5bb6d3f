import { useState } from 'react';
import { EmailField } from '../components/AccountFields';
import { Button } from '../components/Button';
import { CheckInbox } from '../components/CheckInbox';
import { Form, Screen } from '../components/Screen';
import { ErrorText, Text } from '../components/Text';
import { useRequest } from '../components/useRequest';
import { resetRequestSchema } from '../domain/credentials';
import { fieldErrors } from '../domain/schemas';
import { requestReset } from '../redux/account';
import { useAppDispatch } from '../redux/hooks';

/** @param {import('../navigation/routes').ScreenProps<'ForgotPassword'>} props */
export function ForgotPassword({ navigation }) {
  const dispatch = useAppDispatch();
  const { run, isBusy, error } = useRequest();
  const [email, setEmail] = useState('');
  const [stage, setStage] = useState(/** @type {'typing' | 'submitted' | 'sent'} */ ('typing'));

  const problem = fieldErrors(resetRequestSchema, { email })?.email;
  const send = () => dispatch(requestReset(email));
  const toSignIn = () => navigation.popTo('SignIn');
  function submit() {
    setStage('submitted');
    if (!problem) run(() => send().then(() => setStage('sent')));
  }

  if (stage === 'sent') {
    const text = `If ${email.trim()} has an account, a link to choose a new password is on its way.`;
    return <CheckInbox text={text} onResend={send} onBack={() => setStage('submitted')} onDone={toSignIn} />;
  }
  return (
    <Screen title="Forgot password" onBack={toSignIn}>
      <Form>
        <Text color="muted">We will send you a link to choose a new one.</Text>
        <EmailField
          autoFocus
          value={email}
          onChange={setEmail}
          error={stage === 'typing' ? null : problem}
          onSubmitEditing={submit}
        />
        <ErrorText>{error?.message}</ErrorText>
        <Button label="Send link" isBusy={isBusy} onPress={submit} />
      </Form>
    </Screen>
  );
}
