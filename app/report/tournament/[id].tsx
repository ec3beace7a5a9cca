import { useLocalSearchParams } from 'expo-router';
import { ReportScreen } from '@/components/report/ReportScreen';
import { useResolvedTournament } from '@/components/tournament/useResolvedTournament';
import { NotFound } from '@/components/ui';
import { tournamentPath } from '@/core/public/addresses';
import { useWords } from '@/lib/i18n/useWords';
import { tournamentReport } from '@/lib/report/tournament/tournamentReport';
import { useStores } from '@/store/StoresProvider';

export default function TournamentReportRoute() {
  const words = useWords();
  const { serverUrl } = useStores();
  const resolved = useResolvedTournament(useLocalSearchParams<{ id: string }>().id);
  if (!resolved) return <NotFound />;

  const { tournament, view, publication } = resolved;
  const slug = publication.published && publication.slug;
  const link = serverUrl && slug ? serverUrl + tournamentPath(slug) : null;
  return (
    <ReportScreen
      title={words.t('report.tournament')}
      hint={link ? undefined : words.t('report.publishForCode')}
      report={tournamentReport(words, tournament, view, link)}
    />
  );
}
