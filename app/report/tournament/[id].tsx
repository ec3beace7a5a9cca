import { useLocalSearchParams } from 'expo-router';
import { TournamentReportScreen } from '@/components/report/TournamentReportScreen';
import { TournamentScope } from '@/components/tournament/TournamentScope';

export default function TournamentReportRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <TournamentScope id={id}>
      <TournamentReportScreen />
    </TournamentScope>
  );
}
