import { useLocalSearchParams } from 'expo-router';
import { Deferred } from '@/components/shell/Deferred';

export default function NewMatchRoute() {
  const { tournament, fixture } = useLocalSearchParams<{ tournament?: string; fixture?: string }>();
  if (!tournament || !fixture) return <Deferred>{({ BlankSetup }) => <BlankSetup />}</Deferred>;
  return (
    <Deferred>
      {({ FixtureSetup }) => <FixtureSetup tournamentId={tournament} fixtureId={fixture} />}
    </Deferred>
  );
}
