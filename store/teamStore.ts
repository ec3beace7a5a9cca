import { dequal } from 'dequal';
import { teamModel } from '@/core/commands/team';
import type { Unstamped } from '@/core/schemas/syncedRecord';
import type { Team } from '@/core/schemas/team';
import { saveEdit } from '@/lib/storage/editing';
import type { StoredMatch } from '@/lib/storage/entries';
import { toResult, AppError } from '@/lib/errors';
import type { Owners, Shown } from './owners';
import type { Dependencies } from './dependencies';

export const isInUnfinishedMatch = ({ all }: Shown<StoredMatch>, teamId: string) =>
  [...all.values()].some(
    ({ summary }) => summary?.status === 'live' && summary.teams.some(({ id }) => id === teamId),
  );

/** `original` without the players that `edited` changes and a sync has removed, so they are added again. */
function omitRemovedPlayers(original: Unstamped<Team>, edited: Unstamped<Team>, stored?: Team) {
  const players = original.players.filter(
    (player) =>
      stored?.players.some(({ id }) => id === player.id) ||
      edited.players.some((other) => dequal(other, player)),
  );
  return { ...original, players };
}

export function createTeamStore(owners: Owners, { now }: Dependencies) {
  return {
    state: owners.shown.team.state,

    /**
     * Creates the team, or else applies what `edited` changes of `original`. An editor passes the
     * team as it opened it, so that changes synced meanwhile are kept.
     */
    save: (edited: Unstamped<Team>, original?: Unstamped<Team>) =>
      toResult(
        owners.change({ team: edited.id }, ({ team }) =>
          saveEdit(
            team,
            teamModel,
            { ...edited, updatedAt: new Date(now()).toISOString() },
            original && omitRemovedPlayers(original, edited, team.entries.get(edited.id)?.record),
          ),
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
