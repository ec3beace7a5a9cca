import { Children } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { TONES, type Tone } from '@/constants/colours';
import { TYPE, type TextVariant } from '@/constants/type';
import { capitals } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { useIsTextVeryLarge, useScaledTextProps } from '@/lib/theme/fontScale';

const UPPERCASE_VARIANTS: TextVariant[] = ['display', 'title', 'section'];

type Props = TextProps & {
  variant?: TextVariant;
  tone?: Tone;
  /** Overrides `tone`, for text on a coloured background. */
  colour?: string;
  centred?: boolean;
  /** Fills the remaining width of a row. */
  grow?: boolean;
  /** Uses fixed-width digits. Always on for the `score` variant. */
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
  const toneStyles = useToneStyles();
  const { language } = useWords();
  const scaledProps = useScaledTextProps(
    [
      styles[variant],
      variant !== 'score' && styles.wraps,
      (tabular || variant === 'score') && styles.tabular,
      centred && styles.centred,
      grow && styles.grow,
      colour ? { color: colour } : toneStyles[tone],
      style,
    ],
    rest,
  );
  // Without it Android ignores soft hyphens, and breaks a wide word at any letter.
  const hyphenation = useIsTextVeryLarge() ? 'normal' : undefined;
  return (
    <NativeText android_hyphenationFrequency={hyphenation} {...rest} {...scaledProps}>
      {UPPERCASE_VARIANTS.includes(variant)
        ? Children.map(children, (part) =>
            typeof part === 'string' ? capitals(language, part) : part,
          )
        : children}
    </NativeText>
  );
}

const useToneStyles = createThemedStyles((palette) =>
  Object.fromEntries(TONES.map((tone) => [tone, { color: palette[tone] }])),
);

const styles = StyleSheet.create({
  ...TYPE,
  // Without the minimum, a browser lets one long word push its neighbours out of a row.
  wraps: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
});
