import { useState } from 'react';
import { Button } from './Button';
import { Message } from './EmptyState';
import { Form, Screen } from './Screen';
import { ErrorText, Text } from './Text';
import { useRequest } from './useRequest';

/** @param {{ text: string, onResend: () => Promise<unknown>, onBack: () => void, onDone: () => void }} props */
export function CheckInbox({ text, onResend, onBack, onDone }) {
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
