import { useEffectEvent, useLayoutEffect } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { watchShortcuts } from '../../services/window';

/**
 * Keys for the screen in front, where there is a keyboard.
 * @param {Partial<Record<string, () => void>>} actions by key
 */
export function useShortcuts(actions) {
  const navigation = useAppNavigation();
  const actionFor = useEffectEvent((/** @type {string} */ key) =>
    navigation.isFocused() ? actions[key] : undefined,
  );
  useLayoutEffect(() => watchShortcuts((key) => actionFor(key)), []);
}
