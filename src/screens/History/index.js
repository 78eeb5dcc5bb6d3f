import { useState } from 'react';
import { GoalSelect } from '../../components/forms/GoalSelect';
import { TabScreen } from '../../components/shell/Screen';
import { ChipBar } from '../../components/ui/Chip';
import { Pinned } from '../../components/ui/layout';
import { Segmented } from '../../components/ui/Segmented';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectGoal } from '../../redux/selectors/records';
import { Patterns } from './Patterns';
import { Timeline } from './Timeline';

/** @typedef {{ goalId: string | null, span: number, onSpanChange: (span: number) => void }} ViewProps */

const VIEWS = [
  { value: 0, label: 'Timeline', List: Timeline, span: 30 },
  { value: 1, label: 'Patterns', List: Patterns, span: 90 },
];

export function History() {
  const navigation = useAppNavigation();
  const [view, setView] = useState(0);
  const [spans, setSpans] = useState(VIEWS.map(({ span }) => span));
  const [chosenGoal, setChosenGoal] = useState(/** @type {string | null} */ (null));
  const goalId = useAppSelector((state) => selectGoal(state, chosenGoal)?.id ?? null);
  const { List } = VIEWS[view];

  // A goal's name needs a line of its own.
  const filter = <GoalSelect isChip none="All goals" value={goalId} onChange={setChosenGoal} />;
  return (
    <TabScreen
      title="History"
      action={!goalId && filter}
      add={{ label: 'Check in', onPress: () => navigation.navigate('CheckInEditor') }}
    >
      {goalId && <ChipBar>{filter}</ChipBar>}
      <Pinned>
        <Segmented isTabs label="History views" options={VIEWS} value={view} onChange={setView} />
      </Pinned>
      <List
        goalId={goalId}
        span={spans[view]}
        onSpanChange={(span) => setSpans(spans.map((old, at) => (at === view ? span : old)))}
      />
    </TabScreen>
  );
}
