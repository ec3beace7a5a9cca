import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Text } from '@/components/ui';

/** Has a screen reader say the message whenever it changes. */
export function Announcer({ message }: { message: string }) {
  useEffect(() => {
    // A phone's Text is no live region.
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Text role="status" aria-live="polite" numberOfLines={1} style={styles.unseen}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', top: 0, left: 0, width: 1, height: 1 },
});
