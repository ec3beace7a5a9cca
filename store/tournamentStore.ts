import type { Tournament } from '@/core/schemas/tournament';
import type { Decision, TournamentRefusal } from '@/core/tournament/refusal';
import { stamped } from '@/lib/storage/entries';
import {
  failed,
  failureOf,
  outcomeOf,
  refused,
  succeeded,
  type Ruled,
} from '@/lib/storage/outcome';
import type { Owners } from './owners';
import type { Parts } from './parts';

type Edit = (current: Tournament) => Tournament | Decision<Tournament>;

export function createTournamentStore(owners: Owners, parts: Parts) {
  return {
    state: owners.shown.tournament.state,

    save: (record: Tournament) =>
      outcomeOf(
        owners.change({ tournament: record.id }, ({ tournament }) =>
          tournament.save(stamped(record, parts)),
        ),
      ),

    /** Edits the record as it stands when its turn comes, so a change just synced is kept. */
    update: (id: string, edit: Edit): Promise<Ruled<Tournament, TournamentRefusal>> =>
      owners
        .change({ tournament: id }, async ({ tournament }) => {
          const current = tournament.entries.get(id);
          if (!current) return failed('notFound');
          const edited = edit(current.record);
          const decision = 'ok' in edited ? edited : succeeded(edited);
          if (!decision.ok) return refused(decision.refusal);
          await tournament.save(stamped(decision.value, parts));
          return decision;
        })
        .catch(failureOf),

    /** Deletes the matches of its fixtures too. */
    remove: (id: string) =>
      outcomeOf(
        owners.change({ tournament: id }, (library) =>
          library.delete({ entity: 'tournament', id }),
        ),
      ),
  };
}
