import { useCallback, useRef, useState } from 'react';

/** Runs something that waits on the outside world, one at a time, and keeps why it failed. */
export function useRequest() {
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState(/** @type {Error & { code?: string } | null} */ (null));
  const isRunning = useRef(false);

  const run = useCallback(async (/** @type {() => Promise<unknown>} */ work) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setError(null);
    try {
      await work();
    } catch (failure) {
      setError(/** @type {Error} */ (failure));
    }
    isRunning.current = false;
    setBusy(false);
  }, []);

  return { run, isBusy, error };
}
