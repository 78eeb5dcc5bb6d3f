import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GoalSelect } from '../../components/forms/GoalSelect';
import { EmptyState } from '../../components/records/EmptyState';
import { PRIORITY_OPTIONS } from '../../components/records/labels';
import { TabScreen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { Chip, ChipBar } from '../../components/ui/Chip';
import { Segmented } from '../../components/ui/Segmented';
import { Select } from '../../components/ui/Select';
import { SPACE } from '../../components/ui/theme';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectGoal } from '../../redux/selectors/records';
import { selectTaskList } from '../../redux/selectors/tasks';
import { SwipeableTask } from './SwipeableTask';

/** @import { TaskView } from '../../redux/selectors/tasks' */

const NO_FILTERS = { goalId: null, priority: null, overdue: false };
const PRIORITY_FILTERS = [{ value: null, label: 'Any priority' }, ...PRIORITY_OPTIONS];
/** @type {{ value: TaskView['sort'], label: string }[]} */
const SORTS = [
  { value: 'dueDate', label: 'By due date' },
  { value: 'priority', label: 'By priority' },
];

export function Tasks() {
  const navigation = useAppNavigation();
  const [view, setView] = useState(/** @type {TaskView} */ ({ sort: 'dueDate', ...NO_FILTERS }));
  const change = (/** @type {Partial<TaskView>} */ fields) => setView({ ...view, ...fields });
  const goalId = useAppSelector((state) => selectGoal(state, view.goalId)?.id);
  if (view.goalId && !goalId) change({ goalId: null });
  const tasks = useAppSelector((state) => selectTaskList(state, view));

  const empty =
    goalId || view.priority || view.overdue ? (
      <EmptyState icon="tasks" title="No tasks match" text="No open task passes these filters.">
        <Button label="Clear filters" kind="secondary" onPress={() => change(NO_FILTERS)} />
      </EmptyState>
    ) : (
      <EmptyState icon="tasks" title="No open tasks" text="Tap New task to write down your next step." />
    );

  return (
    <TabScreen
      title="Tasks"
      add={{ label: 'New task', onPress: () => navigation.navigate('TaskEditor', { goalId }) }}
    >
      <View style={styles.sort}>
        <Segmented label="Sort" options={SORTS} value={view.sort} onChange={(sort) => change({ sort })} />
      </View>
      <ChipBar>
        <GoalSelect isChip none="All goals" value={goalId} onChange={(id) => change({ goalId: id })} />
        <Select
          isChip
          label="Priority"
          options={PRIORITY_FILTERS}
          value={view.priority}
          onChange={(priority) => change({ priority })}
        />
        <Chip
          role="switch"
          label="Overdue"
          isOn={view.overdue}
          onPress={() => change({ overdue: !view.overdue })}
        />
      </ChipBar>
      <CardList
        key={JSON.stringify(view)}
        sections={[{ key: 'open', items: tasks, Item: SwipeableTask }]}
        empty={empty}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ sort: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm } });
