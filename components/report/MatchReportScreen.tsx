import { useResolvedTournament } from '@/components/tournament/useResolvedTournament';
import { NotFound } from '@/components/ui';
import { replay } from '@/core/match/replay';
import type { MatchLog } from '@/core/schemas/event';
import { dotted } from '@/lib/i18n/text';
import { getFixtureTitle, getRoundName } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { buildMatchReport } from '@/lib/report/match/matchReport';
import { useMatchItem } from '@/store/matchHooks';
import { ReportScreen } from './ReportScreen';

export function MatchReportScreen({ id, log }: { id: string; log: MatchLog }) {
  const words = useWords();
  const { t } = words;
  const record = useMatchItem(id)?.record;
  const { tournament, view } = useResolvedTournament(record?.tournamentId) ?? {};
  const { match } = replay(log);
  if (!match || !record) return <NotFound />;

  const fixture = view?.fixtures.find(({ matchId }) => matchId === id);
  const occasion =
    fixture && dotted(tournament?.name, getFixtureTitle(t, fixture), getRoundName(t, fixture.name));
  const report = buildMatchReport(words, match, {
    ...record,
    occasion,
    timeZone: tournament?.timeZone,
  });
  return <ReportScreen title={t('report.match')} report={report} />;
}
