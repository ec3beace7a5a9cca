import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { washOf } from '@/constants/colours';
import { MAX_WIDTH, RADIUS, SPACE } from '@/constants/layout';
import { usePalette } from '@/lib/theme/usePalette';
import { Ball } from './Ball';
import { Icon, type IconName } from './Icon';
import { Column } from './Row';
import { Text } from './Text';

/** Children are the way on. Without an icon it shows the ball. */
type Props = { icon?: IconName; title: string; message?: string; children?: ReactNode };

export function EmptyState({ icon, title, message, children }: Props) {
  const palette = usePalette();
  return (
    <Column gap="sm" style={styles.empty}>
      <View style={[styles.picture, { backgroundColor: washOf(palette, 'accent') }]}>
        {icon ? <Icon name={icon} size={36} tone="accent" /> : <Ball size={44} />}
      </View>
      <Text variant="heading" centred>
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" centred>
          {message}
        </Text>
      )}
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH.dialog,
    paddingVertical: SPACE.xl,
  },
  picture: {
    width: 80,
    height: 80,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  actions: { marginTop: SPACE.md },
});
