import { memo } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { setTaskDone } from '../../redux/edits/tasks';
import { useAppDispatch, useAppSelector, useToday } from '../../redux/hooks';
import { selectGoal, selectRecord } from '../../redux/selectors/records';
import { Checkbox } from '../ui/Checkbox';
import { Detail } from '../ui/Detail';
import { relativeDay } from '../ui/format';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { capitalised } from './labels';

/**
 * @param {object} props
 * @param {import('../../domain/types').Task} props.task
 * @param {'goal' | 'date'} [props.omit] what the list around it already says
 * @param {Record<string, () => void>} [props.actions]
 * @param {boolean} [props.isSwiping] a mouse ends its swipe with a click, which must do nothing
 */
function TaskRowView({ task: listed, omit, actions, isSwiping }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = useToday();
  // A list that is being held still has the task as it was before the tick.
  const task = useAppSelector((state) => selectRecord(state, 'task', listed.id)) ?? listed;
  const goalTitle = useAppSelector((state) => selectGoal(state, task.goalId)?.title);

  const { id, title, priority, dueDate, recurrence } = task;
  const isDone = task.status === 'done';
  const isOverdue = !isDone && !!dueDate && dueDate < today;
  const due = dueDate && relativeDay(dueDate, today);
  const detail = omit === 'goal' ? capitalised(priority) : (goalTitle ?? 'No goal');

  return (
    <Row
      title={title}
      isDone={isDone}
      leading={
        <Checkbox
          label={title}
          isChecked={isDone}
          onChange={(done) => isSwiping || dispatch(setTaskDone(id, done))}
        />
      }
      detail={<Detail text={detail} priority={priority} repeats={!!recurrence} />}
      aside={
        !!due &&
        omit !== 'date' && (
          <Text type="detail" color={isOverdue ? 'danger' : 'muted'}>
            {due}
          </Text>
        )
      }
      actions={actions}
      onPress={() => isSwiping || navigation.navigate('TaskEditor', { id })}
    />
  );
}

export const TaskRow = memo(TaskRowView);
