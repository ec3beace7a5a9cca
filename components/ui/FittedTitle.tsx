import { useState, type ComponentProps } from 'react';
import { CAPITAL_WIDTH, TYPE } from '@/constants/type';
import { widestWord, widthInCapitals } from '@/lib/i18n/text';
import { useFontScale } from '@/lib/theme/fontScale';
import { Text } from './Text';

const SMALLEST = 17;
const MOST_ENLARGED = 1.3;
/** Wrapping leaves the end of every line but the last empty. */
const WRAPPED_LINE = 0.7;

type Props = Pick<ComponentProps<typeof Text>, 'role' | 'colour'> & {
  title: string;
  large?: boolean;
  lines?: number;
};

/** A title that takes smaller type before it is cut short. Its parent gives it its width. */
export function FittedTitle({ title, large, lines = 1, ...rest }: Props) {
  const [width, setWidth] = useState(Infinity);
  const fontScale = useFontScale();
  const variant = large ? 'display' : 'title';
  const usual = TYPE[variant].fontSize * Math.min(fontScale, MOST_ENLARGED);
  const aLine = widthInCapitals(title) / (1 + (lines - 1) * WRAPPED_LINE);
  const fitting = width / CAPITAL_WIDTH / Math.max(aLine, widestWord(title));
  return (
    <Text
      {...rest}
      variant={variant}
      numberOfLines={lines}
      allowFontScaling={false}
      // A screen that lies behind another has no width.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={{ fontSize: Math.max(SMALLEST, Math.min(usual, fitting)) }}
    >
      {title}
    </Text>
  );
}
