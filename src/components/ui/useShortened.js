import { useState } from 'react';

/**
 * Returns a function that cuts a long list down to its first few, and gives the button that shows more.
 * @param {number} few
 * @param {object} [options]
 * @param {number} [options.slack] Hiding no more than this would save no room.
 * @param {number} [options.step] the most that one tap adds
 * @param {string} [options.what] ends the button's label
 */
export function useShortened(few, { slack = 2, step = Infinity, what = 'more' } = {}) {
  const [limits, setLimits] = useState(/** @type {Record<string, number>} */ ({}));
  /** @type {<Item>(key: string, all: Item[]) => { key: string, items: Item[], more?: { label: string, onPress: () => void } }} */
  return (key, all) => {
    const limit = limits[key] ?? few;
    if (all.length <= limit + slack) return { key, items: all };
    const label = `Show ${Math.min(step, all.length - limit).toLocaleString()} ${what}`;
    const onPress = () => setLimits({ ...limits, [key]: limit + step });
    return { key, items: all.slice(0, limit), more: { label, onPress } };
  };
}
