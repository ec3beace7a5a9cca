import * as z from 'zod';
import { err, ok, type Result } from '@/core/result';
import { matchEventSchema } from '@/core/schemas/event';
import { matchRecordSchema } from '@/core/schemas/match';
import { MAX_EVENTS_PER_MATCH } from '@/core/schemas/sync';
import { teamSchema, type Team } from '@/core/schemas/team';
import { importMatch, importTeam, readWholeMatch, type WholeMatch } from '@/lib/storage/importing';
import { parseJson } from '@/lib/storage/json';
import type { OwnerRepository } from '@/lib/storage/repository';

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_SIZE = MAX_BACKUP_MEGABYTES * 1_000_000;

const APP = 'rallybook';
const FORMAT = 1;

export interface Backup {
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
  const ids = [...repository.match.entries.keys()];
  const matches = await Promise.all(ids.map((id) => readWholeMatch(repository, id)));
  return JSON.stringify({ app: APP, format: FORMAT, teams, matches: matches.filter(Boolean) });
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
      teams: listSchema.parse(file.teams).map((team) => teamSchema.parse(team)),
      matches: listSchema.parse(file.matches).map(parseMatch),
    });
  } catch {
    return err('damaged');
  }
}

/** Adds what is new and keeps what is newer here. Counts the teams and matches that changed. */
export async function mergeBackup(
  { teams, matches }: Backup,
  holderOf: (ids: { team?: string; match?: string }) => OwnerRepository,
) {
  const restored = { teams: 0, matches: 0 };
  for (const team of teams) {
    if (await importTeam(holderOf({ team: team.id }), team)) restored.teams += 1;
  }
  for (const match of matches) {
    if (await importMatch(holderOf({ match: match.record.id }), match)) restored.matches += 1;
  }
  return restored;
}
