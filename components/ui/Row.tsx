import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/layout';

type Props = ViewProps & { gap?: keyof typeof gapStyles; grow?: boolean };

export function Column({ gap = 'md', grow, style, ...rest }: Props) {
  return <View {...rest} style={[gapStyles[gap], grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', grow, wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return (
    <View
      {...rest}
      style={[gapStyles[gap], grow && styles.grow, styles.row, wrap && styles.wrap, style]}
    />
  );
}

const gapStyles = StyleSheet.create({
  xs: { gap: SPACE.xs },
  sm: { gap: SPACE.sm },
  md: { gap: SPACE.md },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
