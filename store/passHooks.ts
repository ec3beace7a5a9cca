import { useStore } from 'zustand';
import type { Pass } from '@/core/schemas/pass';
import { createPassCoverage } from '@/core/tournament/passCoverage';
import { useStores } from './StoresProvider';
import { useIsByPass, useTournamentItem, useTournamentSummaries } from './tournamentHooks';

/** The passes that this device holds, the selected one first. */
export const useHeldPasses = () => useStore(useStores().passes.state, ({ passes }) => passes);

/** The secrets of the held passes that are known to be revoked or expired. */
export const useEndedSecrets = () =>
  useStore(useStores().passes.state, ({ endedSecrets }) => endedSecrets);

/** The held passes that cover match `matchId`. Null if no pass is needed for its tournament. */
export function useCoveringPasses(
  tournamentId: string | null | undefined,
  matchId: string,
): Pass[] | null {
  const passes = useHeldPasses();
  const passTournamentId = useIsByPass(tournamentId) ? tournamentId : null;
  const tournament = useTournamentItem(passTournamentId)?.record;
  const summaries = useTournamentSummaries(passTournamentId);
  if (!tournament) return null;
  const coverage = createPassCoverage(tournament, (id) => summaries.get(id));
  return passes.filter(
    (pass) => pass.tournamentId === tournament.id && coverage.coversMatch(pass, matchId),
  );
}
