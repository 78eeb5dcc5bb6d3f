import { DueDay } from '../../components/records/DueDay';
import { RecordRow } from '../../components/records/RecordRow';
import { TaskRow } from '../../components/records/TaskRow';
import { counted, dotted } from '../../components/ui/format';
import { Icon } from '../../components/ui/Icon';
import { useAppSelector } from '../../redux/hooks';
import { selectGoal } from '../../redux/selectors/records';

/** @import { Goal, Milestone, Task } from '../../domain/types' */

/** @type {(step: Task | Milestone) => step is Milestone} */
export const isMilestone = (step) => 'order' in step;

/** @param {{ item: Task | Milestone }} props */
export const Step = ({ item }) =>
  isMilestone(item) ? <MilestoneRow milestone={item} /> : <TaskRow task={item} />;

/** @param {{ milestone: Milestone }} props */
function MilestoneRow({ milestone: { id, goalId, title, dueDate } }) {
  const goalTitle = useAppSelector((state) => selectGoal(state, goalId)?.title);
  return (
    <RecordRow
      entity="milestone"
      id={id}
      title={title}
      leading={<Icon name="milestone" color="warning" size={22} />}
      detail={dotted('Milestone', goalTitle)}
      aside={!!dueDate && <DueDay day={dueDate} />}
    />
  );
}

/** @param {{ item: { goal: Goal, quietDays: number } }} props */
export const QuietGoal = ({ item: { goal, quietDays } }) => (
  <RecordRow
    entity="goal"
    id={goal.id}
    title={goal.title}
    leading={<Icon name="goal" />}
    detail={`Last touched ${counted(quietDays, 'day')} ago`}
    aside={<Icon name="forward" size={18} />}
  />
);
