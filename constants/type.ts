export const FONTS = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  display: 'RobotoCondensed_800ExtraBold_Italic',
  icons: 'ionicons',
} as const;

export const TYPE = {
  display: { fontFamily: FONTS.display, fontSize: 30 },
  title: { fontFamily: FONTS.display, fontSize: 23 },
  section: { fontFamily: FONTS.display, fontSize: 15, letterSpacing: 0.6 },
  score: { fontFamily: FONTS.display, fontSize: 24 },
  heading: { fontFamily: FONTS.strong, fontSize: 17 },
  strong: { fontFamily: FONTS.strong, fontSize: 15 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.strong, fontSize: 13 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
};

/** Text follows the user's text size setting up to this multiplier. */
export const MAX_FONT_SCALE = 2;
/** Like the platforms' own bars, a fixed header and footer grow less, to leave room for the content. */
export const MAX_HEADER_FONT_SCALE = 1.3;
export const MAX_FOOTER_FONT_SCALE = 1.4;

export type TextVariant = keyof typeof TYPE;

/** The font size and line height of `variant`, multiplied by `scale`. */
export function scaleType(variant: TextVariant, scale: number) {
  const type = TYPE[variant];
  return {
    fontSize: type.fontSize * scale,
    ...('lineHeight' in type && { lineHeight: type.lineHeight * scale }),
  };
}
