import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A screen reader speaks `text` on mount and on each change. iOS has no live regions. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
