import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Announces `message` through VoiceOver or TalkBack whenever it changes on the focused screen.
 * Phones need this because only browsers treat the `alert` and `status` roles as live regions.
 * With `queue: false`, iOS interrupts the current speech.
 */
export function useAnnouncement(message: string | undefined, { queue = true } = {}) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!message || !isFocused || Platform.OS === 'web') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue });
  }, [message, isFocused, queue]);
}
