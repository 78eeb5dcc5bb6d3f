import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { HoldContext, useHeld } from '../../components/ui/holding';
import { INERT, Inline } from '../../components/ui/layout';
import { useSettling } from '../../components/ui/settling';
import { SPACE, themed } from '../../components/ui/theme';
import { useShortened } from '../../components/ui/useShortened';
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
  const { items, more } = useShortened(AT_A_TIME, { slack: 0, step: AT_A_TIME })(id, tasks);
  const { shown, hold } = useHeld(items);
  const { firstMoved } = useSettling(shown.map((task) => task.id));

  return (
    <HoldContext value={hold}>
      {shown.map((task, index) => (
        <View key={task.id} style={[styles.inside, index >= firstMoved && INERT]}>
          <GoalTask item={task} />
        </View>
      ))}
      <Inline wraps spreads style={[styles.inside, styles.buttons]}>
        {more && <Button kind="link" {...more} />}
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
      </Inline>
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
  buttons: { paddingVertical: SPACE.xs },
}));
