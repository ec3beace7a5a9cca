import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SheetBackground } from './SheetBackground';
import { SheetHeader, SheetHeading, type Heading } from './SheetHeader';

/** A drag closes the panel if, continued at its velocity for `FLING_SECONDS`, it passes this distance. */
const CLOSE_DISTANCE = 200;
const FLING_SECONDS = 0.2;

type Props = Heading & { marginTop: number; children: ReactNode };

/** A sheet's panel that fills its parent. It has nothing to measure, so it appears in the first frame. */
export function FullHeightPanel({ marginTop, children, ...heading }: Props) {
  const { onClose } = heading;
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const drag = Gesture.Pan()
    .enabled(!!onClose)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const distance = translationY + velocityY * FLING_SECONDS;
      if (onClose && distance > CLOSE_DISTANCE) scheduleOnRN(onClose);
      // `onClose` may ask first, and leave the panel open.
      offset.set(withTiming(0));
    });
  return (
    <Animated.View style={[styles.fill, { marginTop }, offsetStyle]}>
      <SheetBackground style={StyleSheet.absoluteFill} />
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <SheetHeading value={heading}>
            <SheetHeader />
          </SheetHeading>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
