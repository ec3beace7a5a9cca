import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/layout';

type Props = ViewProps & { gap?: keyof typeof SPACE; grow?: boolean };

export function Column({ gap = 'md', grow, style, ...rest }: Props) {
  return <View {...rest} style={[{ gap: SPACE[gap] }, grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <Column {...rest} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
