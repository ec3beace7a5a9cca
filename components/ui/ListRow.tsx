import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colours';
import { SPACE, TOUCH } from '@/constants/layout';
import { useIsTextVeryLarge } from '@/lib/theme/fontScale';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Omit<TouchableProps, 'children' | 'style'> & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless this is given; null leaves it bare. */
  trailing?: ReactNode;
  /** With very large text, moves a wide `trailing` below the text unless both fit on one line. */
  wrapsTrailing?: boolean;
};

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, tone, leading, trailing, wrapsTrailing, ...rest } = props;
  const isTextVeryLarge = useIsTextVeryLarge();
  const wraps = wrapsTrailing && isTextVeryLarge;
  const rowStyle = [styles.row, isTextVeryLarge && styles.tightRow, wraps && styles.wrappingRow];
  const content = (
    <>
      {leading}
      {icon && !isTextVeryLarge && <Icon name={icon} size={22} tone={tone ?? 'muted'} />}
      <View style={[styles.words, !wraps && styles.remainingWidth]}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!rest.onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable {...rest} style={rowStyle}>
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TOUCH,
    paddingVertical: SPACE.xs,
  },
  tightRow: { gap: 6 },
  wrappingRow: { flexWrap: 'wrap' },
  words: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: SPACE.xs },
  remainingWidth: { flexBasis: 0 },
});
