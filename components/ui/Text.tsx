import { Children } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '@/constants/colours';
import { TYPE, type TextVariant } from '@/constants/type';
import { capitals } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';

const IN_CAPITALS: TextVariant[] = ['display', 'title', 'section'];

type Props = TextProps & {
  variant?: TextVariant;
  tone?: Tone;
  /** For ink on a fill. It wins over `tone`. */
  colour?: string;
  centred?: boolean;
  /** Takes the room left in a row. */
  grow?: boolean;
  /** Digits of one width, for figures that line up or tick. Scores always have them. */
  tabular?: boolean;
};

export function Text({
  variant = 'body',
  tone = 'text',
  colour,
  centred,
  grow,
  tabular,
  style,
  children,
  ...rest
}: Props) {
  const palette = usePalette();
  const { language } = useWords();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles[variant],
        variant !== 'score' && styles.wraps,
        (tabular || variant === 'score') && styles.tabular,
        centred && styles.centred,
        grow && styles.grow,
        { color: colour ?? palette[tone] },
        style,
      ]}
    >
      {IN_CAPITALS.includes(variant)
        ? Children.map(children, (part) =>
            typeof part === 'string' ? capitals(language, part) : part,
          )
        : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  // Without the minimum, a browser lets one long word push its neighbours out of a row.
  wraps: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
});
