import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, type View } from 'react-native';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findCellAt, HEADER_HEIGHT, TIME_WIDTH, type PlannerLayout, type Point } from './layout';
import type { Moves } from './useMoves';
import type { PlannerScroll } from './usePlannerScroll';

const HOLD_MS = 250;
const SLOP = 8;
const TICK_MS = 32;

/** Within `margin` of an edge, the grid scrolls by `step` at each tick. */
const AUTO_SCROLL = { margin: 28, step: 16 };

function getScrollStep(position: number, start: number, end: number) {
  if (position < start + AUTO_SCROLL.margin) return -AUTO_SCROLL.step;
  return position > end - AUTO_SCROLL.margin ? AUTO_SCROLL.step : 0;
}

interface DragEnd {
  point: Point;
  /** False if the system cancelled the gesture. */
  isReleased: boolean;
}

interface Options {
  layout: PlannerLayout;
  viewport: { width: number; height: number };
  scroll: PlannerScroll;
  moves: Moves;
}

/**
 * One gesture for the whole viewport, so that it outlives the tiles that scrolling unmounts. A finger
 * holds before it drags, since a swipe scrolls. A drag that ends on no target continues by taps.
 */
export function usePlannerDrag({ layout, viewport, scroll, moves }: Options) {
  const [isDragging, setIsDragging] = useState(false);
  const [dragEnd, setDragEnd] = useState<DragEnd>();
  const containerRef = useRef<View>(null);
  const origin = useSharedValue<Point>({ x: 0, y: 0 });
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  // It is cleared after a timeout, because a browser follows the end of a drag with a click.
  const isActive = useSharedValue(false);

  const findCell = (point: Point) =>
    point.x <= viewport.width && point.y <= viewport.height
      ? findCellAt(layout, point, scroll.getOffset())
      : null;

  function startDrag(point: Point) {
    const cell = findCell(point);
    setDragEnd(undefined);
    setIsDragging(cell?.kind === 'fixture' && moves.startMove(cell.fixture));
  }

  // The next tick ends the drag, because this closure can predate the render that began the move.
  function reportDragEnd(end: DragEnd) {
    setTimeout(() => isActive.set(false));
    setDragEnd(end);
  }

  function endDrag({ point, isReleased }: DragEnd) {
    setIsDragging(false);
    const cell = isReleased ? findCell(point) : null;
    const isOwnCell = cell?.kind === 'fixture' && cell.fixture.id === moves.movingFixture?.id;
    if (cell && !isOwnCell) void moves.finishMove(cell);
    else moves.setHoveredCell(null);
  }

  function trackPointer() {
    const point = pointer.get();
    const { x, y } = scroll.getOffset();
    const stepX = getScrollStep(point.x, TIME_WIDTH, viewport.width);
    const stepY = getScrollStep(point.y, HEADER_HEIGHT, viewport.height);
    const hasMoved = Math.hypot(point.x - origin.get().x, point.y - origin.get().y) > SLOP;
    if (hasMoved && (stepX || stepY)) scroll.scrollTo({ x: x + stepX, y: y + stepY });
    moves.setHoveredCell(findCell(point));
  }

  const handleTick = useEffectEvent((stopTimer: () => void) => {
    if (!dragEnd) return trackPointer();
    stopTimer();
    endDrag(dragEnd);
  });

  useEffect(() => {
    if (!isDragging) return;
    const stopTimer = () => clearInterval(timer);
    const timer = setInterval(() => handleTick(stopTimer), TICK_MS);
    return stopTimer;
  }, [isDragging]);

  // A browser turns a moving finger into a scroll, which cancels the gesture, unless that is prevented.
  useEffect(() => {
    const container = containerRef.current;
    if (Platform.OS !== 'web' || !(container instanceof HTMLElement)) return;
    const preventScroll = (event: TouchEvent) => isActive.get() && event.preventDefault();
    container.addEventListener('touchmove', preventScroll, { passive: false });
    return () => container.removeEventListener('touchmove', preventScroll);
  }, [isActive]);

  const addHandlers = (pan: PanGesture, isMouseOnly: boolean) =>
    pan
      .onBegin(({ x, y }) => {
        'worklet';
        origin.set({ x, y });
      })
      .onStart(({ x, y, pointerType }) => {
        'worklet';
        if (isMouseOnly && pointerType !== PointerType.MOUSE) return;
        pointer.set({ x, y });
        isActive.set(true);
        scheduleOnRN(startDrag, origin.get());
      })
      .onUpdate(({ x, y }) => {
        'worklet';
        pointer.set({ x, y });
      })
      .onEnd(({ x, y }, isReleased) => {
        'worklet';
        scheduleOnRN(reportDragEnd, { point: { x, y }, isReleased });
      });

  const gesture = Gesture.Race(
    addHandlers(Gesture.Pan().activateAfterLongPress(HOLD_MS).withTestId('planner-drag'), false),
    addHandlers(
      Gesture.Pan()
        .enabled(Platform.OS === 'web')
        .minDistance(SLOP),
      true,
    ),
  );

  return { gesture, containerRef, isDragging, pointer, isPressSuppressed: () => isActive.get() };
}
