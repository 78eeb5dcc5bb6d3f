import isEqual from 'lodash/isEqual';
import { FlatList, View } from 'react-native';
import { Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { LIST_PROPS } from '../../components/ui/CardList';
import { useConfirm } from '../../components/ui/Dialog';
import { Message } from '../../components/ui/Message';
import { Text } from '../../components/ui/Text';
import { RADIUS, SPACE, themed } from '../../components/ui/theme';
import { noticesDismissed } from '../../redux/events';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectNotices } from '../../redux/selectors/records';
import { describeNotice } from './describe';

/** @import { Notice } from '../../domain/notices' */

/** @param {import('../../navigation/routes').ScreenProps<'Notices'>} props */
export function Notices({ navigation }) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const notices = useAppSelector(selectNotices);

  /** @param {Notice[]} seen */
  function dismiss(seen) {
    dispatch(noticesDismissed(seen.map(({ id }) => id)));
    if (seen.length === notices.length && navigation.isFocused()) navigation.goBack();
  }
  async function dismissAll() {
    const message = 'The values in them will not be shown again.';
    if (await confirm({ title: 'Dismiss all notices?', message, action: 'Dismiss them' })) dismiss(notices);
  }

  return (
    <Screen
      title="Notices"
      action={notices.length > 1 && <Button label="Dismiss all" kind="link" onPress={dismissAll} />}
    >
      <FlatList
        {...LIST_PROPS}
        data={notices}
        renderItem={({ item }) => <NoticeCard notice={item} onDismiss={() => dismiss([item])} />}
        ListEmptyComponent={
          <Message icon="done" title="Nothing to review" text="Go back to your workspace." />
        }
      />
    </Screen>
  );
}

/** @param {{ notice: Notice, onDismiss: () => void }} props */
function NoticeCard({ notice, onDismiss }) {
  const styles = useStyles();
  const { heading, subject, explanation, values } = useAppSelector(
    (state) => describeNotice(state, notice),
    isEqual,
  );
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text type="label" color="accent">
          {heading}
        </Text>
        <Text type="cardTitle">{subject}</Text>
        <Text type="detail">{explanation}</Text>
      </View>
      {values.map(({ label, text }) => (
        <View key={label} style={styles.value}>
          <Text type="label">{label}</Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
      <Button label="Dismiss" kind="secondary" onPress={onDismiss} />
    </Card>
  );
}

const useStyles = themed((colors) => ({
  card: { marginBottom: SPACE.md },
  heading: { gap: SPACE.xs },
  value: { gap: 2, padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.background },
}));
