import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GoalSelect } from '../../components/forms/GoalSelect';
import { NOTICE_HEADINGS } from '../../components/records/labels';
import { Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { LIST_PROPS } from '../../components/ui/CardList';
import { useConfirm } from '../../components/ui/Dialog';
import { dotted, relativeDay, timeOfDay } from '../../components/ui/format';
import { INERT, Inline } from '../../components/ui/layout';
import { Message } from '../../components/ui/Message';
import { useSettling } from '../../components/ui/settling';
import { ErrorText, Text } from '../../components/ui/Text';
import { SPACE } from '../../components/ui/theme';
import { useRequest } from '../../components/ui/useRequest';
import { localDay } from '../../domain/localTime';
import { dismissNotices, restoreVersion } from '../../redux/edits/notices';
import { useAppDispatch, useAppSelector, useToday } from '../../redux/hooks';
import { selectNotices } from '../../redux/selectors/records';
import { copyText } from '../../services/clipboard';
import { describeNotice } from './describe';
import { LostValue } from './LostValue';

/** @import { LossNotice, Notice } from '../../domain/notices' */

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

/** @param {{ notice: Notice, isInert: boolean }} props */
function NoticeCard({ notice, isInert }) {
  const dispatch = useAppDispatch();
  const today = useToday();
  const dismiss = <Button label="Dismiss" kind="link" onPress={() => dispatch(dismissNotices([notice]))} />;
  return (
    <Card style={[styles.card, isInert && INERT]}>
      <Inline wraps spreads gap="sm">
        <Text type="label" color="accent">
          {NOTICE_HEADINGS[notice.cause]}
        </Text>
        <Text type="detail">{dotted(relativeDay(localDay(notice.at), today), timeOfDay(notice.at))}</Text>
      </Inline>
      {'lost' in notice ? (
        <Loss notice={notice}>{dismiss}</Loss>
      ) : (
        <>
          <Text>
            This device sends it everything that it holds. Work that is only on your other devices returns
            when they sync.
          </Text>
          <Inline wraps style={styles.actions}>
            {dismiss}
          </Inline>
        </>
      )}
    </Card>
  );
}

/** @param {import('react').PropsWithChildren<{ notice: LossNotice }>} props */
function Loss({ notice, children }) {
  const dispatch = useAppDispatch();
  const { subject, goal, explanation, needsGoal, values } = useAppSelector(
    (state) => describeNotice(state, notice),
    isEqual,
  );
  const [goalId, setGoalId] = useState(/** @type {string | null} */ (null));
  const [problem, setProblem] = useState('');
  const copying = useRequest();

  function restore() {
    if (needsGoal && !goalId) return setProblem('Choose a goal to put it under.');
    const errors = dispatch(restoreVersion(notice, needsGoal && goalId ? goalId : undefined));
    setProblem(Object.values(errors ?? {}).join(' '));
  }
  const whole =
    values.length === 1 ? values[0].text : values.map(({ label, text }) => `${label}: ${text}`).join('\n');

  return (
    <>
      <View style={styles.heading}>
        <Text type="cardTitle">{subject}</Text>
        {!!goal && <Text type="detail">In {goal}</Text>}
      </View>
      <Text type="detail" color="text">
        {explanation}
      </Text>
      {values.map((value) => (
        <LostValue key={value.label} {...value} />
      ))}
      {needsGoal && <GoalSelect label="Put it under" value={goalId} onChange={setGoalId} />}
      <ErrorText>
        {problem || (copying.error && 'It could not be copied. Select the text instead.')}
      </ErrorText>
      {values.length > 0 && <Button label="Use this version" kind="secondary" onPress={restore} />}
      <Inline wraps style={styles.actions}>
        {values.length > 0 && (
          <Button
            label={copying.isDone ? 'Copied' : 'Copy'}
            kind="link"
            onPress={() => copying.run(() => copyText(whole))}
          />
        )}
        {children}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.md, paddingBottom: SPACE.sm },
  heading: { gap: 2, marginTop: -SPACE.xs },
  actions: { justifyContent: 'flex-end', marginTop: -SPACE.xs, marginRight: -SPACE.sm },
});
