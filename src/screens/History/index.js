import { useState } from 'react';
import { GoalSelect } from '../../components/forms/GoalSelect';
import { CheckInRow } from '../../components/records/CheckInRow';
import { EmptyState } from '../../components/records/EmptyState';
import { TabScreen } from '../../components/shell/Screen';
import { CardList } from '../../components/ui/CardList';
import { ChipBar } from '../../components/ui/Chip';
import { Detail } from '../../components/ui/Detail';
import { dotted, fullDay, relativeDay } from '../../components/ui/format';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector, useToday } from '../../redux/hooks';
import { selectTimeline } from '../../redux/selectors/history';
import { selectGoal } from '../../redux/selectors/records';
import { ChartCard } from './ChartCard';

const PAGE_SIZE = 40;

export function History() {
  const navigation = useAppNavigation();
  const today = useToday();
  const [chosenGoal, setChosenGoal] = useState(/** @type {string | null} */ (null));
  const [count, setCount] = useState(PAGE_SIZE);
  const goalId = useAppSelector((state) => selectGoal(state, chosenGoal)?.id ?? null);
  const { days, hasMore } = useAppSelector((state) => selectTimeline(state, goalId, count));

  const sections = days.map((items) => {
    const [{ day }] = items;
    return { key: day, title: relativeDay(day, today, fullDay), items, Item: Entry };
  });
  // A goal's name needs a line of its own.
  const filter = <GoalSelect isChip none="All goals" value={goalId} onChange={setChosenGoal} />;
  return (
    <TabScreen
      title="History"
      action={!goalId && filter}
      add={{ label: 'Check in', onPress: () => navigation.navigate('CheckInEditor') }}
    >
      {goalId && <ChipBar>{filter}</ChipBar>}
      <CardList
        key={goalId}
        header={days.length > 0 ? <ChartCard goalId={goalId} /> : null}
        sections={sections}
        onEndReached={() => hasMore && setCount(count + PAGE_SIZE)}
        empty={
          <EmptyState
            icon="chart"
            title="No history yet"
            text={
              goalId
                ? 'Finish one of this goal’s tasks, or name it in a check-in.'
                : 'Check in, or finish a task.'
            }
          />
        }
      />
    </TabScreen>
  );
}

/** @param {{ item: import('../../redux/selectors/history').Entry }} props */
const Entry = ({ item }) =>
  item.entity === 'checkIn' ? (
    <CheckInRow checkIn={item.record} />
  ) : (
    <FinishedStep step={item.record} isMilestone={item.entity === 'milestone'} />
  );

/** @param {{ step: import('../../domain/types').Task | import('../../domain/types').Milestone, isMilestone: boolean }} props */
function FinishedStep({ step: { id, title, goalId }, isMilestone }) {
  const navigation = useAppNavigation();
  const goal = useAppSelector((state) => selectGoal(state, goalId));
  return (
    <Row
      title={title}
      leading={
        <Icon name={isMilestone ? 'milestone' : 'done'} color={isMilestone ? 'warning' : 'muted'} size={22} />
      }
      detail={<Detail text={dotted(isMilestone && 'Milestone', goal?.title)} />}
      onPress={() =>
        navigation.navigate(isMilestone ? 'MilestoneEditor' : 'TaskEditor', { id, goalId: goal?.id })
      }
    />
  );
}
