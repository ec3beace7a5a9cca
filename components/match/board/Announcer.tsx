import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text, useAnnouncement } from '@/components/ui';

/** Announces `message` to screen readers on each change, superseding the previous message. */
export function Announcement({ message }: { message: string }) {
  useAnnouncement(message, { queue: false });
  return message;
}

/** The invisible live region around an `Announcement`. */
export function Announcer({ children }: { children: ReactNode }) {
  return (
    <Text role="status" aria-live="polite" numberOfLines={1} style={styles.visuallyHidden}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: { position: 'absolute', top: 0, left: 0, width: 1, height: 1 },
});
