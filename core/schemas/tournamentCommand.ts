import * as z from 'zod';
import {
  dateSchema,
  delaySchema,
  MAX_WINDOWS,
  planningSchema,
  playWindowSchema,
  seasonSchema,
} from './calendar';
import { countSchema, idSchema, instantSchema } from './common';
import { groupSchema, ordinalSchema, sourceSchema } from './fixture';
import { disciplineSchema } from './format';
import {
  deductionSchema,
  MAX_TEAMS,
  pairingBasisSchema,
  stageSettingsSchema,
  teamIdsSchema,
} from './stage';
import { teamBadgeSchema } from './team';
import {
  courtSchema,
  divisionSchema,
  entrantSchema,
  tournamentFormatSchema,
  tournamentSchema,
} from './tournament';

const defineCommand = <T extends string, S extends z.ZodRawShape>(type: T, shape: S) =>
  z.object({
    type: z.literal(type),
    /** When the organizer gave the command. */
    at: instantSchema,
    /** The ids of the begun matches that the organizer agreed to discard. */
    discards: z.array(idSchema).optional(),
    ...shape,
  });

/** Null: no court and no date yet. */
const slotSchema = z.object({ courtId: idSchema, time: instantSchema }).nullable();

const placementSchema = z.object({ fixtureId: idSchema, slot: slotSchema, isPinned: z.boolean() });

export const tournamentCommandSchema = z.discriminatedUnion('type', [
  defineCommand('editDetails', {
    fields: tournamentSchema.pick({ name: true, timeZone: true }).partial(),
  }),
  defineCommand('setDiscipline', { discipline: disciplineSchema }),
  defineCommand('generateSchedule', {}),
  /** `formats` are the divisions' formats that the organizer saw. */
  defineCommand('lockSchedule', { formats: z.array(tournamentFormatSchema) }),
  defineCommand('unlockSchedule', {}),

  defineCommand('addCourt', { court: courtSchema.pick({ id: true, name: true, address: true }) }),
  defineCommand('editCourt', {
    courtId: idSchema,
    fields: courtSchema.pick({ name: true, address: true }).partial(),
  }),
  defineCommand('closeCourt', { courtId: idSchema }),
  defineCommand('reopenCourt', { courtId: idSchema }),
  /** Closes the court instead if a match has begun on it. */
  defineCommand('removeCourt', { courtId: idSchema }),

  defineCommand('setWindows', { windows: z.array(playWindowSchema).min(1).max(MAX_WINDOWS) }),
  defineCommand('setSeason', { season: seasonSchema }),
  defineCommand('editPlanning', { fields: planningSchema.partial() }),

  defineCommand('addDivision', { division: divisionSchema }),
  defineCommand('editDivision', {
    divisionId: idSchema,
    fields: divisionSchema.pick({ name: true, courtIds: true }).partial(),
  }),
  defineCommand('removeDivision', { divisionId: idSchema }),
  /** `options` holds only those that change. */
  defineCommand('setFormat', {
    divisionId: idSchema,
    format: tournamentFormatSchema.optional(),
    options: divisionSchema.shape.options.optional(),
  }),
  defineCommand('setSeeding', { divisionId: idSchema, teamIds: teamIdsSchema }),
  defineCommand('shuffleSeeding', { divisionId: idSchema, seed: countSchema }),

  /** `group` is the group that late entries join. By default it is the smallest. */
  defineCommand('addTeams', {
    divisionId: idSchema,
    teams: z.array(teamBadgeSchema).max(MAX_TEAMS),
    group: groupSchema.optional(),
  }),
  defineCommand('editTeam', {
    teamId: idSchema,
    fields: entrantSchema.omit({ id: true, withdrawnAt: true }).partial(),
  }),
  defineCommand('removeTeam', { teamId: idSchema }),
  defineCommand('replaceTeam', { teamId: idSchema, replacement: teamBadgeSchema }),
  defineCommand('swapTeams', { teamId: idSchema, otherTeamId: idSchema }),
  defineCommand('moveTeam', { teamId: idSchema, group: groupSchema }),
  defineCommand('withdrawTeam', { teamId: idSchema }),
  defineCommand('reinstateTeam', { teamId: idSchema }),

  defineCommand('editStage', { stageId: idSchema, fields: stageSettingsSchema.partial() }),
  defineCommand('setTieOrder', { stageId: idSchema, teamIds: teamIdsSchema.min(2) }),
  /** Removes the tie order that contains `teamId`. */
  defineCommand('clearTieOrder', { stageId: idSchema, teamId: idSchema }),
  defineCommand('deductPoints', { stageId: idSchema, deduction: deductionSchema }),
  defineCommand('removeDeduction', { stageId: idSchema, deductionId: idSchema }),
  /** Each of `pairs` holds two team ids, or one for the bye. */
  defineCommand('pairRound', {
    stageId: idSchema,
    round: ordinalSchema,
    pairs: z.array(z.array(idSchema).min(1).max(2)).max(MAX_TEAMS),
    basis: pairingBasisSchema,
  }),
  defineCommand('unpairRound', { stageId: idSchema, round: ordinalSchema }),

  /** Without a `slot`, planning places the fixture. */
  defineCommand('saveCustomFixture', {
    stageId: idSchema,
    fixtureId: idSchema,
    sides: z.tuple([sourceSchema, sourceSchema]),
    isFinal: z.boolean(),
    slot: slotSchema.unwrap().optional(),
  }),
  defineCommand('removeCustomFixture', { fixtureId: idSchema }),

  defineCommand('placeFixtures', { placements: z.array(placementSchema) }),
  /** Moves one fixture also in a locked schedule: a postponement, or a move to a free court. */
  defineCommand('rescheduleFixture', { fixtureId: idSchema, slot: slotSchema }),
  /** Moves the unplayed fixtures of `date` to the same times on `toDate`, or to no date yet. */
  defineCommand('postponeDate', { date: dateSchema, toDate: dateSchema.nullable() }),
  defineCommand('runLate', {
    date: dateSchema,
    minutes: delaySchema.shape.minutes,
    from: instantSchema.optional(),
    courtId: idSchema.optional(),
  }),
  defineCommand('closeGaps', {}),
  /** `duty` is a source, `none`, or `automatic` to let planning choose again. */
  defineCommand('setDuty', {
    fixtureId: idSchema,
    duty: z.union([sourceSchema, z.enum(['none', 'automatic'])]),
  }),

  defineCommand('acceptRecordedTeams', { fixtureId: idSchema }),
  defineCommand('attachMatch', { matchId: idSchema, fixtureId: idSchema }),
  /** Takes a match whose fixture has gone off the organizer's list. */
  defineCommand('dismissMatch', { matchId: idSchema }),
]);

export type TournamentCommand = z.infer<typeof tournamentCommandSchema>;
export type CommandType = TournamentCommand['type'];
export type CommandOfType<T extends CommandType> = Extract<TournamentCommand, { type: T }>;

/** A command as a screen gives it, before the store adds `at`. */
export type TournamentEdit = { [T in CommandType]: Omit<CommandOfType<T>, 'at'> }[CommandType];

export type Slot = NonNullable<z.infer<typeof slotSchema>>;
export type Placement = z.infer<typeof placementSchema>;
