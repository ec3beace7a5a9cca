import { StyleSheet } from 'react-native';
import { Button, Card, Column, ControlRow, NameText, Text, useAnnouncement } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { getFixtureStage } from '@/core/tournament/matchSetup';
import type { PlannerCell } from '@/core/tournament/planner/grid';
import type { FixtureView } from '@/core/tournament/view/types';
import { getSidesText, getSlotText } from '@/lib/i18n/scheduleWords';
import { dotted } from '@/lib/i18n/text';
import { getFixtureTitle } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { FontScaleLimit } from '@/lib/theme/fontScale';
import { TILE_TEXT } from '../fixture/DutyLine';
import { useScope } from '../scope';
import { isCustomStage } from './plan';
import type { Moves } from './useMoves';

const MIN_TEXTS_WIDTH = 220;

/** Names the fixture that is being moved, and its target and clashes during a drag. */
export function MoveBar({ fixture, moves }: { fixture: FixtureView; moves: Moves }) {
  const { t, language } = useWords();
  const { tournament, showOptions } = useScope();
  const { hoveredCell, hoveredClashTexts, cancelMove } = moves;
  const [clashText] = hoveredClashTexts;

  function describeTarget(cell: PlannerCell | null) {
    if (!cell) return t('dashboard.planner.moveHint');
    if (cell.kind === 'free') return getSlotText(t, language, tournament, cell);
    return t('dashboard.planner.swapWith', { number: cell.fixture.number ?? 0 });
  }
  const status = clashText ?? describeTarget(hoveredCell);
  useAnnouncement(status);

  return (
    <FontScaleLimit max={TILE_TEXT.maxFontSizeMultiplier}>
      <Card style={styles.bar}>
        <Column gap="xs" style={styles.texts}>
          <NameText isSentence variant="strong" width={MIN_TEXTS_WIDTH} numberOfLines={2}>
            {dotted(getFixtureTitle(t, fixture), getSidesText(t, fixture))}
          </NameText>
          <Text
            role="status"
            variant="caption"
            tone={clashText ? 'live' : 'muted'}
            numberOfLines={2}
            style={styles.status}
          >
            {status}
          </Text>
        </Column>
        <ControlRow style={styles.buttons}>
          <Button
            grow
            label={t(
              isCustomStage(getFixtureStage(tournament, fixture))
                ? 'fixture.edit'
                : 'fixture.otherTime',
            )}
            onPress={() => {
              cancelMove();
              showOptions(fixture.id, 'edit');
            }}
          />
          <Button grow label={t('common.cancel')} onPress={cancelMove} />
        </ControlRow>
      </Card>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 0,
    marginVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  texts: { flexGrow: 100, flexShrink: 1, flexBasis: MIN_TEXTS_WIDTH },
  // Two lines high at all times, so that the grid keeps its size during a drag.
  status: { minHeight: 36 },
  buttons: { flexGrow: 1 },
});
