import { EmptyState } from '../../components/records/EmptyState';
import { IconButton } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { useShortened } from '../../components/ui/useShortened';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectTaskGroups } from '../../redux/selectors/goals';
import { sheetChanged } from '../../redux/statusSlice';
import { GoalTask } from './GoalTask';

/** Years of finished tasks would otherwise bury the next group. */
const DONE_SHOWN = 5;

/** @param {import('.').TabProps} props */
export function TasksTab({ goalId, header }) {
  const dispatch = useAppDispatch();
  const groups = useAppSelector((state) => selectTaskGroups(state, goalId));
  const shortened = useShortened(DONE_SHOWN, { slack: 0, what: 'more completed' });

  const sections = groups
    .filter(({ milestone, open, done }) => milestone?.status === 'open' || open.length + done.length > 0)
    .map(({ milestone, open, done }) => {
      const { key, items, more } = shortened(milestone?.id ?? 'unassigned', done);
      const title = milestone?.title ?? 'Unassigned';
      const add = () => dispatch(sheetChanged({ quickAdd: { goalId, milestoneId: milestone?.id } }));
      return {
        key,
        title,
        action: <IconButton label={`Add task to ${title}`} icon="plus" color="accent" onPress={add} />,
        items: [...open, ...items],
        more,
        Item: GoalTask,
      };
    });

  const empty = (
    <EmptyState icon="tasks" title="No tasks yet" text="Add the next thing that you can do for this goal." />
  );
  return <CardList header={header} sections={sections} empty={empty} />;
}
