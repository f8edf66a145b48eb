import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message` each time that it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) return;
    // On iOS a focus change interrupts an announcement that is not queued.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    else AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
