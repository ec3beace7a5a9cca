import { StyleSheet } from 'react-native';
import { Card, Text } from '@/components/ui';
import { washOf, type Tone } from '@/constants/colours';
import { RADIUS } from '@/constants/layout';
import type { PlannerCell } from '@/core/tournament/planner/grid';
import type { FixtureView } from '@/core/tournament/view/types';
import { getSlotText } from '@/lib/i18n/scheduleWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { useScope } from '../scope';
import { CELL_GAP, type PlannerLayout } from './layout';
import { PlannerTile } from './PlannerTile';

type Props = {
  cell: PlannerCell;
  layout: PlannerLayout;
  left: number;
  top: number;
  /** The tone of the outline that marks a selection or a drop target. */
  highlight: Tone | undefined;
  isMoveInProgress: boolean;
  matchesFilter: (fixture: FixtureView) => boolean;
  onPress: (cell: PlannerCell) => void;
};

/** A fixture or a free slot of the planner. A free slot is a button only during a move. */
export function CellView({
  cell,
  layout,
  left,
  top,
  highlight,
  isMoveInProgress,
  matchesFilter,
  onPress,
}: Props) {
  const { t, language } = useWords();
  const palette = usePalette();
  const { tournament } = useScope();
  const width = layout.columnWidth - CELL_GAP;
  const frame = [styles.cell, { left, top, width, height: layout.slotHeight - CELL_GAP }];

  if (cell.kind === 'fixture') {
    return (
      <PlannerTile
        fixture={cell.fixture}
        highlight={highlight}
        isFilteredOut={!isMoveInProgress && !highlight && !matchesFilter(cell.fixture)}
        onPress={() => onPress(cell)}
        width={width}
        style={frame}
      />
    );
  }

  return (
    <Card
      {...(isMoveInProgress && {
        'aria-label': dotted(t('dashboard.free'), getSlotText(t, language, tournament, cell)),
        onPress: () => onPress(cell),
      })}
      style={[
        frame,
        styles.free,
        highlight && {
          borderColor: palette[highlight],
          backgroundColor: washOf(palette, highlight),
        },
      ]}
    >
      <Text
        variant="caption"
        tone={isMoveInProgress ? 'text' : 'muted'}
        maxFontSizeMultiplier={1.3}
      >
        {t('dashboard.free')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute' },
  free: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.inner,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    backgroundColor: 'transparent',
  },
});
