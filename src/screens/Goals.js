import { memo, useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../components/records/EmptyState';
import { FocusStar } from '../components/records/FocusStar';
import { GoalFacts, GoalProgress } from '../components/records/goalStanding';
import { GOAL_STATUS_OPTIONS } from '../components/records/labels';
import { TabScreen } from '../components/shell/Screen';
import { Card } from '../components/ui/Card';
import { List } from '../components/ui/CardList';
import { ChipBar, RadioChips } from '../components/ui/Chip';
import { Icon } from '../components/ui/Icon';
import { INERT, ROW } from '../components/ui/layout';
import { useSettling } from '../components/ui/settling';
import { Text } from '../components/ui/Text';
import { RADIUS, SPACE, themed } from '../components/ui/theme';
import { Touchable } from '../components/ui/Touchable';
import { isUnderWay } from '../domain/status';
import { useAppNavigation } from '../navigation/routes';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectGoals, selectNextStep } from '../redux/selectors/goals';
import { sheetChanged } from '../redux/statusSlice';

/** @import { Goal } from '../domain/types' */

const CARDS_ON_SCREEN = 4;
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
        <RadioChips options={GOAL_STATUS_OPTIONS} value={status} onChange={setStatus} />
      </ChipBar>
      <List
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
function GoalCardView({ goal, isInert }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Card style={[styles.card, isInert && INERT]}>
      <Touchable onPress={() => navigation.navigate('GoalDetail', { id: goal.id })} style={styles.summary}>
        <View style={styles.heading}>
          <Text type="cardTitle">{goal.title}</Text>
          <GoalFacts goal={goal} />
        </View>
        <GoalProgress goalId={goal.id} />
      </Touchable>
      <View style={styles.star}>
        <FocusStar goal={goal} />
      </View>
      {isUnderWay(goal) && (
        <View style={styles.next}>
          <NextStep goalId={goal.id} />
        </View>
      )}
    </Card>
  );
}

const GoalCard = memo(GoalCardView);

/** @param {{ goalId: string }} props */
function NextStep({ goalId }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const task = useAppSelector((state) => selectNextStep(state, goalId));
  const color = task ? 'text' : 'accent';
  return (
    <Touchable
      aria-label={task && `Next step: ${task.title}`}
      onPress={() =>
        task
          ? navigation.navigate('TaskEditor', { id: task.id })
          : dispatch(sheetChanged({ quickAdd: { goalId } }))
      }
      style={styles.step}
    >
      <Icon name={task ? 'nextStep' : 'plus'} size={16} color={task ? 'muted' : color} />
      <Text color={color} numberOfLines={2} style={styles.stepTitle}>
        {task?.title ?? 'Add a next step'}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  card: { gap: 0, marginBottom: SPACE.md, padding: 0 },
  summary: { gap: SPACE.md, padding: SPACE.lg, paddingBottom: SPACE.md, borderRadius: RADIUS.card },
  heading: { gap: 2, paddingRight: 32 },
  star: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
  next: { marginHorizontal: SPACE.lg, borderTopWidth: 1, borderColor: colors.line },
  step: { ...ROW, gap: SPACE.sm, paddingVertical: SPACE.md },
  stepTitle: { flex: 1, fontSize: 14 },
}));
