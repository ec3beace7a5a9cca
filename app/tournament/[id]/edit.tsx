import { useLocalSearchParams } from 'expo-router';
import { TournamentEditor } from '@/components/tournament/editor/TournamentEditor';
import { NotFound } from '@/components/ui';
import { useIsByPass, useTournamentItem } from '@/store/tournamentHooks';

export default function EditTournamentRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useTournamentItem(id);
  const byPass = useIsByPass(id);
  return item && !byPass ? <TournamentEditor tournament={item.record} /> : <NotFound />;
}
