import * as z from 'zod';
import { err, ok, type Result } from '@/core/result';
import { MAX_EVENTS_PER_MATCH, matchEventSchema } from '@/core/schemas/event';
import { matchRecordSchema } from '@/core/schemas/match';
import { ruleSetSchema, type RuleSet } from '@/core/schemas/ruleSet';
import type { RecordRef } from '@/core/schemas/sync';
import { teamSchema, type Team } from '@/core/schemas/team';
import {
  importMatch,
  importRuleSet,
  importTeam,
  readWholeMatch,
  type ImportOptions,
  type ImportReport,
  type WholeMatch,
} from '@/lib/storage/importing';
import { parseJson } from '@/lib/storage/json';
import { getRecordName } from '@/lib/storage/recordName';
import type { OwnerRepository } from '@/lib/storage/repository';

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_SIZE = MAX_BACKUP_MEGABYTES * 1_000_000;

const APP = 'rallybook';
/** Format 1 is format 2 without `ruleSets` and the records' optional fields. */
const FORMAT = 2;

export interface Backup {
  ruleSets: RuleSet[];
  teams: Team[];
  matches: WholeMatch[];
}

export type BackupProblem = 'tooLarge' | 'notABackup' | 'newerFormat' | 'damaged';

const headerSchema = z.looseObject({ app: z.literal(APP), format: z.int().min(1) });
const listSchema = z.array(z.unknown());
const matchSchema = z.object({
  record: matchRecordSchema,
  events: listSchema.max(MAX_EVENTS_PER_MATCH),
});

function parseMatch(value: unknown): WholeMatch {
  const { record, events } = matchSchema.parse(value);
  const log = events.map((event) => matchEventSchema.parse(event));
  if (log.some(({ matchId }) => matchId !== record.id))
    throw new Error('An event of another match');
  return { record, events: log };
}

export async function writeBackup(repository: OwnerRepository): Promise<string> {
  const teams = [...repository.team.entries.values()].map(({ record }) => record);
  const ruleSets = [...repository.ruleSet.entries.values()].map(({ record }) => record);
  const ids = [...repository.match.entries.keys()];
  const matches = await Promise.all(ids.map((id) => readWholeMatch(repository, id)));
  return JSON.stringify({
    app: APP,
    format: FORMAT,
    ruleSets,
    teams,
    matches: matches.filter(Boolean),
  });
}

/** Checks the whole file before anything is stored. */
export function readBackup(text: string): Result<Backup, BackupProblem> {
  if (text.length > MAX_BACKUP_SIZE) return err('tooLarge');
  // Trimming also drops the byte order mark that some editors add.
  const file = parseJson(text.trim(), headerSchema);
  if (!file) return err(text.slice(0, 40).includes(`"app":"${APP}"`) ? 'damaged' : 'notABackup');
  if (file.format > FORMAT) return err('newerFormat');
  try {
    // Item by item, to stop at the first fault: zod would list every one.
    return ok({
      ruleSets: listSchema
        .parse(file.ruleSets ?? [])
        .map((ruleSet) => ruleSetSchema.parse(ruleSet)),
      teams: listSchema.parse(file.teams).map((team) => teamSchema.parse(team)),
      matches: listSchema.parse(file.matches).map(parseMatch),
    });
  } catch {
    return err('damaged');
  }
}

export interface RestoreReport extends Record<'added' | 'updated', Record<keyof Backup, number>> {
  /** The names of the records in which the device's value was kept over a different one. */
  conflicts: string[];
}

/** Adds what `backup` has and the device lacks. It removes nothing. */
export async function mergeBackup(
  backup: Backup,
  getHolder: (ids: { ruleSet?: string; team?: string; match?: string }) => OwnerRepository,
  options?: ImportOptions,
) {
  const report: RestoreReport = {
    added: { ruleSets: 0, teams: 0, matches: 0 },
    updated: { ruleSets: 0, teams: 0, matches: 0 },
    conflicts: [],
  };
  async function restore(
    kind: keyof Backup,
    ref: RecordRef,
    importInto: (repository: OwnerRepository) => Promise<ImportReport>,
  ) {
    const holder = getHolder({ [ref.entity]: ref.id });
    const { change, hasConflict } = await importInto(holder);
    if (change !== 'none') report[change][kind] += 1;
    if (hasConflict) report.conflicts.push(getRecordName(holder, ref));
  }

  for (const ruleSet of backup.ruleSets) {
    const ref = { entity: 'ruleSet', id: ruleSet.id } as const;
    await restore('ruleSets', ref, (holder) => importRuleSet(holder, ruleSet, options));
  }
  for (const team of backup.teams) {
    const ref = { entity: 'team', id: team.id } as const;
    await restore('teams', ref, (holder) => importTeam(holder, team, options));
  }
  for (const match of backup.matches) {
    const ref = { entity: 'match', id: match.record.id } as const;
    await restore('matches', ref, (holder) => importMatch(holder, match, options));
  }
  return report;
}
