import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader speak the text when it appears. A browser goes by `role` instead.
 * @param {string | null | undefined | false} text
 * @param {unknown} [occasion] a new one has the same text spoken again
 */
export function useAnnouncement(text, occasion) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text, occasion]);
}
