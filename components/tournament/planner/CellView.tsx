import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { washOf } from '@/constants/colours';
import { RADIUS } from '@/constants/layout';
import type { PlannerCell } from '@/core/tournament/planner/grid';
import type { FixtureView } from '@/core/tournament/view/types';
import { getSlotText } from '@/lib/i18n/scheduleWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { useScope } from '../scope';
import { PlannerTile } from './PlannerTile';
import type { Moves } from './useMoves';

type Props = {
  cell: PlannerCell;
  frame: { left: number; top: number; width: number; height: number };
  moves: Moves;
  selectedId: string | undefined;
  matchesFilter: (fixture: FixtureView) => boolean;
  onPress: (cell: PlannerCell) => void;
};

/** A fixture or a free slot of the planner. A free slot is a button only during a move. */
export function CellView({ cell, frame, moves, selectedId, matchesFilter, onPress }: Props) {
  const { t, language } = useWords();
  const palette = usePalette();
  const { tournament } = useScope();
  const { movingFixture, hoveredCell, hoveredClashTexts } = moves;
  const targetTone = hoveredClashTexts.length > 0 ? 'live' : 'fine';
  const isTarget = cell === hoveredCell;

  if (cell.kind === 'fixture') {
    const isSelected = cell.fixture.id === (movingFixture?.id ?? selectedId);
    return (
      <View style={[styles.cell, frame]}>
        <PlannerTile
          fixture={cell.fixture}
          highlight={isTarget ? targetTone : isSelected ? 'accent' : undefined}
          isFilteredOut={!movingFixture && !isSelected && !matchesFilter(cell.fixture)}
          onPress={() => onPress(cell)}
        />
      </View>
    );
  }

  return (
    <View style={[styles.cell, frame]}>
      <Card
        aria-label={
          movingFixture && dotted(t('dashboard.free'), getSlotText(t, language, tournament, cell))
        }
        onPress={movingFixture && (() => onPress(cell))}
        style={[
          styles.free,
          isTarget && {
            borderColor: palette[targetTone],
            backgroundColor: washOf(palette, targetTone),
          },
        ]}
      >
        <Text variant="caption" tone={movingFixture ? 'text' : 'muted'} maxFontSizeMultiplier={1.3}>
          {t('dashboard.free')}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute' },
  free: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.inner,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    backgroundColor: 'transparent',
  },
});
