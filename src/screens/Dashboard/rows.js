import { TaskRow } from '../../components/records/TaskRow';
import { Detail } from '../../components/ui/Detail';
import { counted, dotted, relativeDay } from '../../components/ui/format';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector, useToday } from '../../redux/hooks';
import { selectGoal } from '../../redux/selectors/records';

/** @import { Goal, Milestone, Task } from '../../domain/types' */

/** @type {(step: Task | Milestone) => step is Milestone} */
export const isMilestone = (step) => 'order' in step;

/** @param {{ item: Task | Milestone }} props */
export const Step = ({ item }) =>
  isMilestone(item) ? <MilestoneRow milestone={item} /> : <TaskRow task={item} />;

/** @param {{ milestone: Milestone }} props */
function MilestoneRow({ milestone: { id, goalId, title, dueDate } }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const goalTitle = useAppSelector((state) => selectGoal(state, goalId)?.title);
  return (
    <Row
      title={title}
      leading={<Icon name="milestone" color="warning" size={22} />}
      detail={<Detail text={dotted('Milestone', goalTitle)} />}
      aside={
        !!dueDate && (
          <Text type="detail" color={dueDate < today ? 'danger' : 'muted'}>
            {relativeDay(dueDate, today)}
          </Text>
        )
      }
      onPress={() => navigation.navigate('MilestoneEditor', { id, goalId })}
    />
  );
}

/** @param {{ item: { goal: Goal, quietDays: number } }} props */
export function QuietGoal({ item: { goal, quietDays } }) {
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
