import { listMatters } from '@/core/tournament/matters';
import { useNow } from '@/lib/hooks/useNow';
import { useScope } from '../scope';
import { useClashes } from '../useClashes';

/** Of all divisions, so that no filter hides a problem. */
export const useMatters = () =>
  listMatters(useScope().view.fixtures, { clashes: useClashes(), now: useNow() });
