import { getSwissStatus } from '@/core/tournament/stages/swissRounds';
import { useScope } from '../scope';

/** The status of each division that is paired round by round. */
export function useSwissStatuses() {
  const { tournament, view } = useScope();
  return tournament.divisions.flatMap((division) => {
    const status = getSwissStatus(division, view);
    return status ? { ...status, division } : [];
  });
}
