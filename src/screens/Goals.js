import { memo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/records/EmptyState';
import { GoalProgress } from '../components/records/GoalProgress';
import { capitalised, GOAL_STATUS_OPTIONS } from '../components/records/labels';
import { TabScreen } from '../components/shell/Screen';
import { Card } from '../components/ui/Card';
import { LIST_PROPS } from '../components/ui/CardList';
import { Chip, ChipBar } from '../components/ui/Chip';
import { Detail } from '../components/ui/Detail';
import { dotted, relativeDay } from '../components/ui/format';
import { Icon } from '../components/ui/Icon';
import { INERT, useSettling } from '../components/ui/settling';
import { Text } from '../components/ui/Text';
import { RADIUS, SPACE } from '../components/ui/theme';
import { Touchable } from '../components/ui/Touchable';
import { useAppNavigation } from '../navigation/routes';
import { update } from '../redux/edits/write';
import { useAppDispatch, useAppSelector, useToday } from '../redux/hooks';
import { selectGoals } from '../redux/selectors/goals';

/** @import { Goal } from '../domain/types' */

const CARDS_ON_SCREEN = 6;
const WHEN_EMPTY = {
  active: 'Tap + to name something that matters to you.',
  paused: 'Pause a goal in its editor to keep it off the Dashboard for a while.',
  completed: 'Finish every step of a goal and it will be kept here.',
  archived: 'Archive a goal in its editor to put it away without deleting it.',
};

export function Goals() {
  const navigation = useAppNavigation();
  const [status, setStatus] = useState(/** @type {Goal['status']} */ ('active'));
  const goals = useAppSelector((state) => selectGoals(state, status));
  const { firstMoved } = useSettling(goals.map(({ id }) => id));
  return (
    <TabScreen title="Goals" add={{ label: 'New goal', onPress: () => navigation.navigate('GoalEditor') }}>
      <ChipBar>
        {GOAL_STATUS_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isOn={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipBar>
      <FlatList
        {...LIST_PROPS}
        key={status}
        initialNumToRender={CARDS_ON_SCREEN}
        data={goals}
        renderItem={({ item, index }) => <GoalCard goal={item} isInert={index >= firstMoved} />}
        ListEmptyComponent={<EmptyState icon="goal" title={`No ${status} goals`} text={WHEN_EMPTY[status]} />}
      />
    </TabScreen>
  );
}

/** @param {{ goal: Goal, isInert: boolean }} props */
function GoalCardView({ goal: { id, title, priority, targetDate, focused }, isInert }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = useToday();
  const target = targetDate && relativeDay(targetDate, today);
  return (
    <View style={[styles.holder, isInert && INERT]}>
      <Touchable onPress={() => navigation.navigate('GoalDetail', { id })} style={styles.card}>
        <Card>
          <View style={styles.heading}>
            <Text type="cardTitle">{title}</Text>
            <Detail text={dotted(capitalised(priority), target)} priority={priority} />
          </View>
          <GoalProgress goalId={id} />
        </Card>
      </Touchable>
      <Touchable
        role="switch"
        aria-label={`Focus on ${title}`}
        aria-checked={focused}
        onPress={() => dispatch(update('goal', id, { focused: !focused }))}
        style={styles.star}
      >
        <Icon name="star" size={22} color={focused ? 'accent' : 'control'} isFilled={focused} />
      </Touchable>
    </View>
  );
}

const GoalCard = memo(GoalCardView);

const styles = StyleSheet.create({
  holder: { marginBottom: SPACE.md },
  card: { borderRadius: RADIUS.card },
  heading: { gap: 2, paddingRight: 32 },
  star: { position: 'absolute', top: 0, right: 0, padding: SPACE.lg, borderRadius: RADIUS.card },
});
