import app from '../../../app.json';
import { PrivacyLink } from '../../components/forms/PrivacyLink';
import { ServerLine } from '../../components/forms/ServerLine';
import { ExportButton } from '../../components/shell/ExportButton';
import { Form, Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { useConfirm } from '../../components/ui/Dialog';
import { weekdayName, weekdaysFrom } from '../../components/ui/format';
import { Select } from '../../components/ui/Select';
import { Text } from '../../components/ui/Text';
import { serverName } from '../../domain/addresses';
import { leaveServer } from '../../redux/account/leave';
import { setWeekStart } from '../../redux/edits/preferences';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectWeekStart } from '../../redux/selectors/records';
import { notifications } from '../../services/notifications';
import { DeleteAccount } from './DeleteAccount';
import { Reminders } from './Reminders';
import { Section } from './Section';
import { SignOut } from './SignOut';

const WEEKDAY_OPTIONS = weekdaysFrom(1).map((value) => ({ value, label: weekdayName(value, 'long') }));

/** @param {import('../../navigation/routes').ScreenProps<'Settings'>} props */
export function Settings({ navigation }) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const email = useAppSelector((state) => state.workspace.owner?.email);
  const weekStart = useAppSelector(selectWeekStart);
  const hasSynced = useAppSelector((state) => state.workspace.hasSynced);
  const serverUrl = useAppSelector((state) => state.workspace.serverUrl ?? '');

  async function changeServer() {
    const message = `You will be signed out of ${serverName(serverUrl)}. Your workspace stays on this device, and goes to another server only if you say so.`;
    if (await confirm({ title: 'Change server?', message, action: 'Sign out and change' }))
      dispatch(leaveServer());
  }

  return (
    <Screen title="Settings">
      <Form>
        <Section title="Account">
          <Text selectable>{email}</Text>
          <ServerLine url={serverUrl} onChange={changeServer} />
          <SignOut />
          <PrivacyLink />
        </Section>
        {notifications && <Reminders notifications={notifications} />}
        <Section title="Workspace">
          <Select
            label="Week starts on"
            options={WEEKDAY_OPTIONS}
            value={weekStart}
            onChange={(weekday) => dispatch(setWeekStart(weekday))}
          />
          <ExportButton />
          <Text type="detail">
            One JSON file with {hasSynced ? 'everything on this device' : 'what has reached this device'}. It
            works offline.
          </Text>
          <Button label="Import" kind="secondary" onPress={() => navigation.navigate('Import')} />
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
