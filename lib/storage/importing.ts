import { v5 } from 'uuid';
import { matchModel } from '@/core/commands/match';
import type { FieldModel } from '@/core/commands/model';
import { ruleSetModel } from '@/core/commands/ruleSet';
import { teamModel } from '@/core/commands/team';
import { findMissingEvents, mergeEvents } from '@/core/log/log';
import { isDraft } from '@/core/match/matchStatus';
import type { MatchLog } from '@/core/schemas/event';
import type { MatchRecord } from '@/core/schemas/match';
import type { RuleSet } from '@/core/schemas/ruleSet';
import type { SyncedRecord } from '@/core/schemas/syncedRecord';
import type { Team } from '@/core/schemas/team';
import { dispatchOrThrow } from './editing';
import type { OwnerRepository } from './repository';
import { emptyLog } from './packedLog';
import type { RecordCollection } from './collection';

export interface WholeMatch {
  record: MatchRecord;
  events: MatchLog;
}

export interface ImportOptions {
  /** Where both records have a value and they differ, take the imported one. */
  overwrite?: boolean;
}

export interface ImportReport {
  change: 'added' | 'updated' | 'none';
  /** Both records have a value for some field, and the stored one was kept. */
  hasConflict: boolean;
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
  if (!entry || (!log && !isDraft(entry))) return undefined;
  return { record: entry.record, events: log?.events ?? [] };
}

/** `target` with whatever `source` has and it lacks, or unchanged if that would be invalid. */
function combineRecords<R, C, V>(model: FieldModel<R, C, V>, target: R, source: R) {
  const command = model.createImportCommand?.(source);
  const combined = command ? model.applyCommand(target, command, () => null) : undefined;
  return combined?.ok ? combined.value : target;
}

/** Adds `imported`, or whatever it has that the stored record with its id lacks. It removes nothing. */
async function importRecord<R extends SyncedRecord, C, V>(
  collection: RecordCollection<R, C, V>,
  model: FieldModel<R, C, V>,
  imported: R,
  { overwrite = false }: ImportOptions = {},
): Promise<ImportReport> {
  const stored = collection.entries.get(imported.id)?.record;
  if (!stored) {
    await collection.create(imported);
    return { change: 'added', hasConflict: false };
  }
  const preferStored = combineRecords(model, stored, imported);
  const preferImported = combineRecords(model, imported, preferStored);
  const commands = model.listCommands(stored, overwrite ? preferImported : preferStored);
  await dispatchOrThrow(collection, imported.id, commands);
  return {
    change: commands.length > 0 ? 'updated' : 'none',
    hasConflict: !overwrite && model.listCommands(preferStored, preferImported).length > 0,
  };
}

export const importTeam = (repository: OwnerRepository, team: Team, options?: ImportOptions) =>
  importRecord(repository.team, teamModel, { ...team, id: usableId(repository, team.id) }, options);

export function importRuleSet(
  repository: OwnerRepository,
  ruleSet: RuleSet,
  options?: ImportOptions,
) {
  const record = { ...ruleSet, id: usableId(repository, ruleSet.id) };
  return importRecord(repository.ruleSet, ruleSetModel, record, options);
}

/** Merges `match` into `repository`, marking what is new as unsent. */
export async function importMatch(
  repository: OwnerRepository,
  match: WholeMatch,
  options?: ImportOptions,
): Promise<ImportReport> {
  const record = { ...match.record, id: usableId(repository, match.record.id) };
  const isNew = !repository.match.entries.has(record.id);
  const log = (await repository.log.read(record.id)) ?? emptyLog(record);
  const added = findMissingEvents(log.events, match.events).map((event) => ({
    ...event,
    matchId: record.id,
  }));
  if (added.length > 0) {
    const unsent = new Set([...log.unsent, ...added.map(({ id }) => id)]);
    await repository.log.write({ ...log, events: mergeEvents(log.events, added), unsent });
  }
  const report = await importRecord(repository.match, matchModel, record, options);
  if (isNew) return { ...report, change: 'added' };
  return added.length > 0 ? { ...report, change: 'updated' } : report;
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
  for (const [id, { record }] of [...from.ruleSet.entries]) {
    await importRuleSet(to, record);
    await from.drop({ entity: 'ruleSet', id });
  }
  for (const id of [...from.match.entries.keys()]) await moveMatch(from, to, id);
}
