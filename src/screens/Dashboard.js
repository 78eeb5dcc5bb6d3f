import { View } from 'react-native';
import { EmptyState } from '../components/records/EmptyState';
import { TaskRow } from '../components/records/TaskRow';
import { TabScreen } from '../components/shell/Screen';
import { Button } from '../components/ui/Button';
import { CardList } from '../components/ui/CardList';
import { Chip } from '../components/ui/Chip';
import { Detail } from '../components/ui/Detail';
import { counted, longDay } from '../components/ui/format';
import { Icon } from '../components/ui/Icon';
import { Row } from '../components/ui/Row';
import { Text } from '../components/ui/Text';
import { RADIUS, SPACE, themed } from '../components/ui/theme';
import { useAppNavigation } from '../navigation/routes';
import { preferencesChanged } from '../redux/events';
import { useAppDispatch, useAppSelector, useToday } from '../redux/hooks';
import { selectDashboardTasks, selectIsCheckInDue, selectQuietGoals } from '../redux/selectors/dashboard';
import { selectGoalsByStatus } from '../redux/selectors/goals';

/** @import { Task } from '../domain/types' */

export function Dashboard() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = useToday();
  const focusOnly = useAppSelector((state) => state.workspace.focusOnly);
  const hasGoals = useAppSelector((state) => selectGoalsByStatus(state).size > 0);
  // Goals with no activity are not known until the past has been read.
  const isLoaded = useAppSelector((state) => state.status.storage === 'ready');
  const tasks = useAppSelector(selectDashboardTasks);
  const quietGoals = useAppSelector(selectQuietGoals);

  /** @type {import('../components/ui/CardList').Section<any>[]} */
  const sections = [
    { key: 'overdue', title: 'Overdue', color: 'danger', items: tasks.overdue, Item: DatedTask },
    { key: 'today', title: 'Due today', items: tasks.today, Item: TodaysTask },
    { key: 'soon', title: 'Due in the next 7 days', items: tasks.soon, Item: DatedTask },
    { key: 'important', title: 'High-priority tasks with no date', items: tasks.important, Item: DatedTask },
    { key: 'quiet', title: 'Goals with no activity in 14 days', items: quietGoals, Item: QuietGoal },
  ];
  const nothingDue = focusOnly
    ? 'Focus shows only the goals that you have starred.'
    : 'Add a task, or look ahead in Tasks.';

  return (
    <TabScreen
      title="Dashboard"
      eyebrow={longDay(today)}
      action={
        <Chip
          role="switch"
          label="Focus"
          icon="star"
          isOn={focusOnly}
          onPress={() => dispatch(preferencesChanged({ focusOnly: !focusOnly }))}
        />
      }
      add={{ label: 'New task', onPress: () => navigation.navigate('TaskEditor', { dueDate: today }) }}
    >
      <CardList
        header={<CheckInDue />}
        sections={sections.flatMap((section) =>
          section.items.length > 0 ? { ...section, count: section.items.length } : [],
        )}
        empty={
          !isLoaded ? null : hasGoals ? (
            <EmptyState icon="done" title="Nothing needs attention" text={nothingDue} />
          ) : (
            <EmptyState
              icon="goal"
              title="What do you want to achieve?"
              text="Name a goal, then break it into steps."
            >
              <Button label="Add your first goal" onPress={() => navigation.navigate('GoalEditor')} />
            </EmptyState>
          )
        }
      />
    </TabScreen>
  );
}

/** @param {{ item: Task }} props */
const DatedTask = ({ item }) => <TaskRow task={item} />;

/** @param {{ item: Task }} props */
const TodaysTask = ({ item }) => <TaskRow task={item} />;

/** @param {{ item: ReturnType<typeof selectQuietGoals>[number] }} props */
function QuietGoal({ item: { goal, quietDays } }) {
  const navigation = useAppNavigation();
  return (
    <Row
      title={goal.title}
      leading={<Icon name="goal" />}
      detail={<Detail text={`Last touched ${counted(quietDays, 'day')} ago`} />}
      aside={<Icon name="forward" size={18} />}
      onPress={() => navigation.navigate('GoalDetail', { id: goal.id })}
    />
  );
}

function CheckInDue() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  if (!useAppSelector(selectIsCheckInDue)) return null;
  return (
    <View style={styles.card}>
      <View>
        <Text type="strong">Check-in due</Text>
        <Text type="detail">How is today going?</Text>
      </View>
      <Button label="Check in" onPress={() => navigation.navigate('CheckInEditor')} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentSoft,
  },
}));
