import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Button,
  ControlRow,
  EmptyState,
  IconButton,
  Row,
  Screen,
  Segmented,
} from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { MAX_HEADER_FONT_SCALE } from '@/constants/type';
import { useIsOnItsSide } from '@/lib/hooks/useIsOnItsSide';
import { useIsWide } from '@/lib/hooks/useIsWide';
import { getFormatsText } from '@/lib/i18n/scheduleWords';
import { dotted } from '@/lib/i18n/text';
import { getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { FontScaleLimit } from '@/lib/theme/fontScale';
import { useStores } from '@/store/StoresProvider';
import { Bracket } from '../bracket/Bracket';
import { SearchChip } from '../dashboard/SearchChip';
import { DivisionFilter } from '../DivisionFilter';
import { MatterChips } from '../matters/MatterChips';
import { useMatters } from '../matters/useMatters';
import { useScope } from '../scope';
import { isCustomStage } from './plan';
import { Planner } from './Planner';
import { PlanSheet } from './PlanSheet';
import { PlanSummary } from './PlanSummary';
import { UndoChip } from './UndoChip';
import { useMoves } from './useMoves';
import { usePlannerFilter } from './usePlannerFilter';

const TABS = ['schedule', 'bracket'] as const;

/** The schedule as a plan: its times, courts and clashes, and a custom tournament's fixtures. */
export function PlannerScreen() {
  const { t } = useWords();
  const { newId } = useStores();
  const { tournament, view, divisionId, showOptions } = useScope();
  const moves = useMoves();
  const filter = usePlannerFilter();
  const matters = useMatters().filter(({ kind }) => kind === 'clashes' || kind === 'overflow');
  const [isWide, isOnItsSide] = [useIsWide(), useIsOnItsSide()];
  const [tab, setTab] = useState<(typeof TABS)[number]>('schedule');
  const [newFixtureId, setNewFixtureId] = useState<string>();
  const { id, name, divisions, isLocked } = tournament;
  const customStage = divisions
    .filter((division) => !divisionId || division.id === divisionId)
    .flatMap(({ stages }) => stages)
    .find(isCustomStage);

  return (
    <Screen
      title={t('preview.title')}
      subtitle={dotted(getFormatsText(t, tournament), name)}
      scroll={false}
      wide
      actions={
        <IconButton
          icon="people-outline"
          label={t('dashboard.teams')}
          onPress={() => router.navigate(`/tournament/${id}/teams`)}
        />
      }
      footer={
        (tab === 'bracket' || !moves.movingFixture) && (
          <ControlRow>
            {customStage && (
              <Button
                grow
                icon="add"
                label={t('preview.add')}
                disabledReason={isLocked && getTournamentViolationText(t, { code: 'locked' })}
                onPress={() => setNewFixtureId(newId())}
              />
            )}
            <Button
              grow
              variant="primary"
              label={t('common.done')}
              onPress={() => router.dismissTo(`/tournament/${id}`)}
            />
          </ControlRow>
        )
      }
    >
      <View style={[styles.content, isOnItsSide && styles.sideBySide]}>
        <ScrollView style={isOnItsSide ? styles.controlsBeside : styles.controlsAbove}>
          <FontScaleLimit max={MAX_HEADER_FONT_SCALE}>
            <Row wrap gap="md" style={styles.controls}>
              {view.fixtures.some(({ isInBracket }) => isInBracket) && (
                <View style={isWide ? styles.half : styles.full}>
                  <Segmented
                    tabs
                    label={name}
                    options={TABS.map((value) => ({ value, label: t(`tournament.${value}`) }))}
                    value={tab}
                    onChange={setTab}
                  />
                </View>
              )}
              {tab === 'schedule' && view.fixtures.length > 0 && (
                <>
                  <View style={isWide ? styles.half : styles.full}>
                    <PlanSummary />
                  </View>
                  <Row wrap style={[styles.full, styles.controls]}>
                    <DivisionFilter />
                    <SearchChip
                      teamId={filter.teamId}
                      onSelectTeam={filter.selectTeam}
                      onSelectFixture={(fixture) => {
                        filter.setRevealedId(fixture.id);
                        moves.startMove(fixture);
                      }}
                    />
                    <UndoChip moves={moves} />
                    <MatterChips matters={matters} />
                  </Row>
                </>
              )}
            </Row>
          </FontScaleLimit>
        </ScrollView>
        <View style={styles.content}>
          {tab === 'bracket' ? (
            <Bracket onPick={(fixtureId) => showOptions(fixtureId, 'edit')} />
          ) : view.fixtures.length > 0 ? (
            <Planner
              moves={moves}
              revealedId={filter.revealedId}
              matchesFilter={filter.matchesFilter}
              onSelect={moves.startMove}
            />
          ) : (
            <EmptyState
              icon="construct-outline"
              title={t('home.empty')}
              message={t('tournament.explanation.custom')}
            />
          )}
        </View>
      </View>
      {customStage && !!newFixtureId && (
        <PlanSheet
          fixtureId={newFixtureId}
          stageId={customStage.id}
          onClose={() => setNewFixtureId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACE.xs },
  sideBySide: { flexDirection: 'row', gap: SPACE.lg },
  controlsAbove: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  controlsBeside: { flexGrow: 0, width: 250 },
  controls: { rowGap: 0 },
  full: { width: '100%' },
  half: { flexGrow: 1, flexBasis: '40%' },
});
