import { useAppSelector } from '../../redux/hooks';
import { Screen } from '../shell/Screen';
import { Message } from '../ui/Message';

/**
 * The screen for a record that this device does not have.
 * @param {{ noun: string }} props
 */
export function Absent({ noun }) {
  const hasSynced = useAppSelector((state) => state.workspace.hasSynced);
  return (
    <Screen>
      {hasSynced ? (
        <Message
          icon="alert"
          title="Not found"
          text={`This ${noun} was deleted, or never was in your workspace. Go back to see the rest.`}
        />
      ) : (
        <Message icon="sync" title="Fetching your workspace" text={`This ${noun} will open if it arrives.`} />
      )}
    </Screen>
  );
}
