import type { Team } from '@/core/schemas/team';
import { stamped, type StoredMatch } from '@/lib/storage/entries';
import { outcomeOf, ProblemError } from '@/lib/storage/outcome';
import type { Owners, Shown } from './owners';
import type { Parts } from './parts';

export const isInUnfinishedMatch = ({ all }: Shown<StoredMatch>, teamId: string) =>
  [...all.values()].some(
    ({ summary }) => summary?.status === 'live' && summary.teams.some(({ id }) => id === teamId),
  );

export function createTeamStore(owners: Owners, parts: Parts) {
  return {
    state: owners.shown.team.state,

    save: (team: Omit<Team, 'updatedAt'>) =>
      outcomeOf(
        owners.change({ team: team.id }, (library) => library.team.save(stamped(team, parts))),
      ),

    /** `forbidden` while the team is in an unfinished match. */
    remove: (id: string) =>
      outcomeOf(
        owners.change({ team: id }, async (library) => {
          if (isInUnfinishedMatch(owners.shown.match.state.getState(), id)) {
            throw new ProblemError('forbidden');
          }
          await library.delete({ entity: 'team', id });
        }),
      ),
  };
}
