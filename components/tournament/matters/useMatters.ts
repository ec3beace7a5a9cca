import { listMatters } from '@/core/tournament/matters';
import { useNow } from '@/lib/hooks/useNow';
import { useDisputedMatchIds } from '@/store/disputeHooks';
import { useScope } from '../scope';
import { useClashes } from '../useClashes';

/** Of all divisions, so that no filter hides a problem. */
export function useMatters() {
  const { tournament, view } = useScope();
  return listMatters(view.fixtures, {
    clashes: useClashes(),
    disputedMatchIds: useDisputedMatchIds(tournament.id),
    now: useNow(),
  });
}
