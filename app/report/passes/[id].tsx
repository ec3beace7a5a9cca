import { useLocalSearchParams } from 'expo-router';
import { PassSheetScreen } from '@/components/report/PassSheetScreen';
import { NotFound } from '@/components/ui';
import { useTournamentItem } from '@/store/tournamentHooks';

export default function PassSheetRoute() {
  const item = useTournamentItem(useLocalSearchParams<{ id: string }>().id);
  return item ? <PassSheetScreen tournament={item.record} /> : <NotFound />;
}
