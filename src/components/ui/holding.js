// A ticked row shows its check before it leaves, and stays while the next ones are ticked.
import { createContext, useCallback, useLayoutEffect, useRef } from 'react';
import { useFleeting } from './useFleeting';

const HOLD_MS = 700;

/** A function that keeps the surrounding list as it is for a moment. */
export const HoldContext = createContext(() => {});

/**
 * @template Rows
 * @param {Rows} rows
 * @returns {[shown: Rows, hold: () => void]}
 */
export function useHeld(rows) {
  const [held, setHeld] = /** @type {typeof useFleeting<{ rows: Rows }>} */ (useFleeting)(HOLD_MS);
  const shown = held?.rows ?? rows;
  const lastShown = useRef(shown);
  useLayoutEffect(() => void (lastShown.current = shown));
  return [shown, useCallback(() => setHeld({ rows: lastShown.current }), [setHeld])];
}
