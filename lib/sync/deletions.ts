import { adoptTeam, copyAsOrdinary, keptIdOf } from '@/lib/storage/adopt';
import type { RecordRef } from '@/lib/storage/entries';
import type { SyncContext } from './context';

/** Saves what the server never got: a log's unsent events, or a team just restored from a backup. */
export async function keepUnsent(
  { library, keeper }: Pick<SyncContext, 'library' | 'keeper'>,
  { entity, id }: RecordRef,
) {
  const team = entity === 'team' ? library.team.entries.get(id) : undefined;
  if (team?.version === 0) await adoptTeam(keeper(), { ...team.record, id: keptIdOf(id) });
  const log = entity === 'match' ? await library.log.read(id) : undefined;
  if (log?.unsent.size) await copyAsOrdinary(library, keeper(), id, keptIdOf(id));
}

/** Follows a deletion made elsewhere. */
export async function acceptDeletion(context: SyncContext, ref: RecordRef) {
  const { library } = context;
  // The server names each match that it deletes with a tournament, but not those it never got.
  const neverSent = library
    .dependantsOf(ref)
    .filter(({ id }) => library.match.entries.get(id)?.version === 0);
  for (const each of [...neverSent, ref]) {
    await keepUnsent(context, each);
    await library.drop(each);
  }
}
