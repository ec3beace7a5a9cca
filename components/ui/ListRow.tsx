import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colours';
import { SPACE, TOUCH } from '@/constants/layout';
import { TYPE } from '@/constants/type';
import { estimateWidestWord } from '@/core/text/textLayout';
import { useFontScale, useIsTextVeryLarge } from '@/lib/theme/fontScale';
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
};

const getWidestWordWidth = (title: string, subtitle = '') =>
  Math.max(
    estimateWidestWord(title, 'body') * TYPE.strong.fontSize,
    estimateWidestWord(subtitle.replaceAll('\n', ' '), 'body') * TYPE.caption.fontSize,
  );

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, tone, leading, trailing, ...rest } = props;
  const isTextVeryLarge = useIsTextVeryLarge();
  const fontScale = useFontScale();
  // With very large text the row wraps if `leading` and `trailing` leave no room for the widest word.
  const rowStyle = [styles.row, isTextVeryLarge && styles.wrappingRow];
  const wordsStyle = [
    styles.words,
    isTextVeryLarge && { flexBasis: getWidestWordWidth(title, subtitle) * fontScale },
  ];
  const content = (
    <>
      {leading}
      {icon && !isTextVeryLarge && <Icon name={icon} size={22} tone={tone ?? 'muted'} />}
      <View style={wordsStyle}>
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
  wrappingRow: { flexWrap: 'wrap', columnGap: 6, rowGap: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 2, paddingVertical: SPACE.xs },
});
