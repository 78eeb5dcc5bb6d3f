import { useState } from 'react';
import { counted, listed } from '../../components/ui/format';
import { useRequest } from '../../components/ui/useRequest';
import { useAppDispatch } from '../../redux/hooks';
import { loadFile, previewImport, runImport } from '../../redux/importing';
import { withPickedFiles } from '../../services/pickFiles';

/** @import { LoadedFile, PreviewedFile } from '../../redux/importing' */

/** "1 goal, 2 milestones and 8 tasks" @param {{ added: Record<string, number> }[]} plans */
export function describeAdded(plans) {
  const nouns = ['goal', 'milestone', 'task', 'note', 'check-in', 'draft', 'notice', 'setting'];
  const counts = nouns.map((noun) => plans.reduce((sum, { added }) => sum + (added[noun] ?? 0), 0));
  return listed(nouns.flatMap((noun, at) => (counts[at] > 0 ? counted(counts[at], noun) : [])));
}

/** @param {() => void} onImported */
export function useImport(onImported) {
  const dispatch = useAppDispatch();
  const { run, error } = useRequest();
  const [preview, setPreview] = useState(
    /** @type {{ files: PreviewedFile[], isDayFirst?: boolean }} */ ({ files: [] }),
  );
  const [progress, setProgress] = useState(/** @type {{ doing: string, percent: number } | null} */ (null));

  /** @type {(doing: string, signal: AbortSignal, work: (watcher: import('../../redux/importing').Watcher) => Promise<void>) => Promise<void>} */
  function showing(doing, signal, work) {
    const onProgress = (/** @type {number} */ share) =>
      setProgress({ doing, percent: Math.floor(100 * share) });
    onProgress(0);
    return work({ signal, onProgress }).finally(() => setProgress(null));
  }

  /** @type {(signal: AbortSignal, loading: Promise<LoadedFile[]> | LoadedFile[], isDayFirst?: boolean) => Promise<void>} */
  const read = (signal, loading, isDayFirst) =>
    showing('Reading…', signal, async (watcher) =>
      setPreview({ files: await dispatch(previewImport(await loading, isDayFirst, watcher)), isDayFirst }),
    );

  return {
    ...preview,
    progress,
    error,
    choose: () => run((signal) => withPickedFiles((files) => read(signal, Promise.all(files.map(loadFile))))),
    /** @param {boolean | undefined} isDayFirst */
    answerOrder: (isDayFirst) => run((signal) => read(signal, preview.files, isDayFirst)),
    importNow: () =>
      run((signal) =>
        showing('Importing…', signal, async (watcher) => {
          await dispatch(
            runImport(preview.files, (plans) => `Imported ${describeAdded(plans) || 'nothing new'}`, watcher),
          );
          if (!signal.aborted) onImported();
        }),
      ),
  };
}
