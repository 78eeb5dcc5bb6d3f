import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Absent } from '../../components/records/Absent';
import { Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { Segmented } from '../../components/ui/Segmented';
import { SPACE } from '../../components/ui/theme';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectGoalTasks, selectMilestones } from '../../redux/selectors/goals';
import { selectGoal } from '../../redux/selectors/records';
import { sheetChanged } from '../../redux/statusSlice';
import { GoalSummary } from './GoalSummary';
import { MilestonesTab } from './MilestonesTab';
import { TasksTab } from './TasksTab';
import { CheckInsTab, NotesTab } from './WritingTabs';

/** @typedef {{ goalId: string, header: import('react').ReactElement }} TabProps */

const TABS = /** @type {const} */ ([
  { label: 'Milestones', List: MilestonesTab, adds: { label: 'Add milestone', screen: 'MilestoneEditor' } },
  { label: 'Tasks', List: TasksTab, adds: { label: 'Add task', screen: null } },
  { label: 'Notes', List: NotesTab, adds: { label: 'Add note', screen: 'NoteEditor' } },
  { label: 'Check-ins', List: CheckInsTab, adds: null },
]);
const TAB_OPTIONS = TABS.map(({ label }, value) => ({ label, value }));

/** @param {import('../../navigation/routes').ScreenProps<'GoalDetail'>} props */
export function GoalDetail({ navigation, route }) {
  const { id } = route.params;
  const dispatch = useAppDispatch();
  const goal = useAppSelector((state) => selectGoal(state, id));
  const hasOnlyTasks = useAppSelector(
    (state) => selectMilestones(state, id).length === 0 && selectGoalTasks(state, id).length > 0,
  );
  const [tab, setTab] = useState(hasOnlyTasks ? 1 : 0);
  const { List, adds } = TABS[tab];

  const add = () =>
    adds?.screen
      ? navigation.navigate(adds.screen, { goalId: id })
      : dispatch(sheetChanged({ quickAdd: { goalId: id } }));

  if (!goal) return <Absent noun="goal" />;
  const header = (
    <View style={styles.header}>
      <GoalSummary goal={goal} />
      <Segmented isTabs label="Goal sections" options={TAB_OPTIONS} value={tab} onChange={setTab} />
    </View>
  );
  return (
    <Screen
      action={<Button label="Edit" kind="link" onPress={() => navigation.navigate('GoalEditor', { id })} />}
      add={!!adds && { label: adds.label, onPress: add }}
    >
      <List goalId={id} header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.lg, paddingBottom: SPACE.md } });
