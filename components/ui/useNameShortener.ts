import { use, type ComponentProps } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { FONTS, MAX_FONT_SCALE, TYPE } from '@/constants/type';
import { shortenName, shortenNamesInText } from '@/core/team/shortNames/shortenName';
import type { TextBox } from '@/core/text/textLayout';
import { useFontScale } from '@/lib/theme/fontScale';
import { TeamNamesContext } from './TeamNames';
import type { Text } from './Text';

export type NameTextOptions = Omit<ComponentProps<typeof Text>, 'children'> & {
  /** The room for one line, in pixels. The caller derives it, so that nothing is measured. */
  width: number;
  /** The text is more than a name, and only the names from `TeamNamesContext` in it may change. */
  isSentence?: boolean;
};

/** The mean width of a character in ems, by which letter spacing is converted to a font size. */
const MEAN_CHARACTER_WIDTH = 0.5;

/** Returns a function that shortens a name to fit a `Text` with these props. */
export function useNameShortener(options: NameTextOptions) {
  const { width, isSentence, variant = 'body', style, numberOfLines = Infinity } = options;
  const { maxFontSizeMultiplier, allowFontScaling = true } = options;
  const names = use(TeamNamesContext);
  const fontScale = useFontScale();
  const type = TYPE[variant];
  const { fontSize, letterSpacing = 0 } = StyleSheet.flatten<TextStyle>([type, style]);
  const emWidth = (fontSize ?? type.fontSize) + letterSpacing / MEAN_CHARACTER_WIDTH;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? MAX_FONT_SCALE) : 1;
  const box: TextBox = {
    typeface: type.fontFamily === FONTS.display ? 'display' : 'body',
    width: width / scale / emWidth,
    lineCount: numberOfLines,
  };
  return (text: string) => (isSentence ? shortenNamesInText : shortenName)(text, names, box);
}

/** Gives screen readers `fullText`. A browser ignores the label of an element that has no role. */
export const getFullTextProps = (fullText: string) =>
  ({ role: 'group', 'aria-label': fullText }) as const;
