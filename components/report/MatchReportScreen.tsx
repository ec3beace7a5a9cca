import { useState } from 'react';
import { useResolvedTournament } from '@/components/tournament/useResolvedTournament';
import { NotFound, Segmented } from '@/components/ui';
import { replay } from '@/core/match/replay';
import type { MatchLog } from '@/core/schemas/event';
import { createScoreSheet, usesScoreSheet } from '@/core/scoreSheet/scoreSheet';
import { dotted } from '@/lib/i18n/text';
import { getFixtureTitle, getRoundName } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { buildMatchReport } from '@/lib/report/match/matchReport';
import { buildScoreSheet } from '@/lib/report/scoreSheet/scoreSheetReport';
import { useMatchItem } from '@/store/matchHooks';
import { ReportScreen } from './ReportScreen';
import { usePaperSize } from './usePaperSize';

export type MatchDocument = 'report' | 'scoreSheet';

type Props = { id: string; log: MatchLog; initialDocument?: MatchDocument };

export function MatchReportScreen({ id, log, initialDocument }: Props) {
  const words = useWords();
  const { t } = words;
  const record = useMatchItem(id)?.record;
  const { tournament, view } = useResolvedTournament(record?.tournamentId) ?? {};
  const paperSize = usePaperSize();
  const [isScoreSheet, setIsScoreSheet] = useState(
    initialDocument === 'scoreSheet' || usesScoreSheet(log, record),
  );
  const { match } = replay(log);
  if (!match || !record) return <NotFound />;

  const timeZone = tournament?.timeZone;
  const fixture = view?.fixtures.find(({ matchId }) => matchId === id);
  const occasion =
    fixture && dotted(tournament?.name, getFixtureTitle(t, fixture), getRoundName(t, fixture.name));
  const report = isScoreSheet
    ? buildScoreSheet(words, createScoreSheet(match, record), { paperSize, timeZone })
    : buildMatchReport(words, match, { ...record, occasion, timeZone });
  const options = [
    { value: false, label: t('report.match') },
    { value: true, label: t('scoreSheet.title') },
  ];
  return (
    <ReportScreen title={t(isScoreSheet ? 'scoreSheet.title' : 'report.match')} report={report}>
      <Segmented
        tabs
        label={t('report.document')}
        options={options}
        value={isScoreSheet}
        onChange={setIsScoreSheet}
      />
    </ReportScreen>
  );
}
