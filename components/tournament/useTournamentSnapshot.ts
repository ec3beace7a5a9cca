import type { PlanContext } from '@/core/tournament/timetable/plan';
import { useStores } from '@/store/StoresProvider';

/** Returns a function that reads the stored tournament and its results at the time of the call. */
export function useTournamentSnapshot(tournamentId: string) {
  const { tournaments, matches } = useStores();

  return function getSnapshot() {
    const entries = matches.state.getState().all;
    const context: PlanContext = {
      at: new Date().toISOString(),
      getSummary: (matchId) => entries.get(matchId)?.summary,
    };
    return { tournament: tournaments.state.getState().all.get(tournamentId)?.record, context };
  };
}
