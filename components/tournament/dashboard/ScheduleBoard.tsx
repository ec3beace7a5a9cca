import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, Column, confirmDiscard, Row, useLeaveGuard } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { FixtureView } from '@/core/tournament/view/types';
import { useWords } from '@/lib/i18n/useWords';
import { DivisionFilter } from '../DivisionFilter';
import { FixturePanel } from '../fixture/FixturePanel';
import { Planner } from '../planner/Planner';
import { UndoChip } from '../planner/UndoChip';
import { useMoves } from '../planner/useMoves';
import { usePlannerFilter } from '../planner/usePlannerFilter';
import { useScope } from '../scope';
import { RunningLateSheet } from './RunningLateSheet';
import { ScheduleNotices } from './ScheduleNotices';
import { SearchChip } from './SearchChip';
import { isUpcoming } from './useUpcomingDate';
import { ZoneNote } from './ZoneNote';

/** The schedule on a tablet: the planner, with the selected match in a side panel. */
export function ScheduleBoard() {
  const { t } = useWords();
  const { view } = useScope();
  const moves = useMoves();
  const { teamId, selectTeam, revealedId, setRevealedId, matchesFilter } = usePlannerFilter();
  const [selectedId, setSelectedId] = useState<string>();
  const [isDirty, setIsDirty] = useState(false);
  const [isShiftOpen, setIsShiftOpen] = useState(false);
  const selected = view.fixtures.find(({ id }) => id === selectedId);
  useLeaveGuard(isDirty);

  function showFixture(fixture: FixtureView | undefined) {
    setSelectedId(fixture?.id);
    setRevealedId(fixture?.id);
  }

  async function selectFixture(fixture: FixtureView | undefined) {
    if (fixture?.id !== selectedId && (!isDirty || (await confirmDiscard(t)))) showFixture(fixture);
  }

  return (
    <View style={styles.board}>
      <Column gap="xs" grow>
        <Row wrap style={styles.toolbar}>
          <DivisionFilter />
          <Row wrap style={styles.tools}>
            <SearchChip teamId={teamId} onSelectTeam={selectTeam} onSelectFixture={selectFixture} />
            {view.fixtures.some(isUpcoming) && (
              <Chip
                icon="time-outline"
                label={t('dashboard.late')}
                onPress={() => setIsShiftOpen(true)}
              />
            )}
            <UndoChip moves={moves} />
          </Row>
        </Row>
        <ScrollView style={styles.notices} contentContainerStyle={styles.noticeList}>
          <ScheduleNotices />
          <ZoneNote />
        </ScrollView>
        <Planner
          moves={moves}
          selectedId={selectedId}
          revealedId={revealedId}
          matchesFilter={matchesFilter}
          onSelect={selectFixture}
        />
      </Column>
      {selected && (
        <FixturePanel
          fixture={selected}
          onDirtyChange={setIsDirty}
          onSaved={showFixture}
          onMove={() => moves.startMove(selected)}
          onClose={() => selectFixture(undefined)}
        />
      )}
      {isShiftOpen && <RunningLateSheet onClose={() => setIsShiftOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, flexDirection: 'row', gap: SPACE.lg },
  toolbar: { justifyContent: 'space-between', rowGap: 0 },
  tools: { flexShrink: 1, rowGap: 0 },
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  noticeList: { gap: SPACE.sm },
});
