import { useLocalSearchParams } from 'expo-router';
import { Deferred } from '@/components/shell/Deferred';
import { NotFound } from '@/components/ui';
import { useIsByPass, useTournamentItem } from '@/store/tournamentHooks';

export default function EditTournamentRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useTournamentItem(id);
  const byPass = useIsByPass(id);
  return item && !byPass ? (
    <Deferred>{({ TournamentEditor }) => <TournamentEditor tournament={item.record} />}</Deferred>
  ) : (
    <NotFound />
  );
}
