import { FlatList } from 'react-native';
import { Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { LIST_PROPS } from '../../components/ui/CardList';
import { useConfirm } from '../../components/ui/Dialog';
import { Message } from '../../components/ui/Message';
import { useSettling } from '../../components/ui/settling';
import { dismissNotices } from '../../redux/edits/notices';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectNotices } from '../../redux/selectors/records';
import { NoticeCard } from './NoticeCard';

export function Notices() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const notices = useAppSelector(selectNotices);
  const { firstMoved } = useSettling(notices.map(({ id }) => id));

  async function dismissAll() {
    const message = 'The values in them will not be shown again.';
    if (await confirm({ title: 'Dismiss all notices?', message, action: 'Dismiss them' }))
      dispatch(dismissNotices(notices));
  }

  return (
    <Screen
      title="Notices"
      action={notices.length > 1 && <Button label="Dismiss all" kind="link" onPress={dismissAll} />}
    >
      <FlatList
        {...LIST_PROPS}
        data={notices}
        renderItem={({ item, index }) => <NoticeCard notice={item} isInert={index >= firstMoved} />}
        ListEmptyComponent={
          <Message icon="done" title="Nothing to review" text="Go back to your workspace." />
        }
      />
    </Screen>
  );
}
