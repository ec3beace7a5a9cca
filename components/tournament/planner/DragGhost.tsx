import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { RADIUS } from '@/constants/layout';
import type { FixtureView } from '@/core/tournament/view/types';
import { CELL_GAP, type PlannerLayout, type Point } from './layout';
import { PlannerTile } from './PlannerTile';

/** Smaller than a cell, so that the outline of the target stays visible. */
const SCALE = 0.85;

type Props = { fixture: FixtureView; pointer: SharedValue<Point>; layout: PlannerLayout };

/** The copy of a tile that follows the pointer. */
export function DragGhost({ fixture, pointer, layout }: Props) {
  const width = layout.columnWidth - CELL_GAP;
  const height = layout.slotHeight - CELL_GAP;
  const position = useAnimatedStyle(() => {
    const { x, y } = pointer.get();
    return {
      transform: [{ translateX: x - width / 2 }, { translateY: y - height / 2 }, { scale: SCALE }],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.ghost, { width, height }, position]}>
      <PlannerTile
        width={width}
        style={StyleSheet.absoluteFill}
        fixture={fixture}
        highlight="accent"
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ghost: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: RADIUS.inner,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.35)',
    pointerEvents: 'none',
  },
});
