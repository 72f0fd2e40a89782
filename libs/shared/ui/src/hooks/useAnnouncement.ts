import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say each new `text`. iOS has no live regions. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
