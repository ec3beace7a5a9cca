import { useState } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { roundScrollOffset } from '../bracket/BracketWindow';
import type { Point } from './layout';

function useScrollAxis(axis: keyof Point, initialOffset: Point) {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(initialOffset[axis]);
  const [roundedOffset, setRoundedOffset] = useState(roundScrollOffset(initialOffset[axis]));
  const reportOffset = (value: number) => setRoundedOffset(roundScrollOffset(value));

  const onScroll = useAnimatedScrollHandler(({ contentOffset, layoutMeasurement }) => {
    // On the web, a hidden screen has no size and reports the offset 0.
    if (layoutMeasurement.height === 0) return;
    offset.set(contentOffset[axis]);
    scheduleOnRN(reportOffset, contentOffset[axis]);
  });

  const scrollTo = (value: number) =>
    ref.current?.scrollTo({ [axis]: Math.max(0, value), animated: false });

  return { props: { ref, onScroll, scrollEventThrottle: 16 }, offset, roundedOffset, scrollTo };
}

/** The planner's two nested scroll views: horizontal outside, vertical inside. */
export function usePlannerScroll(initialOffset: Point) {
  const horizontal = useScrollAxis('x', initialOffset);
  const vertical = useScrollAxis('y', initialOffset);

  return {
    horizontalProps: horizontal.props,
    verticalProps: vertical.props,
    offsetX: horizontal.offset,
    /** Changes rarely, so it decides which cells are rendered. */
    roundedOffset: { x: horizontal.roundedOffset, y: vertical.roundedOffset },
    getOffset: (): Point => ({ x: horizontal.offset.get(), y: vertical.offset.get() }),
    scrollTo({ x, y }: Point) {
      horizontal.scrollTo(x);
      vertical.scrollTo(y);
    },
  };
}

export type PlannerScroll = ReturnType<typeof usePlannerScroll>;
