import { useState } from 'react';
import { FilterChip } from '@/components/tournament/dashboard/FilterChip';
import { Chip, EmptyState, Row, Screen } from '@/components/ui';
import type { Tournament } from '@/core/schemas/tournament';
import { getDayInZone } from '@/core/tournament/clock';
import { filterFixtures, isUnplayed } from '@/core/tournament/view/queries';
import type { FixtureView, TournamentView } from '@/core/tournament/view/types';
import { formatDay } from '@/lib/i18n/format';
import { getCourtLabel, getCourtName } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { createFixtureSheet } from '@/lib/report/scoreSheet/fixtureSheets';
import { splitIntoChunks } from '@/lib/report/scoreSheet/pagination';
import { buildScoreSheets } from '@/lib/report/scoreSheet/scoreSheetReport';
import { useSavedTeams } from '@/store/teamHooks';
import { ReportScreen } from './ReportScreen';
import { usePaperSize } from './usePaperSize';

/** A sheet is about 2,000 elements, so this bounds the memory that a phone's web view needs. */
const SHEETS_PER_DOCUMENT = 20;

type Filter = { day?: string; court?: number; batchIndex?: number };

/** Score sheets for the matches of `tournament` that have not begun. */
export function BlankSheetsScreen({
  tournament,
  view,
}: {
  tournament: Tournament;
  view: TournamentView;
}) {
  const words = useWords();
  const { t, language } = words;
  const savedTeams = useSavedTeams();
  const paperSize = usePaperSize();
  const [{ day, court, batchIndex = 0 }, setFilter] = useState<Filter>({});
  const { name, courts, timeZone } = tournament;
  const title = t('scoreSheet.blank.title');

  const unplayed = view.fixtures.filter(
    (fixture) => fixture.kind === 'match' && isUnplayed(fixture),
  );
  if (unplayed.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="grid-outline"
          title={t('scoreSheet.blank.empty')}
          message={t('scoreSheet.blank.emptyHint')}
        />
      </Screen>
    );
  }

  const getDay = ({ time }: FixtureView) => time && getDayInZone(time, timeZone);
  const days = [...new Set(unplayed.flatMap((fixture) => getDay(fixture) || []))];
  const onDay = unplayed.filter((fixture) => !day || getDay(fixture) === day);
  const usedCourts = courts.filter(({ number }) =>
    onDay.some((fixture) => fixture.court === number),
  );
  const batches = splitIntoChunks(filterFixtures(onDay, { court }), SHEETS_PER_DOCUMENT);
  const batchLabel = batches.length > 1 ? `${batchIndex + 1} / ${batches.length}` : '';
  const sheets = (batches[batchIndex] ?? []).map((fixture) =>
    createFixtureSheet(t, tournament, fixture, (id) => savedTeams.find((team) => team.id === id)),
  );
  const fileNameParts = [name, day ?? '', getCourtName(t, courts, court ?? null), batchLabel];

  return (
    <ReportScreen
      title={title}
      hint={t('scoreSheet.blank.hint')}
      report={buildScoreSheets(words, fileNameParts, sheets, { paperSize, timeZone })}
    >
      <Row wrap>
        {days.length > 1 && (
          <FilterChip
            label={t('report.date')}
            options={days.map((value) => ({ value, label: formatDay(language, value) }))}
            value={day}
            onChange={(value) => setFilter({ day: value })}
          />
        )}
        <FilterChip
          label={t('setup.court')}
          options={usedCourts.map((each) => ({
            value: each.number,
            label: getCourtLabel(t, each),
          }))}
          value={court}
          onChange={(value) => setFilter({ day, court: value })}
        />
        {batches.length > 1 && (
          <Chip
            icon="play-forward-outline"
            label={`${t('report.document')} ${batchLabel}`}
            onPress={() => setFilter({ day, court, batchIndex: (batchIndex + 1) % batches.length })}
          />
        )}
      </Row>
    </ReportScreen>
  );
}
