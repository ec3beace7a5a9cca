import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useIsTextEnlarged } from '@/lib/theme/fontScale';

type Props = ViewProps & { gap?: keyof typeof gapStyles; grow?: boolean };

export function Column({ gap = 'md', grow, style, ...rest }: Props) {
  return <View {...rest} style={[gapStyles[gap], grow && styles.grow, style]} />;
}

type RowProps = Props & {
  wrap?: boolean;
  /** Lays the children out as a column, for text that is too large for a row. */
  stacked?: boolean;
};

export function Row({ gap = 'sm', grow, wrap, stacked, style, ...rest }: RowProps) {
  return (
    <View
      {...rest}
      style={[
        gapStyles[gap],
        grow && styles.grow,
        !stacked && styles.row,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

/** A row of buttons or fields. With enlarged text, those that do not fit move to the next line. */
export function ControlRow(props: Props) {
  return <Row {...props} wrap={useIsTextEnlarged()} />;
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
