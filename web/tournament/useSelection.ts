import type { PublicTournament } from '@/core/public/types';
import { selectDivision } from '@/core/tournament/view/queries';
import { usePage } from '../pageContext';

/** `tournament` narrowed to the `division` option. A link may name a division that was removed. */
export function useSelectedDivision(tournament: PublicTournament) {
  const { options } = usePage();
  const division = tournament.divisions.find(({ id }) => id === options.division);
  const narrowed = division
    ? { ...selectDivision(tournament, division.id), status: division.status }
    : tournament;
  return { division, narrowed };
}

/** A link may name a team that has since been replaced. */
export function useFollowedTeam({ divisions }: PublicTournament) {
  const { options } = usePage();
  return divisions.flatMap(({ teams }) => teams).find(({ id }) => id === options.team);
}
