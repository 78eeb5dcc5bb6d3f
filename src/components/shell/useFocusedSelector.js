import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppSelector } from '../../redux/hooks';

/**
 * Keeps its last value while the screen is covered, so that a tap elsewhere costs it nothing.
 * @template Value
 * @param {(state: import('../../redux/store').State) => Value} select
 */
export function useFocusedSelector(select) {
  const isFocused = useIsFocused();
  const last = useRef(/** @type {Value | undefined} */ (undefined));
  return useAppSelector((state) =>
    isFocused || last.current === undefined ? (last.current = select(state)) : last.current,
  );
}
