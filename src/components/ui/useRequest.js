import { useCallback, useEffect, useRef, useState } from 'react';

/** Runs something that waits on the outside world, one at a time, and keeps why it failed. Leaving aborts its signal. */
export function useRequest() {
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState(/** @type {Error & { code?: string } | null} */ (null));
  const running = useRef(/** @type {AbortController | null} */ (null));
  useEffect(() => () => running.current?.abort(), []);

  const run = useCallback(async (/** @type {(signal: AbortSignal) => Promise<unknown>} */ work) => {
    if (running.current) return;
    running.current = new AbortController();
    setBusy(true);
    setError(null);
    try {
      await work(running.current.signal);
    } catch (failure) {
      setError(/** @type {Error} */ (failure));
    }
    running.current = null;
    setBusy(false);
  }, []);

  return { run, isBusy, error };
}
