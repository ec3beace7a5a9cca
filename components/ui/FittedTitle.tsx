import { useState, type ComponentProps } from 'react';
import { TYPE } from '@/constants/type';
import { findFontSize } from '@/core/text/textLayout';
import { useFontScale } from '@/lib/theme/fontScale';
import { NameText } from './NameText';

const SMALLEST = 17;
const MOST_ENLARGED = 1.3;

type Props = Pick<ComponentProps<typeof NameText>, 'role' | 'colour'> & {
  title: string;
  large?: boolean;
  lines?: number;
};

/**
 * A long title takes smaller type, then a second line, and then the names in it are shortened.
 * Its parent gives it its width.
 */
export function FittedTitle({ title, large, lines = 1, ...rest }: Props) {
  const [width, setWidth] = useState(Infinity);
  const fontScale = useFontScale();
  const variant = large ? 'display' : 'title';
  const fontSize = findFontSize(
    title,
    { typeface: 'display', width, lineCount: lines },
    { min: SMALLEST, max: TYPE[variant].fontSize * Math.min(fontScale, MOST_ENLARGED) },
  );
  return (
    <NameText
      {...rest}
      isSentence
      width={width}
      variant={variant}
      numberOfLines={fontSize === SMALLEST ? Math.max(lines, 2) : lines}
      allowFontScaling={false}
      // A screen that lies behind another has no width.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={{ fontSize }}
    >
      {title}
    </NameText>
  );
}
