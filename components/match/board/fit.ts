import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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

/** The smallest windows that hold the scorer's table: the benches and the history beside the court. */
const MIN_TABLE_UPRIGHT = { width: 720, height: 920 };
const MIN_TABLE_SIDEWAYS = { width: 940, height: 580 };

export const TABLE_SIZES = { control: 56, disc: 52, halfScale: 1.2 };

/** How the scoreboard's parts are sized in this window. */
export function useFit() {
  const { width, height } = useWindowDimensions();
  const sideways = width > height;
  const { gap, edge, control, disc } =
    (sideways ? SIDEWAYS : UPRIGHT).find((size) => width >= size.width && height >= size.height) ??
    SMALLEST;
  const minTable = sideways ? MIN_TABLE_SIDEWAYS : MIN_TABLE_UPRIGHT;
  const hasTable = width >= minTable.width && height >= minTable.height;
  return { sideways, hasTable, gap, edge, control, disc, hasSpareLine: height >= 440 };
}

/** The width inside the margins of `BoardScreen`. */
export function useBoardWidth() {
  const { edge } = useFit();
  const { left, right } = useSafeAreaInsets();
  return useWindowDimensions().width - Math.max(left, edge) - Math.max(right, edge);
}
