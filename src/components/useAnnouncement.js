import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` to a screen reader whenever it changes. On a phone, role="alert" does not. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
