import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';
import { roundScrollOffset } from '../bracket/BracketWindow';
import type { Point } from './layout';

/** The planner's two nested scroll views: horizontal outside, vertical inside. */
export function usePlannerScroll() {
  const horizontalRef = useAnimatedRef<Animated.ScrollView>();
  const verticalRef = useAnimatedRef<Animated.ScrollView>();
  const offsetX = useScrollOffset(horizontalRef);
  const offsetY = useScrollOffset(verticalRef);
  const [roundedX, setRoundedX] = useState(0);
  const [roundedY, setRoundedY] = useState(0);

  const createScrollHandler =
    (axis: keyof Point, setRounded: (offset: number) => void) =>
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      // On the web, a hidden screen has no size and reports the offset 0.
      if (nativeEvent.layoutMeasurement.height > 0)
        setRounded(roundScrollOffset(nativeEvent.contentOffset[axis]));
    };

  function scrollTo({ x, y }: Point) {
    horizontalRef.current?.scrollTo({ x: Math.max(0, x), animated: false });
    verticalRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
  }

  return {
    horizontalProps: {
      ref: horizontalRef,
      scrollEventThrottle: 16,
      onScroll: createScrollHandler('x', setRoundedX),
    },
    verticalProps: {
      ref: verticalRef,
      scrollEventThrottle: 16,
      onScroll: createScrollHandler('y', setRoundedY),
    },
    offsetX,
    /** Changes rarely, so it decides which cells are rendered. */
    roundedOffset: { x: roundedX, y: roundedY },
    getOffset: (): Point => ({ x: offsetX.get(), y: offsetY.get() }),
    scrollTo,
  };
}

export type PlannerScroll = ReturnType<typeof usePlannerScroll>;
