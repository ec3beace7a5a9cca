import { use, type ComponentProps } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { FONTS, MAX_FONT_SCALE, TYPE } from '@/constants/type';
import { shortenName, shortenNamesInText } from '@/core/team/shortNames/shortenName';
import { fitsBox, type TextBox } from '@/core/text/textLayout';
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

function useTextBox(options: NameTextOptions): TextBox {
  const { width, variant = 'body', style, numberOfLines = Infinity } = options;
  const { maxFontSizeMultiplier, allowFontScaling = true } = options;
  const fontScale = useFontScale();
  const type = TYPE[variant];
  const { fontSize, letterSpacing = 0 } = StyleSheet.flatten<TextStyle>([type, style]);
  const emWidth = (fontSize ?? type.fontSize) + letterSpacing / MEAN_CHARACTER_WIDTH;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? MAX_FONT_SCALE) : 1;
  return {
    typeface: type.fontFamily === FONTS.display ? 'display' : 'body',
    width: width / scale / emWidth,
    lineCount: numberOfLines,
  };
}

/** Returns a function that shortens a name to fit a `Text` with these props. */
export function useNameShortener(options: NameTextOptions) {
  const names = use(TeamNamesContext);
  const box = useTextBox(options);
  const shorten = options.isSentence ? shortenNamesInText : shortenName;
  return (text: string) => shorten(text, names, box);
}

/**
 * Returns a function that shortens the names in a sentence to fit a `Text` with the `regular`
 * props. If that is not enough, it fits the sentence to the `small` props and sets `isSmall`.
 */
export function useSentenceFitter(regular: NameTextOptions, small: NameTextOptions) {
  const names = use(TeamNamesContext);
  const regularBox = useTextBox(regular);
  const smallBox = useTextBox(small);
  return (sentence: string) => {
    const text = shortenNamesInText(sentence, names, regularBox);
    if (fitsBox(text, regularBox)) return { text, isSmall: false };
    return { text: shortenNamesInText(sentence, names, smallBox), isSmall: true };
  };
}

/** Gives screen readers `fullText`. A browser ignores the label of an element that has no role. */
export const getFullTextProps = (fullText: string) =>
  ({ role: 'note', 'aria-label': fullText }) as const;

/**
 * Joins the distinct `texts` for a control's label. Besides a full name, the label must hold the
 * shortened one that is shown, so that voice control finds it (WCAG 2.5.3).
 */
export const joinDistinct = (...texts: string[]) => [...new Set(texts)].join(', ');
