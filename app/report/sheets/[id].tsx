import { useLocalSearchParams } from 'expo-router';
import { Deferred } from '@/components/shell/Deferred';
import { useResolvedTournament } from '@/components/tournament/useResolvedTournament';
import { NotFound } from '@/components/ui';

export default function BlankSheetsRoute() {
  const resolved = useResolvedTournament(useLocalSearchParams<{ id: string }>().id);
  if (!resolved) return <NotFound />;
  return (
    <Deferred>
      {({ BlankSheetsScreen }) => (
        <BlankSheetsScreen tournament={resolved.tournament} view={resolved.view} />
      )}
    </Deferred>
  );
}
