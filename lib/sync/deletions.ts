import type { RecordRef } from '@/core/schemas/sync';
import { importRuleSet, importTeam, copyAsOrdinary, keptIdOf } from '@/lib/storage/importing';
import type { SyncContext } from './context';

/** Saves what the server never got: a log's unsent events, or a record just restored from a backup. */
export async function keepUnsent(
  { repository, keeper }: Pick<SyncContext, 'repository' | 'keeper'>,
  { entity, id }: RecordRef,
) {
  const team = entity === 'team' ? repository.team.entries.get(id) : undefined;
  if (team?.version === 0) await importTeam(keeper(), { ...team.record, id: keptIdOf(id) });
  const ruleSet = entity === 'ruleSet' ? repository.ruleSet.entries.get(id) : undefined;
  if (ruleSet?.version === 0)
    await importRuleSet(keeper(), { ...ruleSet.record, id: keptIdOf(id) });
  const log = entity === 'match' ? await repository.log.read(id) : undefined;
  if (log?.unsent.size) await copyAsOrdinary(repository, keeper(), id, keptIdOf(id));
}

/** Follows a deletion made elsewhere. */
export async function acceptDeletion(context: SyncContext, ref: RecordRef) {
  const { repository } = context;
  // The server names each match that it deletes with a tournament, but not those it never got.
  const neverSent = repository
    .listDependants(ref)
    .filter(({ id }) => repository.match.entries.get(id)?.version === 0);
  for (const each of [...neverSent, ref]) {
    await keepUnsent(context, each);
    await repository.drop(each);
  }
}
