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
const MIN_VERY_LARGE_FONT_SCALE = 1.5;

const SystemFontScaleContext = createContext(1);
const FontScaleContext = createContext(1);

/**
 * The user's text size setting, where 1 is the default: the phone's, or on the web the browser's.
 * It is at most the `max` of the nearest `FontScaleLimit`.
 */
export const useFontScale = () => use(FontScaleContext);

export const useIsTextEnlarged = () => useFontScale() > 1;

/** Whether one long word can fill a phone's width, which leaves no room beside it. */
export const useIsTextVeryLarge = () => useFontScale() >= MIN_VERY_LARGE_FONT_SCALE;

function getSystemFontScale() {
  if (Platform.OS !== 'web') return PixelRatio.getFontScale();
  const { fontSize } = getComputedStyle(document.documentElement);
  return parseFloat(fontSize) / DEFAULT_BROWSER_FONT_SIZE;
}

function subscribeToDimensions(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function FontScaleProvider({ children }: { children: ReactNode }) {
  const fontScale = useSyncExternalStore(subscribeToDimensions, getSystemFontScale);
  return (
    <SystemFontScaleContext value={fontScale}>
      <FontScaleLimit max={MAX_FONT_SCALE}>{children}</FontScaleLimit>
    </SystemFontScaleContext>
  );
}

/** Limits the font scale of `children`, such as a bar that cannot scroll. It replaces outer limits. */
export function FontScaleLimit({ max, children }: { max: number; children: ReactNode }) {
  const fontScale = Math.min(use(SystemFontScaleContext), max);
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/**
 * The props that scale a `Text` or `TextInput`. iOS and Android multiply `fontSize` and `lineHeight`
 * natively. react-native-web sets them in pixels, so there they are multiplied here.
 */
export function useScaledTextProps(
  style: StyleProp<TextStyle>,
  { allowFontScaling = true, maxFontSizeMultiplier }: ScalingProps,
) {
  const scale = Math.min(useFontScale(), maxFontSizeMultiplier ?? MAX_FONT_SCALE);
  if (Platform.OS !== 'web') return { style, maxFontSizeMultiplier: Math.max(scale, 1) };
  if (scale === 1 || !allowFontScaling) return { style };
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  const sizes = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { style: [style, sizes] };
}
