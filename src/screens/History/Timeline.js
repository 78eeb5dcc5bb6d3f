import { useState } from 'react';
import { EmptyState } from '../../components/records/EmptyState';
import { ReviewLink } from '../../components/records/ReviewLink';
import { CardList } from '../../components/ui/CardList';
import { fullDay, relativeDay } from '../../components/ui/format';
import { Stack } from '../../components/ui/layout';
import { useAppSelector, useToday } from '../../redux/hooks';
import { selectTimeline } from '../../redux/selectors/history';
import { ChartCard } from './ChartCard';
import { Entry } from './Entry';

const PAGE_SIZE = 40;

/** @param {import('.').ViewProps} props */
export function Timeline(props) {
  const { goalId } = props;
  const today = useToday();
  const [count, setCount] = useState(PAGE_SIZE);
  const { days, hasMore } = useAppSelector((state) => selectTimeline(state, goalId, count));
  const sections = days.map((items) => {
    const [{ day }] = items;
    return { key: day, title: relativeDay(day, today, fullDay), items, Item: Entry };
  });
  const hint = goalId
    ? 'Finish one of this goal’s tasks, or name it in a check-in.'
    : 'Check in, or finish a task.';
  return (
    <CardList
      key={goalId}
      header={
        <Stack gap="sm">
          {days.length > 0 && <ChartCard {...props} />}
          <ReviewLink />
        </Stack>
      }
      sections={sections}
      onEndReached={() => hasMore && setCount(count + PAGE_SIZE)}
      empty={<EmptyState icon="chart" title="No history yet" text={hint} />}
    />
  );
}
