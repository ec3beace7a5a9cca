import { use, type ComponentProps } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { FONTS, MAX_FONT_SCALE, TYPE } from '@/constants/type';
import { shortenName, shortenNamesInText } from '@/core/team/shortNames/shortenName';
import { useFontScale } from '@/lib/theme/fontScale';
import { TeamNamesContext } from './TeamNames';
import { Text } from './Text';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & {
  children: string;
  /** The room for one line, in pixels. The caller derives it, so that nothing is measured. */
  width: number;
  /** `children` is a longer text, in which only the names from `TeamNamesProvider` may change. */
  isSentence?: boolean;
};

/** The mean width of a character in ems, by which letter spacing is converted to a font size. */
const MEAN_CHARACTER_WIDTH = 0.5;

/** A team's name, shortened to fit `numberOfLines` lines. Screen readers get it in full. */
export function NameText({ children: text, width, isSentence, ...props }: Props) {
  const names = use(TeamNamesContext);
  const fontScale = useFontScale();
  const { variant = 'body', maxFontSizeMultiplier, allowFontScaling = true } = props;
  const type = TYPE[variant];
  const style = StyleSheet.flatten<TextStyle>([type, props.style]);
  const { fontSize = type.fontSize, letterSpacing = 0 } = style;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? MAX_FONT_SCALE) : 1;
  const shortened = (isSentence ? shortenNamesInText : shortenName)(text, names, {
    typeface: type.fontFamily === FONTS.display ? 'display' : 'body',
    width: width / scale / (fontSize + letterSpacing / MEAN_CHARACTER_WIDTH),
    lineCount: props.numberOfLines ?? Infinity,
  });
  // A browser ignores the label of an element that has no role.
  const labelProps = shortened !== text && ({ role: 'group', 'aria-label': text } as const);
  return (
    <Text {...labelProps} {...props}>
      {shortened}
    </Text>
  );
}
