import { createContext, use, useSyncExternalStore, type ReactNode } from 'react';
import {
  Dimensions,
  PixelRatio,
  Platform,
  StyleSheet,
  type StyleProp,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/type';

const DEFAULT_BROWSER_FONT_SIZE = 16;

const FontScaleContext = createContext(1);

/** The user's text size setting, where 1 is the default: the phone's, or on the web the browser's. */
export const useFontScale = () => use(FontScaleContext);

function getFontScale() {
  if (Platform.OS !== 'web') return PixelRatio.getFontScale();
  const { fontSize } = getComputedStyle(document.documentElement);
  return parseFloat(fontSize) / DEFAULT_BROWSER_FONT_SIZE;
}

function subscribeToDimensions(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function FontScaleProvider({ children }: { children: ReactNode }) {
  const fontScale = useSyncExternalStore(subscribeToDimensions, getFontScale);
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/**
 * Multiplies `fontSize` and `lineHeight` by the font scale on the web. iOS and Android do this
 * natively, whereas react-native-web sets every size in pixels.
 */
export function useScaledTextStyle(
  style: StyleProp<TextStyle>,
  { allowFontScaling = true, maxFontSizeMultiplier }: ScalingProps,
): StyleProp<TextStyle> {
  const scale = Math.min(useFontScale(), maxFontSizeMultiplier ?? MAX_FONT_SCALE);
  if (Platform.OS !== 'web' || scale === 1 || !allowFontScaling) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}
