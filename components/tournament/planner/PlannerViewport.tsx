import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { NameText } from '@/components/ui';
import { findFixtureCell, type PlannerCell } from '@/core/tournament/planner/grid';
import type { FixtureView } from '@/core/tournament/view/types';
import type { Size } from '@/lib/hooks/useMeasuredSize';
import { useStableCallback } from '@/lib/hooks/useStableCallback';
import { dotted } from '@/lib/i18n/text';
import { getCourtLabel } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { TILE_TEXT } from '../fixture/DutyLine';
import { CellView } from './CellView';
import { DragGhost } from './DragGhost';
import { CELL_GAP, getColumnLeft, HEADER_HEIGHT, TIME_WIDTH, type Point } from './layout';
import { RowLabel } from './RowLabel';
import type { Moves } from './useMoves';
import { usePlannerDrag } from './usePlannerDrag';
import { usePlannerLayout } from './usePlannerLayout';
import { usePlannerScroll } from './usePlannerScroll';
import { addOverscan, getRevealOffset, getVisibleContent } from './visibleContent';

const ORIGIN: Point = { x: 0, y: 0 };

export type PlannerProps = {
  moves: Moves;
  /** The fixture with an outline. */
  selectedId?: string;
  /** The grid scrolls to this fixture whenever the id changes. */
  revealedId: string | undefined;
  matchesFilter: (fixture: FixtureView) => boolean;
  /** Called for a tap on a fixture, unless a move is in progress. */
  onSelect: (fixture: FixtureView) => void;
};

/** Scrolls both ways, and renders only the cells near `viewport`. */
export function PlannerViewport({
  viewport,
  moves,
  revealedId,
  onSelect,
  selectedId,
  matchesFilter,
}: PlannerProps & { viewport: Size }) {
  const { t } = useWords();
  const { background } = usePalette();
  const { grid, layout } = usePlannerLayout(viewport.width);

  function getOffsetToReveal(fixtureId: string | undefined, offset: Point) {
    const indexes = findFixtureCell(grid, fixtureId);
    return indexes && getRevealOffset(layout, { ...viewport, ...offset }, indexes);
  }

  const [initialOffset] = useState(() => getOffsetToReveal(revealedId, ORIGIN) ?? ORIGIN);
  const scroll = usePlannerScroll(initialOffset);
  const { offsetX, horizontalProps, verticalProps, roundedOffset } = scroll;
  const { containerRef, isPressSuppressed, ...drag } = usePlannerDrag({
    layout,
    viewport,
    scroll,
    moves,
  });
  const stickyStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const { movingFixture, hoveredCell, hoveredClashTexts, finishMove } = moves;
  // The first render is limited to the viewport. A deferred render adds the overscan.
  const hasOverscan = useDeferredValue(true, false);
  const { rows, cells } = getVisibleContent(
    layout,
    hasOverscan
      ? addOverscan({ ...viewport, ...roundedOffset })
      : { ...viewport, ...initialOffset },
    findFixtureCell(grid, movingFixture?.id),
  );

  const revealFixture = useEffectEvent((fixtureId: string | undefined) => {
    const offset = getOffsetToReveal(fixtureId, scroll.getOffset());
    if (offset) scroll.scrollTo(offset);
  });
  useEffect(() => revealFixture(revealedId), [revealedId, viewport.width]);

  // Stable, so that the start and the end of a move do not render every tile again.
  const handlePress = useStableCallback((cell: PlannerCell) => {
    if (isPressSuppressed()) return;
    if (movingFixture) void finishMove(cell);
    else if (cell.kind === 'fixture') onSelect(cell.fixture);
  });

  function getHighlight(cell: PlannerCell) {
    if (cell === hoveredCell) return hoveredClashTexts.length > 0 ? 'live' : 'fine';
    const isSelected =
      cell.kind === 'fixture' && cell.fixture.id === (movingFixture?.id ?? selectedId);
    return isSelected ? 'accent' : undefined;
  }

  return (
    <GestureDetector gesture={drag.gesture} touchAction="manipulation">
      <View ref={containerRef} collapsable={false} style={styles.fill}>
        <Animated.ScrollView
          {...horizontalProps}
          horizontal
          bounces={false}
          keyboardShouldPersistTaps="handled"
        >
          <View style={{ width: layout.width }}>
            <View style={styles.header}>
              {grid.courts.map((court, index) => (
                <NameText
                  key={court.id}
                  isSentence
                  width={layout.columnWidth - CELL_GAP}
                  variant="section"
                  tone="muted"
                  style={[
                    styles.absolute,
                    { left: getColumnLeft(layout, index), width: layout.columnWidth - CELL_GAP },
                  ]}
                  {...TILE_TEXT}
                >
                  {dotted(getCourtLabel(t, court), court.isClosed && t('dashboard.court.closed'))}
                </NameText>
              ))}
              <Animated.View
                style={[styles.corner, { backgroundColor: background }, stickyStyle]}
              />
            </View>
            <Animated.ScrollView
              {...verticalProps}
              nestedScrollEnabled
              keyboardShouldPersistTaps="handled"
              style={styles.fill}
            >
              <View style={{ height: layout.height }}>
                {cells.map(({ key, cell, left, top }) => (
                  <CellView
                    key={key}
                    cell={cell}
                    left={left}
                    top={top}
                    layout={layout}
                    highlight={getHighlight(cell)}
                    isMoveInProgress={!!movingFixture}
                    matchesFilter={matchesFilter}
                    onPress={handlePress}
                  />
                ))}
                <Animated.View
                  style={[
                    styles.labels,
                    { width: Math.min(viewport.width, layout.width) },
                    stickyStyle,
                  ]}
                >
                  {rows.map(({ index, ...row }) => (
                    <RowLabel key={index} {...row} width={Math.min(viewport.width, layout.width)} />
                  ))}
                </Animated.View>
              </View>
            </Animated.ScrollView>
          </View>
        </Animated.ScrollView>
        {drag.isDragging && movingFixture && (
          <DragGhost fixture={movingFixture} pointer={drag.pointer} layout={layout} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  absolute: { position: 'absolute' },
  header: { height: HEADER_HEIGHT, justifyContent: 'center' },
  corner: { width: TIME_WIDTH, height: HEADER_HEIGHT },
  // It has no height, so it covers no tile.
  labels: { position: 'absolute', top: 0 },
});
