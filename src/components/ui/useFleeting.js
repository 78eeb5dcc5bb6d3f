import { useEffect, useState } from 'react';

/**
 * State that returns to null some time after it was last set.
 * @template Value
 * @param {number} ms
 */
export function useFleeting(ms) {
  const state = useState(/** @type {Value | null} */ (null));
  const [value, setValue] = state;
  useEffect(() => {
    if (value === null) return;
    const timer = setTimeout(() => setValue(null), ms);
    return () => clearTimeout(timer);
  }, [ms, setValue, value]);
  return state;
}
