import { useLocalSearchParams } from 'expo-router';
import { BlankSetup } from '@/components/setup/BlankSetup';
import { FixtureSetup } from '@/components/setup/FixtureSetup';

export default function NewMatchRoute() {
  const { tournament, fixture } = useLocalSearchParams<{ tournament?: string; fixture?: string }>();
  if (!tournament || !fixture) return <BlankSetup />;
  return <FixtureSetup tournamentId={tournament} fixtureId={fixture} />;
}
