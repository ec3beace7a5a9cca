import * as z from 'zod';
import { isKnownTimeZone } from '@/core/tournament/timeZone';
import { idSchema, instantSchema, nameSchema, optionalNameSchema } from './common';
import { courtIdSchema, fixtureSchema } from './fixture';
import { disciplineSchema, matchFormatSchema } from './format';
import { syncedRecordFields } from './syncedRecord';
import { teamBadgeSchema } from './team';

export type { Fixture, Source } from './fixture';

export const MAX_TEAMS = 256;
export const MAX_COURTS = 64;
export const MAX_FIXTURES = 5000;
export const MATCH_MINUTES = { min: 5, max: 300 };

/** Merging two devices' additions can pass a limit, so only the editor holds to it exactly. */
const MERGE_ROOM = 2;

export const TOURNAMENT_FORMATS = [
  'roundRobin',
  'groups',
  'playoffs',
  'singleElim',
  'doubleElim',
  'swiss',
  'crossover',
  'custom',
  'modifiedPool',
  'sideOutQualification',
] as const;

export const STANDINGS_RULES = ['spec', 'fivb'] as const;

const formatSchema = z.enum(TOURNAMENT_FORMATS);

/** yyyy-MM-dd, in the tournament's time zone. */
const daySchema = z.iso.date().regex(/^20/);

/** HH:mm, in the tournament's time zone. */
const clockTimeSchema = z.iso.time({ precision: -1 });

const timeZoneSchema = z
  .string()
  .regex(/^[A-Za-z][\w+/-]{1,63}$/, { abort: true })
  .refine(isKnownTimeZone, { params: { text: 'tournament.refusal.unknownTimeZone' } });

const entrantSchema = teamBadgeSchema.extend({
  /** Of two withdrawn teams that were to meet, the first to leave loses. */
  withdrawnAt: instantSchema.nullable(),
});

/** A court with no name is called by its id. */
const courtSchema = z.object({ id: courtIdSchema, name: optionalNameSchema });

/** Each format reads only its own. */
const formatOptionsSchema = z.object({
  groupCount: z.int().min(1).max(MAX_TEAMS),
  advancePerGroup: z.int().min(1).max(MAX_TEAMS),
  swissRounds: z.int().min(1).max(MAX_TEAMS),
  heatTarget: matchFormatSchema.shape.pointsPerSet,
  thirdPlace: z.boolean(),
  secondFinal: z.boolean(),
});

/** It keeps the format and options that it was drawn with, whatever the editor holds by now. */
const scheduleSchema = z.object({
  id: idSchema,
  locked: z.boolean(),
  format: formatSchema,
  options: formatOptionsSchema,
  fixtures: z.array(fixtureSchema).max(MAX_FIXTURES * MERGE_ROOM),
});

export const tournamentSchema = z.object({
  ...syncedRecordFields,
  name: nameSchema,
  discipline: disciplineSchema,
  startDate: daySchema,
  /** Null: it ends with its last fixture. */
  endDate: daySchema.nullable(),
  startTime: clockTimeSchema,
  /** After it, play goes on the next morning. Null: play never pauses. */
  lastStart: clockTimeSchema.nullable(),
  timeZone: timeZoneSchema,
  matchMinutes: z.int().min(MATCH_MINUTES.min).max(MATCH_MINUTES.max),
  matchFormat: matchFormatSchema,
  /** For the knockout after groups, or else the last rounds. Null: the same as `matchFormat`. */
  laterMatchFormat: matchFormatSchema.nullable(),
  standingsRule: z.enum(STANDINGS_RULES),
  format: formatSchema,
  /** One that the organizer has not set follows the number of teams. */
  options: formatOptionsSchema.partial(),
  /** In seeding order. */
  teams: z.array(entrantSchema).max(MAX_TEAMS * MERGE_ROOM),
  courts: z.array(courtSchema).max(MAX_COURTS * MERGE_ROOM),
  schedule: scheduleSchema.nullable(),
});

/** Stricter than `tournamentSchema`, which must accept dates merged from two devices. */
export const tournamentSettingsSchema = tournamentSchema
  .omit({ schedule: true })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    params: { text: 'editor.endsBeforeStart' },
  });

export type Tournament = z.infer<typeof tournamentSchema>;
export type TournamentFormat = Tournament['format'];
export type StandingsRule = Tournament['standingsRule'];
export type FormatOptions = z.infer<typeof formatOptionsSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
export type Entrant = z.infer<typeof entrantSchema>;
export type Court = z.infer<typeof courtSchema>;
