import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Touchable, type TouchableProps } from '@/components/ui';

/** In the window's coordinates. */
export type Point = { x: number; y: number };

type Props = Pick<TouchableProps, 'aria-label' | 'disabledReason'> & {
  onPress: () => void;
  /** Without it there is nothing to drag. */
  onDrop?: (centre: Point) => void;
  /** Among so many that a swipe across them must scroll the page. */
  crowded?: boolean;
  style?: ViewStyle;
  /** Stays behind, under what is dragged. */
  caption?: ReactNode;
  children: ReactNode;
};

const SLOP = 6;
const HOLD_MS = 200;

export function Draggable({ onPress, onDrop, crowded, style, caption, ...button }: Props) {
  const [home, setHome] = useState<View | null>(null);
  const offset = useSharedValue<Point | null>(null);
  // A pan's own translation starts where it was recognized, which a quick finger leaves far behind.
  const grip = useSharedValue<Point>({ x: 0, y: 0 });
  // A browser follows the end of a drag with a click, which is no tap.
  const dragged = useSharedValue(false);

  function drop(dx: number, dy: number) {
    setTimeout(() => dragged.set(false));
    const box = home?.getBoundingClientRect();
    if (box) onDrop?.({ x: box.x + box.width / 2 + dx, y: box.y + box.height / 2 + dy });
  }

  const pan = Gesture.Pan()
    .enabled(!!onDrop && !button.disabledReason)
    .onBegin(({ absoluteX: x, absoluteY: y }) => {
      grip.set({ x, y });
      dragged.set(false);
    })
    .onStart(() => dragged.set(true))
    .onUpdate(({ absoluteX: x, absoluteY: y }) =>
      offset.set({ x: x - grip.get().x, y: y - grip.get().y }),
    )
    .onEnd(({ absoluteX: x, absoluteY: y }, released) => {
      if (released) scheduleOnRN(drop, x - grip.get().x, y - grip.get().y);
    })
    .onFinalize(() => offset.set(null));
  const waitsForHold = crowded && Platform.OS !== 'web';

  const raised = useAnimatedStyle(() => ({ zIndex: offset.get() ? 1 : 0 }));
  const moved = useAnimatedStyle(() => {
    const { x, y } = offset.get() ?? { x: 0, y: 0 };
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: offset.get() ? 1.2 : 1 }],
    };
  });

  return (
    <Animated.View style={[styles.cell, style, raised]}>
      {caption}
      <GestureDetector
        gesture={waitsForHold ? pan.activateAfterLongPress(HOLD_MS) : pan.minDistance(SLOP)}
        touchAction={crowded ? 'pan-y' : 'none'}
      >
        <View ref={setHome} collapsable={false}>
          <Animated.View style={moved}>
            <Touchable {...button} onPress={() => dragged.get() || onPress()} />
          </Animated.View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

// Reversed, so that the disc is drawn after its caption and passes over it.
const styles = StyleSheet.create({
  cell: { flexDirection: 'column-reverse', alignItems: 'center', gap: 2 },
});
