import { findMatchFixture } from '@/core/tournament/record';
import { getCourtName } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useIsDeviceOnly } from '@/store/accountHooks';
import { useMatchItem } from '@/store/matchHooks';
import { useCoveringPasses, useEndedSecrets, useHeldPasses } from '@/store/passHooks';
import { useIsSessionEnded } from '@/store/syncHooks';
import { useTournamentItem } from '@/store/tournamentHooks';

export type UploadBlocker =
  { kind: 'passEnded' | 'redrawn' | 'signedOut' } | { kind: 'moved'; court: string };

/** Why new points of a match will not count even with a connection, or null if they will. */
export function useUploadBlocker(matchId: string): UploadBlocker | null {
  const { t } = useWords();
  const record = useMatchItem(matchId)?.record;
  const tournament = useTournamentItem(record?.tournamentId)?.record;
  const heldPasses = useHeldPasses();
  const coveringPasses = useCoveringPasses(record?.tournamentId, matchId);
  const endedSecrets = useEndedSecrets();
  const isSessionEnded = useIsSessionEnded();
  const isDeviceOnly = useIsDeviceOnly('matches', matchId);

  const fixture = tournament && findMatchFixture(tournament, matchId);
  if (tournament ? !fixture : record?.wasUnscheduled) return { kind: 'redrawn' };
  if (!tournament || !coveringPasses) {
    return isSessionEnded && !isDeviceOnly ? { kind: 'signedOut' } : null;
  }
  if (coveringPasses.length > 0) {
    const haveAllEnded = coveringPasses.every(({ secret }) => endedSecrets.includes(secret));
    return haveAllEnded ? { kind: 'passEnded' } : null;
  }
  const court = getCourtName(t, tournament.courts, fixture?.court ?? null);
  const hasCourtPass = heldPasses.some(
    ({ kind, tournamentId }) => kind === 'court' && tournamentId === tournament.id,
  );
  return hasCourtPass && court ? { kind: 'moved', court } : { kind: 'redrawn' };
}
