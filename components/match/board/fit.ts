import { useWindowDimensions } from 'react-native';
import { SPACE, TOUCH } from '@/constants/layout';

/**
 * Text props for the scoreboard, which cannot scroll: overflow is truncated with an ellipsis.
 * Do not add `adjustsFontSizeToFit`: React Native 0.86 ignores `minimumFontScale`, so text could
 * shrink to 4 pt.
 */
export const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** The roomiest first. A window takes the first of its way up that it is wide and high enough for. */
const UPRIGHT = [
  { width: 640, height: 900, gap: SPACE.md, edge: SPACE.xl, control: 72, disc: 68 },
  { width: 360, height: 660, gap: SPACE.sm, edge: SPACE.lg, control: 56, disc: 42 },
];
const SIDEWAYS = [
  { width: 1000, height: 640, gap: SPACE.md, edge: SPACE.xl, control: 72, disc: 76 },
  { width: 740, height: 375, gap: SPACE.sm, edge: SPACE.sm, control: 52, disc: 44 },
];
const SMALLEST = { gap: SPACE.xs, edge: SPACE.sm, control: TOUCH, disc: 40 };

/** How the scoreboard's parts are sized in this window. */
export function useFit() {
  const { width, height } = useWindowDimensions();
  const sideways = width > height;
  const { gap, edge, control, disc } =
    (sideways ? SIDEWAYS : UPRIGHT).find((size) => width >= size.width && height >= size.height) ??
    SMALLEST;
  return { sideways, gap, edge, control, disc, hasSpareLine: height >= 440 };
}
