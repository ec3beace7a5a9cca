import { v5 } from 'uuid';
import { findMissingEvents, mergeEvents } from '@/core/log/log';
import type { MatchLog } from '@/core/schemas/event';
import type { MatchRecord } from '@/core/schemas/match';
import type { Team } from '@/core/schemas/team';
import type { Stored } from './entries';
import type { OwnerRepository } from './repository';
import { emptyLog } from './packedLog';
import type { RecordCollection } from './collection';

export interface WholeMatch {
  record: MatchRecord;
  events: MatchLog;
}

/**
 * A deleted id is never used again, so what outlives a deletion gets this one. It is derived, so
 * that a retry after a crash, or a second device, adds to the same record.
 */
export const keptIdOf = (deletedId: string) => v5(`rallybook://kept/${deletedId}`, v5.URL);

const usableId = (repository: OwnerRepository, id: string): string =>
  repository.deletions().some((deleted) => deleted.id === id)
    ? usableId(repository, keptIdOf(id))
    : id;

export async function readWholeMatch(
  repository: OwnerRepository,
  id: string,
): Promise<WholeMatch | undefined> {
  const [entry, log] = [repository.match.entries.get(id), await repository.log.read(id)];
  return entry && log && { record: entry.record, events: log.events };
}

async function importRecord<E extends Stored>(
  collection: RecordCollection<E>,
  record: E['record'],
) {
  const isNewer = record.updatedAt > (collection.entries.get(record.id)?.record.updatedAt ?? '');
  if (isNewer) await collection.save(record);
  return isNewer;
}

/** Takes in a team from elsewhere, unless one as new is here. Tells whether it did. */
export const importTeam = (repository: OwnerRepository, team: Team) =>
  importRecord(repository.team, { ...team, id: usableId(repository, team.id) });

/** Merges `match` into `repository`, marking what is new as unsent. Returns whether anything changed. */
export async function importMatch(repository: OwnerRepository, match: WholeMatch) {
  const record = { ...match.record, id: usableId(repository, match.record.id) };
  const log = (await repository.log.read(record.id)) ?? emptyLog(record);
  const added = findMissingEvents(log.events, match.events).map((event) => ({
    ...event,
    matchId: record.id,
  }));
  if (added.length > 0) {
    const unsent = new Set([...log.unsent, ...added.map(({ id }) => id)]);
    await repository.log.write({ ...log, events: mergeEvents(log.events, added), unsent });
  }
  return (await importRecord(repository.match, record)) || added.length > 0;
}

/** Copies a match as one that belongs to no tournament. */
export async function copyAsOrdinary(
  from: OwnerRepository,
  to: OwnerRepository,
  id: string,
  newId = id,
) {
  const match = await readWholeMatch(from, id);
  if (!match) return;
  const record = { ...match.record, id: newId, tournamentId: null, fixtureId: null };
  await importMatch(to, { ...match, record });
}

/** Copies first and removes after, so a crash leaves two copies, which the next move makes one. */
export async function moveMatch(from: OwnerRepository, to: OwnerRepository, id: string) {
  const match = await readWholeMatch(from, id);
  if (!match) return;
  await importMatch(to, match);
  await from.drop({ entity: 'match', id });
}

/** One record at a time, so that a nearly full device has room. */
export async function moveAll(from: OwnerRepository, to: OwnerRepository) {
  for (const [id, { record }] of [...from.team.entries]) {
    await importTeam(to, record);
    await from.drop({ entity: 'team', id });
  }
  for (const id of [...from.match.entries.keys()]) await moveMatch(from, to, id);
}
