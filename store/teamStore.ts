import type { Team } from '@/core/schemas/team';
import { stamped, type StoredMatch } from '@/lib/storage/entries';
import { toResult, AppError } from '@/lib/errors';
import type { Owners, Shown } from './owners';
import type { Dependencies } from './dependencies';

export const isInUnfinishedMatch = ({ all }: Shown<StoredMatch>, teamId: string) =>
  [...all.values()].some(
    ({ summary }) => summary?.status === 'live' && summary.teams.some(({ id }) => id === teamId),
  );

export function createTeamStore(owners: Owners, dependencies: Dependencies) {
  return {
    state: owners.shown.team.state,

    save: (team: Omit<Team, 'updatedAt'>) =>
      toResult(
        owners.change({ team: team.id }, (repository) =>
          repository.team.save(stamped(team, dependencies)),
        ),
      ),

    /** `forbidden` while the team is in an unfinished match. */
    remove: (id: string) =>
      toResult(
        owners.change({ team: id }, async (repository) => {
          if (isInUnfinishedMatch(owners.shown.match.state.getState(), id)) {
            throw new AppError('forbidden');
          }
          await repository.delete({ entity: 'team', id });
        }),
      ),
  };
}
