import { startTransition, useEffect, useState } from 'react';
import { Screen } from '../../components/shell/Screen';
import { Message } from '../../components/ui/Message';
import { useAppStore } from '../../redux/hooks';
import { createSearch } from '../../redux/selectors/search';
import { Results } from './Results';
import { SearchField } from './SearchField';

/** Short enough that a key never waits for it. */
const SLICE_MS = 8;

/** Folds the workspace's text a slice at a time, and returns the searcher once that is done. */
function useSearcher() {
  const store = useAppStore();
  const [searcher] = useState(createSearch);
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    // One state throughout, or a sync could keep it from ever finishing.
    const state = store.getState();
    let timer = setTimeout(function work() {
      if (searcher.prepare(state, Date.now() + SLICE_MS)) setReady(true);
      else timer = setTimeout(work);
    });
    return () => clearTimeout(timer);
  }, [searcher, store]);
  return isReady ? searcher : null;
}

/**
 * Follows the text once that has been painted. A deferred value would start on the results before then.
 * @param {string} text
 */
function useOncePainted(text) {
  const [painted, setPainted] = useState(text);
  useEffect(() => {
    /** @type {ReturnType<typeof setTimeout> | undefined} */
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setPainted(text)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [text]);
  return painted;
}

export function Search() {
  const searcher = useSearcher();
  const [typed, setTyped] = useState('');
  const query = useOncePainted(searcher ? typed.trim() : '');
  return (
    <Screen field={<SearchField value={typed} onChange={setTyped} />}>
      {searcher && query ? (
        // A new query starts at the top, with every group short again.
        <Results key={query} searcher={searcher} query={query} />
      ) : (
        <Message
          icon="search"
          title="Search everything"
          text="Type a word, or part of one, from anything that you have written here."
        />
      )}
    </Screen>
  );
}
