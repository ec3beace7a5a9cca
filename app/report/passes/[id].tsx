import { useLocalSearchParams } from 'expo-router';
import { Deferred } from '@/components/shell/Deferred';
import { NotFound } from '@/components/ui';
import { PASS_KINDS } from '@/core/schemas/pass';
import { useTournamentItem } from '@/store/tournamentHooks';

export default function PassSheetRoute() {
  const { id, kind } = useLocalSearchParams<{ id: string; kind?: string }>();
  const item = useTournamentItem(id);
  const passKind = PASS_KINDS.find((other) => other === kind) ?? 'court';
  return item ? (
    <Deferred>
      {({ PassSheetScreen }) => <PassSheetScreen tournament={item.record} kind={passKind} />}
    </Deferred>
  ) : (
    <NotFound />
  );
}
