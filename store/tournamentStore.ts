import type { TournamentCommand } from '@/core/commands/tournament';
import { err, ok } from '@/core/result';
import type { Tournament } from '@/core/schemas/tournament';
import type { Decision } from '@/core/tournament/refusal';
import { dispatchOrThrow } from '@/lib/storage/editing';
import type { OwnerRepository } from '@/lib/storage/repository';
import { toErrorResult, toResult, type ActionResult } from '@/lib/errors';
import type { Owners } from './owners';

type Edit = (current: Tournament) => Tournament | Decision<Tournament>;

async function replaceRecord(
  { tournament, listKnownMatchIds }: OwnerRepository,
  record: Tournament,
) {
  const stored = tournament.entries.get(record.id)?.record;
  if (!stored) return tournament.create(record);
  await dispatchOrThrow(tournament, record.id, [
    {
      type: 'replace',
      record,
      ancestors: [stored.updatedAt],
      discards: listKnownMatchIds(record.id),
    },
  ]);
}

export function createTournamentStore(owners: Owners) {
  return {
    state: owners.shown.tournament.state,

    save: (record: Tournament) =>
      toResult(
        owners.change({ tournament: record.id }, (repository) => replaceRecord(repository, record)),
      ),

    /** Applies all of `commands` to the record as it stands when their turn comes, or none. */
    dispatch: (id: string, ...commands: TournamentCommand[]) =>
      owners
        .change({ tournament: id }, ({ tournament }) => tournament.dispatch(id, commands))
        .catch(toErrorResult),

    /** Edits the record as it stands when its turn comes, so a change just synced is kept. */
    update: (id: string, edit: Edit): Promise<ActionResult<Tournament>> =>
      owners
        .change({ tournament: id }, async (repository) => {
          const current = repository.tournament.entries.get(id);
          if (!current) return err('notFound');
          const edited = edit(current.record);
          const decision = 'ok' in edited ? edited : ok(edited);
          if (!decision.ok) return err(decision.error);
          await replaceRecord(repository, decision.value);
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
