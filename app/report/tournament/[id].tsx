import { useLocalSearchParams } from 'expo-router';
import { Deferred } from '@/components/shell/Deferred';
import { TournamentScope } from '@/components/tournament/TournamentScope';

export default function TournamentReportRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <TournamentScope id={id}>
      <Deferred>{({ TournamentReportScreen }) => <TournamentReportScreen />}</Deferred>
    </TournamentScope>
  );
}
