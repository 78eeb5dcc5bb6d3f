import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Absent } from '../../components/records/EmptyState';
import { FocusStar } from '../../components/records/FocusStar';
import { Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { COLUMN } from '../../components/ui/layout';
import { Segmented } from '../../components/ui/Segmented';
import { SPACE } from '../../components/ui/theme';
import { setGoalStatus } from '../../redux/edits/goals';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectGoalTasks, selectMilestones } from '../../redux/selectors/goals';
import { selectGoal } from '../../redux/selectors/records';
import { sheetChanged } from '../../redux/statusSlice';
import { GoalSummary, GoalWords } from './GoalSummary';
import { MilestonesTab } from './MilestonesTab';
import { TasksTab } from './tasks';
import { CheckInsTab, NotesTab } from './WritingTabs';

/** @typedef {{ goalId: string, header: import('react').ReactElement }} TabProps */

const TABS = /** @type {const} */ ([
  { label: 'Milestones', List: MilestonesTab, adds: { label: 'Add milestone', screen: 'MilestoneEditor' } },
  { label: 'Tasks', List: TasksTab, adds: { label: 'Add task', screen: null } },
  { label: 'Notes', List: NotesTab, adds: { label: 'Add note', screen: 'NoteEditor' } },
  { label: 'Check-ins', List: CheckInsTab, adds: null },
]);
/** With less, on a phone turned sideways or with large text, the summary scrolls and only the tabs stay. */
const ROOM_FOR_SUMMARY = 520;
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
  const { height, fontScale } = useWindowDimensions();
  const hasRoom = height / fontScale >= ROOM_FOR_SUMMARY;
  const { List, adds } = TABS[tab];

  const add = () =>
    adds?.screen
      ? navigation.navigate(adds.screen, { goalId: id })
      : dispatch(sheetChanged({ quickAdd: { goalId: id } }));

  if (!goal) return <Absent noun="goal" />;
  const isCompleted = goal.status === 'completed';
  function toggleCompleted() {
    const undoable = `${isCompleted ? 'Reopened' : 'Completed'}: ${goal?.title}`;
    dispatch(setGoalStatus(id, isCompleted ? 'active' : 'completed', undoable));
  }
  const verb = isCompleted ? 'Reopen' : 'Complete';
  const action = (
    <>
      <Button label={verb} name={`${verb} goal`} kind="link" onPress={toggleCompleted} />
      <FocusStar goal={goal} />
      <Button label="Edit" kind="link" onPress={() => navigation.navigate('GoalEditor', { id })} />
    </>
  );
  const summary = <GoalSummary goal={goal} />;
  return (
    <Screen action={action} add={!!adds && { label: adds.label, onPress: add }}>
      <View style={styles.top}>
        {hasRoom && summary}
        <Segmented isTabs label="Goal sections" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      </View>
      <List
        goalId={id}
        header={
          <>
            {!hasRoom && summary}
            <GoalWords goal={goal} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
