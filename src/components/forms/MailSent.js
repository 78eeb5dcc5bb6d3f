import { useState } from 'react';
import { Form, Screen } from '../shell/Screen';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { ErrorText, Text } from '../ui/Text';
import { useRequest } from '../ui/useRequest';

/** @param {{ text: string, onResend: () => Promise<unknown>, onBack: () => void, onDone: () => void }} props */
export function MailSent({ text, onResend, onBack, onDone }) {
  const { run, isBusy, error } = useRequest();
  const [wasResent, setResent] = useState(false);
  return (
    <Screen onBack={onBack}>
      <Form>
        <Message icon="mail" title="Check your inbox" text={text}>
          <ErrorText>{error?.message}</ErrorText>
          {wasResent && !error && (
            <Text role="status" type="detail">
              Sent again. Look in your spam folder too.
            </Text>
          )}
        </Message>
        <Button label="Go to sign in" onPress={onDone} />
        <Button
          label="Send again"
          kind="secondary"
          isBusy={isBusy}
          onPress={() => run(() => onResend().then(() => setResent(true)))}
        />
      </Form>
    </Screen>
  );
}
