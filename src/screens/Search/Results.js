import { memo, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { EmptyState } from '../../components/records/EmptyState';
import { CardList } from '../../components/ui/CardList';
import { counted } from '../../components/ui/format';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { useShortened } from '../../components/ui/useShortened';
import { wordsOf } from '../../domain/search';
import { useAppSelector } from '../../redux/hooks';
import { SEARCHED } from '../../redux/selectors/search';
import { ResultRow } from './ResultRow';

const HEADINGS = {
  goal: 'Goals',
  milestone: 'Milestones',
  task: 'Tasks',
  note: 'Notes',
  checkIn: 'Check-ins',
};
const SHOWN_AT_FIRST = 4;
const MOST_ADDED = 50;

/** @param {{ item: import('./ResultRow').Result }} props */
const Item = ({ item }) => <ResultRow {...item} />;

/** @param {{ searcher: import('../../redux/selectors/search').Searcher, query: string }} props */
function ResultsView({ searcher, query }) {
  const words = useMemo(() => wordsOf(query), [query]);
  const groups = useAppSelector((state) => searcher.selectResults(state, words), shallowEqual);
  const hasSynced = useAppSelector((state) => state.workspace.hasSynced);
  const shortened = useShortened(SHOWN_AT_FIRST, { slack: 1, step: MOST_ADDED });
  const total = groups.reduce((sum, entries) => sum + entries.length, 0);
  useAnnouncement((total > 0 || hasSynced) && counted(total, 'result'));

  const sections = SEARCHED.flatMap((kind, at) => {
    const entries = groups[at];
    if (entries.length === 0) return [];
    const { items: shown, more } = shortened(kind, entries);
    const items = shown.map((entry) => ({ id: entry.id, kind, entry, words }));
    return { key: kind, title: HEADINGS[kind], count: entries.length, items, Item, more };
  });
  const empty = (
    <EmptyState icon="search" title="No results" text="Check the spelling, or try fewer words." />
  );
  return <CardList sections={sections} empty={empty} />;
}

export const Results = memo(ResultsView);
