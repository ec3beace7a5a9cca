import { err, ok } from '@/core/result';
import type { Tournament } from '@/core/schemas/tournament';
import type { TournamentResult } from '@/core/tournament/violation';
import { stamped } from '@/lib/storage/entries';
import { toErrorResult, toResult, type ActionResult } from '@/lib/errors';
import type { Owners } from './owners';
import type { Dependencies } from './dependencies';

type Edit = (current: Tournament) => Tournament | TournamentResult<Tournament>;

export function createTournamentStore(owners: Owners, dependencies: Dependencies) {
  return {
    state: owners.shown.tournament.state,

    save: (record: Tournament) =>
      toResult(
        owners.change({ tournament: record.id }, ({ tournament }) =>
          tournament.save(stamped(record, dependencies)),
        ),
      ),

    /** Edits the record as it stands when its turn comes, so a change just synced is kept. */
    update: (id: string, edit: Edit): Promise<ActionResult<Tournament>> =>
      owners
        .change({ tournament: id }, async ({ tournament }) => {
          const current = tournament.entries.get(id);
          if (!current) return err('notFound');
          const edited = edit(current.record);
          const decision = 'ok' in edited ? edited : ok(edited);
          if (!decision.ok) return err(decision.error);
          await tournament.save(stamped(decision.value, dependencies));
          return decision;
        })
        .catch(toErrorResult),

    /** Deletes the matches of its fixtures too. */
    remove: (id: string) =>
      toResult(
        owners.change({ tournament: id }, (repository) =>
          repository.delete({ entity: 'tournament', id }),
        ),
      ),
  };
}
