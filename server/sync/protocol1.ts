import * as z from 'zod';
import type { FailureCode } from '@/core/schemas/failure';
import type { Changes, MatchEntry } from '@/core/schemas/sync';
import type { Team } from '@/core/schemas/team';

// An app of protocol 1 fails a whole reply for one value that it cannot parse, and omits from a PUT
// the fields that it does not know. The lists below are frozen copies of what it accepts.

/** That app keeps the item in each case, and names an `invalid` one in Settings. */
const FAILURE_CODES: Partial<Record<FailureCode, FailureCode>> = {
  accountDeleted: 'unauthorized',
  quotaExceeded: 'forbidden',
  updateRequired: 'invalid',
};

const ENTITIES = ['team', 'match', 'tournament'];

const summarySchema = z
  .object({
    kind: z.enum(['match', 'heat']),
    discipline: z.enum(['indoor', 'beach', 'snow']),
    status: z.enum(['live', 'finished', 'abandoned']),
    ending: z
      .enum(['played', 'typed', 'default', 'incomplete', 'awarded', 'abandoned', 'void'])
      .nullable(),
  })
  .nullable();

const teamSchema = z.object({
  players: z.array(z.object({ role: z.enum(['player', 'libero', 'captain']) })),
});

const tournamentSchema = z.object({ schedule: z.object({}).nullable() });

export const toProtocol1Code = (code: FailureCode) => FAILURE_CODES[code] ?? code;

/** Without a summary, the entry still lets the app upload the match's events. */
export const toProtocol1Match = <T extends MatchEntry>(entry: T): T =>
  summarySchema.safeParse(entry.summary).success ? entry : { ...entry, summary: null };

/** `seenChanges` is the request's `verify`: change numbers that the device has seen. */
export const toProtocol1Changes = (changes: Changes, seenChanges: number[]) => ({
  ...changes,
  restored: seenChanges.some((change) => change > 0 && change < changes.epoch),
  teams: changes.teams.filter(({ record }) => teamSchema.safeParse(record).success),
  tournaments: changes.tournaments.filter(
    ({ record }) => tournamentSchema.safeParse(record).success,
  ),
  matches: changes.matches.filter(({ summary }) => summarySchema.safeParse(summary).success),
  deleted: changes.deleted.filter(({ entity }) => ENTITIES.includes(entity)),
});

/** `sent` with the fields of `stored` that it omits. Every field of protocol 1 is required. */
export const keepOmittedFields = <T extends object>(stored: T | undefined, sent: T): T => ({
  ...stored,
  ...sent,
});

export const keepOmittedTeamFields = (stored: Team, sent: Team): Team => ({
  ...keepOmittedFields(stored, sent),
  players: sent.players.map((player) =>
    keepOmittedFields(
      stored.players.find(({ id }) => id === player.id),
      player,
    ),
  ),
});
