import { findEntrant } from '@/core/tournament/record';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchDisputes } from '@/store/disputeHooks';
import { useTournamentItem } from '@/store/tournamentHooks';

/** The captains' disputes of a match, each with a title that names its team. */
export function useDisputes(tournamentId: string | null | undefined, matchId: string) {
  const { t } = useWords();
  const tournament = useTournamentItem(tournamentId)?.record;
  return Object.entries(useMatchDisputes(matchId) ?? {}).map(([teamId, reason]) => {
    const name = tournament && findEntrant(tournament, teamId)?.team.name;
    return {
      teamId,
      reason,
      title: t('dispute.by', { team: name ?? t('tournament.column.team') }),
    };
  });
}
