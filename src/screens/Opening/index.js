import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/ui/Button';
import { FILL } from '../../components/ui/layout';
import { Message } from '../../components/ui/Message';
import { useColors } from '../../components/ui/theme';

const PROBLEMS = {
  unreadable: {
    title: 'Your workspace could not be opened',
    text: 'Nothing on this device has been changed or removed.',
  },
  newerFormat: {
    title: 'Update the app',
    text: 'This workspace was saved by a newer version. It has been left as it is.',
  },
  otherTab: {
    title: 'Already open in another tab',
    text: 'Your workspace can be used in one tab at a time. Close the other one to continue here.',
  },
};

export const Loading = () => (
  <ActivityIndicator aria-label="Opening your workspace" color={useColors().accent} style={FILL} />
);

/** @param {{ state: 'loading' | keyof typeof PROBLEMS, onRetry: () => void }} props */
export function Opening({ state, onRetry }) {
  if (state === 'loading') return <Loading />;
  return (
    <Message icon="alert" {...PROBLEMS[state]}>
      {state === 'unreadable' && <Button label="Try again" onPress={onRetry} />}
    </Message>
  );
}
