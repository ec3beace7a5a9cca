import type { Tournament } from '@/core/schemas/tournament';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { toErrorResult, toResult } from '@/lib/errors';
import type { Dependencies } from './dependencies';
import type { Owners } from './owners';

export function createTournamentStore(owners: Owners, { now }: Dependencies) {
  return {
    state: owners.shown.tournament.state,

    create: (record: Tournament) =>
      toResult(
        owners.change({ tournament: record.id }, ({ tournament }) => tournament.create(record)),
      ),

    /** Applies all of `edits` to the record as it stands when their turn comes, or none. */
    dispatch(id: string, edits: readonly TournamentEdit[]) {
      const at = new Date(now()).toISOString();
      const commands = edits.map((edit) => ({ ...edit, at }));
      return owners
        .change({ tournament: id }, ({ tournament }) => tournament.dispatch(id, commands))
        .catch(toErrorResult);
    },

    /** Deletes the matches of its fixtures too. */
    remove: (id: string) =>
      toResult(
        owners.change({ tournament: id }, (repository) =>
          repository.delete({ entity: 'tournament', id }),
        ),
      ),
  };
}
