import app from '../../../app.json';
import { ExportButton } from '../../components/shell/ExportButton';
import { Form, Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { useConfirm } from '../../components/ui/Dialog';
import { counted, weekdayName, weekdaysFrom } from '../../components/ui/format';
import { Select } from '../../components/ui/Select';
import { Text } from '../../components/ui/Text';
import { useRequest } from '../../components/ui/useRequest';
import { signOut } from '../../redux/account';
import { setWeekStart } from '../../redux/edits/preferences';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectWeekStart } from '../../redux/selectors/records';
import { DeleteAccount } from './DeleteAccount';
import { Section } from './Section';

const WEEKDAY_OPTIONS = weekdaysFrom(1).map((value) => ({ value, label: weekdayName(value, 'long') }));

export function Settings() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const email = useAppSelector((state) => state.workspace.owner?.email);
  const weekStart = useAppSelector(selectWeekStart);
  const hasSynced = useAppSelector((state) => state.workspace.hasSynced);
  const signingOut = useRequest();

  /** @param {{ changes: number, notices: number }} atRisk */
  const confirmLoss = ({ changes, notices }) => {
    const losses = [
      changes > 0 && counted(changes, 'unsynced change'),
      notices > 0 && counted(notices, 'notice'),
    ];
    return confirm({
      title: 'Sign out and lose changes?',
      message: `Only this device has ${losses.filter(Boolean).join(' and ')}. Export first to keep a copy.`,
      action: 'Sign out anyway',
    });
  };

  return (
    <Screen title="Settings">
      <Form>
        <Section title="Account">
          <Text selectable>{email}</Text>
          <Button
            label="Sign out"
            kind="secondary"
            isBusy={signingOut.isBusy}
            onPress={() => signingOut.run(() => dispatch(signOut(confirmLoss)))}
          />
        </Section>
        <Section title="Workspace">
          <Select
            label="Week starts on"
            options={WEEKDAY_OPTIONS}
            value={weekStart}
            onChange={(weekday) => dispatch(setWeekStart(weekday))}
          />
          <ExportButton />
          <Text type="detail">
            One JSON file with {hasSynced ? 'everything in it' : 'what has reached this device'}. It works
            offline.
          </Text>
        </Section>
        <Section title="Open source">
          <Text type="detail">
            {app.displayName} is free software under the MIT licence, and comes with no warranty. You may
            read, change and share its source code, which is distributed with the licence and the server.
          </Text>
        </Section>
        <DeleteAccount />
      </Form>
    </Screen>
  );
}
