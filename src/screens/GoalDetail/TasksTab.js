import { useState } from 'react';
import { EmptyState } from '../../components/records/EmptyState';
import { IconButton } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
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
  const [unfolded, setUnfolded] = useState(/** @type {string[]} */ ([]));

  const sections = groups
    .filter(({ milestone, open, done }) => milestone?.status === 'open' || open.length + done.length > 0)
    .map(({ milestone, open, done }) => {
      const key = milestone?.id ?? 'unassigned';
      const title = milestone?.title ?? 'Unassigned';
      const shown = unfolded.includes(key) ? done : done.slice(0, DONE_SHOWN);
      const hidden = done.length - shown.length;
      const more = hidden > 0 && {
        label: `Show ${hidden.toLocaleString()} more completed`,
        onPress: () => setUnfolded([...unfolded, key]),
      };
      const add = () => dispatch(sheetChanged({ quickAdd: { goalId, milestoneId: milestone?.id } }));
      return {
        key,
        title,
        action: <IconButton label={`Add task to ${title}`} icon="plus" color="accent" onPress={add} />,
        items: [...open, ...shown],
        more,
        Item: GoalTask,
      };
    });

  const empty = (
    <EmptyState icon="tasks" title="No tasks yet" text="Add the next thing that you can do for this goal." />
  );
  return <CardList header={header} sections={sections} empty={empty} />;
}
