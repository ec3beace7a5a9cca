import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** Longer than a double tap, and shorter than it takes to read what a tap has opened. */
export const DOUBLE_TAP_MS = 450;

const TICK_MS = 50;

/** How far the second tap of a double tap can land from the first, along each axis. */
const DOUBLE_TAP_SLOP = 28;

interface Tap {
  x: number;
  y: number;
}

/** The last guarded tap, until `DOUBLE_TAP_MS` after it. */
const useGuardedTap = create<{ tap: Tap | null }>(() => ({ tap: null }));

/** Returns null for a press from a keyboard or a screen reader, which has no position. */
export function getTap(event?: GestureResponderEvent): Tap | null {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return x && y ? { x, y } : null;
}

/**
 * Counts `remainingMs` down in ticks. A long render uses up only one tick, so the guard outlasts the
 * slow appearance of the next screen.
 */
function releaseGuardAfter(tap: Tap, remainingMs: number) {
  if (useGuardedTap.getState().tap !== tap) return;
  if (remainingMs <= 0) useGuardedTap.setState({ tap: null });
  else setTimeout(() => releaseGuardAfter(tap, remainingMs - TICK_MS), TICK_MS);
}

export function guardTap(tap: Tap) {
  useGuardedTap.setState({ tap });
  releaseGuardAfter(tap, DOUBLE_TAP_MS);
}

/** Detects a second tap that arrives before `DoubleTapGuard` has rendered. */
export function isSecondTap({ x, y }: Tap): boolean {
  const { tap } = useGuardedTap.getState();
  return !!tap && Math.max(Math.abs(x - tap.x), Math.abs(y - tap.y)) < DOUBLE_TAP_SLOP;
}

/**
 * Covers the position of the last guarded tap, so that a second tap reaches neither the same control
 * nor whatever has replaced it. The root renders one, and so does each modal layer.
 */
export function DoubleTapGuard() {
  const { tap } = useGuardedTap();
  if (!tap) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <View collapsable={false} style={[styles.guard, { left: tap.x, top: tap.y }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Near an edge, an unclipped guard would make a browser's page scrollable.
  clip: { overflow: 'hidden', pointerEvents: 'box-none' },
  guard: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
  },
});
