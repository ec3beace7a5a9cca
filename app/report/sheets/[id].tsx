import { useLocalSearchParams } from 'expo-router';
import { BlankSheetsScreen } from '@/components/report/BlankSheetsScreen';
import { useResolvedTournament } from '@/components/tournament/useResolvedTournament';
import { NotFound } from '@/components/ui';

export default function BlankSheetsRoute() {
  const resolved = useResolvedTournament(useLocalSearchParams<{ id: string }>().id);
  if (!resolved) return <NotFound />;
  return <BlankSheetsScreen tournament={resolved.tournament} view={resolved.view} />;
}
