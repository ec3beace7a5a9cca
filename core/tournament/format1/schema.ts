import * as z from 'zod';
import { clockTimeSchema, dateSchema } from '@/core/schemas/calendar';
import { idSchema, instantSchema, nameSchema, optionalNameSchema } from '@/core/schemas/common';
import { groupSchema, ordinalSchema } from '@/core/schemas/fixture';
import { disciplineSchema, matchFormatSchema } from '@/core/schemas/format';
import { teamBadgeSchema } from '@/core/schemas/team';
import { formatOptionsSchema, tournamentFormatSchema } from '@/core/schemas/tournament';

const sourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('team'), teamId: idSchema }),
  z.object({ kind: z.literal('winner'), fixtureId: idSchema }),
  z.object({ kind: z.literal('loser'), fixtureId: idSchema }),
  z.object({ kind: z.literal('place'), group: groupSchema, place: ordinalSchema }),
  z.object({ kind: z.literal('bye') }),
  z.object({ kind: z.literal('unpaired') }),
]);

const fixtureSchema = z.object({
  id: idSchema,
  stage: z.enum([
    'league',
    'group',
    'pool',
    'heat',
    'swiss',
    'custom',
    'knockout',
    'winners',
    'losers',
    'final',
    'secondFinal',
  ]),
  round: ordinalSchema,
  group: groupSchema.optional(),
  places: z.tuple([ordinalSchema, ordinalSchema]).optional(),
  sides: z.array(sourceSchema),
  court: ordinalSchema.nullable(),
  time: instantSchema.nullable(),
});

const optionsSchema = formatOptionsSchema.pick({
  groupCount: true,
  advancePerGroup: true,
  swissRounds: true,
  heatTarget: true,
  thirdPlace: true,
  secondFinal: true,
});

/** A tournament as stored format 1 holds it: one format, and one list of fixtures. */
export const format1TournamentSchema = z.object({
  id: idSchema,
  name: nameSchema,
  discipline: disciplineSchema,
  startDate: dateSchema,
  endDate: dateSchema.nullable(),
  startTime: clockTimeSchema,
  /** Null: play never pauses. */
  lastStart: clockTimeSchema.nullable(),
  timeZone: z.string(),
  matchMinutes: z.int(),
  matchFormat: matchFormatSchema,
  laterMatchFormat: matchFormatSchema.nullable(),
  standingsRule: z.enum(['spec', 'fivb']),
  format: tournamentFormatSchema,
  options: optionsSchema.partial(),
  teams: z.array(teamBadgeSchema.extend({ withdrawnAt: instantSchema.nullable() })),
  courts: z.array(z.object({ id: ordinalSchema, name: optionalNameSchema })),
  /** Its format and options are those that it was drawn with. */
  schedule: z
    .object({
      id: idSchema,
      locked: z.boolean(),
      format: tournamentFormatSchema,
      options: optionsSchema,
      fixtures: z.array(fixtureSchema),
    })
    .nullable(),
  updatedAt: instantSchema,
});

export type Format1Tournament = z.infer<typeof format1TournamentSchema>;
export type Format1Schedule = NonNullable<Format1Tournament['schedule']>;
export type Format1Fixture = z.infer<typeof fixtureSchema>;
