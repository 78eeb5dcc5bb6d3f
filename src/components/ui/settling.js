// What has just moved takes no tap for a moment: the finger was aimed at what was there before.
import { useRef, useState } from 'react';
import { SETTLE_MS } from './TapGuard';
import { useFleeting } from './useFleeting';

/**
 * `firstMoved` is the index from which rows have just moved. Give `onLayoutAbove` to whatever lies above them.
 * @param {string[]} [keys] of the rows, in order
 */
export function useSettling(keys = []) {
  const [known, setKnown] = useState(keys);
  const [move, setMove] = /** @type {typeof useFleeting<{ from: number }>} */ (useFleeting)(SETTLE_MS);
  const heightAbove = useRef(/** @type {number | null} */ (null));

  const changedAt = known.findIndex((key, index) => key !== keys[index]);
  if (changedAt >= 0 || keys.length !== known.length) setKnown(keys);
  if (changedAt >= 0) setMove({ from: Math.min(changedAt, move?.from ?? Infinity) });

  return {
    firstMoved: move?.from ?? Infinity,
    /** @param {import('react-native').LayoutChangeEvent} event */
    onLayoutAbove({ nativeEvent: { layout } }) {
      if (heightAbove.current !== null && heightAbove.current !== layout.height) setMove({ from: 0 });
      heightAbove.current = layout.height;
    },
  };
}
