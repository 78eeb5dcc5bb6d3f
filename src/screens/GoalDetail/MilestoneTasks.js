import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { HoldContext, useHeld } from '../../components/ui/holding';
import { INERT, useSettling } from '../../components/ui/settling';
import { SPACE, themed } from '../../components/ui/theme';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';
import { sheetChanged } from '../../redux/statusSlice';
import { GoalTask } from './GoalTask';

/** These rows are not virtualised. */
const AT_A_TIME = 10;

/** @param {{ milestone: import('../../domain/types').Milestone, tasks: import('../../domain/types').Task[] }} props */
export function MilestoneTasks({ milestone: { id, goalId }, tasks }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [count, setCount] = useState(AT_A_TIME);
  const { shown, hold } = useHeld(tasks.slice(0, count));
  const { firstMoved } = useSettling(shown.map((task) => task.id));
  const more = Math.min(AT_A_TIME, tasks.length - count);
  return (
    <HoldContext value={hold}>
      {shown.map((task, index) => (
        <View key={task.id} style={[styles.inside, index >= firstMoved && INERT]}>
          <GoalTask item={task} />
        </View>
      ))}
      <View style={[styles.inside, styles.buttons]}>
        {more > 0 && (
          <Button label={`Show ${more} more`} kind="link" onPress={() => setCount(count + more)} />
        )}
        <Button
          label="Add a task"
          icon="plus"
          kind="link"
          onPress={() => dispatch(sheetChanged({ quickAdd: { goalId, milestoneId: id } }))}
        />
        <Button
          label="Edit milestone"
          kind="link"
          onPress={() => navigation.navigate('MilestoneEditor', { id, goalId })}
        />
      </View>
    </HoldContext>
  );
}

const useStyles = themed((colors) => ({
  inside: {
    paddingLeft: SPACE.xl,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: SPACE.xs,
  },
}));
