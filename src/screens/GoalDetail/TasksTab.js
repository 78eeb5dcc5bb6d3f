import { useState } from 'react';
import { EmptyState } from '../../components/records/EmptyState';
import { TaskRow } from '../../components/records/TaskRow';
import { Button, IconButton } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectTaskGroups } from '../../redux/selectors/goals';

/** @import { Task } from '../../domain/types' */

/** Years of finished repeats would otherwise bury the next group. */
const DONE_SHOWN = 5;

/** @param {import('.').TabProps} props */
export function TasksTab({ goalId, header }) {
  const navigation = useAppNavigation();
  const groups = useAppSelector((state) => selectTaskGroups(state, goalId));
  const [unfolded, setUnfolded] = useState(/** @type {string[]} */ ([]));

  const sections = groups
    .filter(({ milestone, open, done }) => milestone?.status === 'open' || open.length + done.length > 0)
    .map(({ milestone, open, done }) => {
      const key = milestone?.id ?? 'unassigned';
      const title = milestone?.title ?? 'Unassigned';
      const shown = unfolded.includes(key) ? done : done.slice(0, DONE_SHOWN);
      const hidden = done.length - shown.length;
      const more = { id: `more ${key}`, hidden, onPress: () => setUnfolded([...unfolded, key]) };
      const add = () => navigation.navigate('TaskEditor', { goalId, milestoneId: milestone?.id });
      return {
        key,
        title,
        action: <IconButton label={`Add task to ${title}`} icon="plus" color="accent" onPress={add} />,
        items: [...open, ...shown, ...(hidden > 0 ? [more] : [])],
        Item: GroupItem,
      };
    });

  const empty = (
    <EmptyState icon="tasks" title="No tasks yet" text="Add the next thing that you can do for this goal." />
  );
  return <CardList header={header} sections={sections} empty={empty} />;
}

/** @param {{ item: Task | { hidden: number, onPress: () => void } }} props */
const GroupItem = ({ item }) =>
  'hidden' in item ? (
    <Button
      label={`Show ${item.hidden.toLocaleString()} more completed`}
      kind="link"
      onPress={item.onPress}
    />
  ) : (
    <TaskRow task={item} isUnderGoal />
  );
