import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { usePalette } from '@/lib/theme/usePalette';
import { Touchable, type TouchableProps } from './Touchable';

type Props = ViewProps & Pick<TouchableProps, 'onPress' | 'disabledReason'>;

/** With `onPress` the whole card is one button, so it must hold no other. */
export function Card({ style, onPress, disabledReason, ...rest }: Props) {
  const palette = usePalette();
  const look = [styles.card, { backgroundColor: palette.card, borderColor: palette.line }, style];
  if (!onPress) return <View {...rest} style={look} />;
  return <Touchable {...rest} onPress={onPress} disabledReason={disabledReason} style={look} />;
}

export function Divider() {
  const palette = usePalette();
  return <View style={[styles.divider, { backgroundColor: palette.line }]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  divider: { height: 1 },
});
