import * as z from 'zod';
import { isKnownTimeZone } from '@/core/tournament/timeZone';
import { idSchema, instantSchema } from './common';
import { courtNumberSchema } from './fixture';

export const MAX_COURTS = 64;
export const MAX_WINDOWS = 2000;
export const MAX_DELAYS = 1000;
export const MAX_DELAY_MINUTES = 1440;
export const MAX_REST_MINUTES = 600;
export const MAX_MATCHES_PER_DATE = 9;

/** yyyy-MM-dd, in the tournament's time zone. */
export const dateSchema = z.iso.date().regex(/^20/);

/** HH:mm, in the tournament's time zone. */
export const clockTimeSchema = z.iso.time({ precision: -1 });

/** Sunday is 0. */
export const weekdaySchema = z.int().min(0).max(6);

export const timeZoneSchema = z
  .string()
  .regex(/^[A-Za-z][\w+/-]{1,63}$/, { abort: true })
  .refine(isKnownTimeZone, { params: { text: 'tournament.refusal.unknownTimeZone' } });

/** Null: every court. */
export const courtIdsSchema = z.array(idSchema).max(MAX_COURTS).nullable();

export const playWindowSchema = z.object({
  date: dateSchema,
  firstStart: clockTimeSchema,
  /** After midnight if it reads earlier than `firstStart`. */
  lastStart: clockTimeSchema,
  courtIds: courtIdsSchema,
});

/** What a league's play windows are made from. */
export const seasonSchema = playWindowSchema.pick({ firstStart: true, lastStart: true }).extend({
  firstDate: dateSchema,
  lastDate: dateSchema,
  weekdays: z.array(weekdaySchema).max(7),
  skippedDates: z.array(dateSchema).max(MAX_WINDOWS),
  /** Each match is at its home team's hall, weekday and time, and a round is a week. */
  usesHomeHalls: z.boolean(),
});

/** Play on `date` was shifted by `minutes` from the instant `from`, on `court` or on all courts. */
export const delaySchema = z.object({
  date: dateSchema,
  from: instantSchema,
  minutes: z.int().min(-MAX_DELAY_MINUTES).max(MAX_DELAY_MINUTES),
  court: courtNumberSchema.nullable(),
});

/** A period in which a team neither plays nor referees. */
export const unavailabilitySchema = z.object({
  /** Null: every date. */
  date: dateSchema.nullable(),
  /** Null: from the start of the day. */
  from: clockTimeSchema.nullable(),
  /** Null: until the end of the day. */
  until: clockTimeSchema.nullable(),
});

export const planningSchema = z.object({
  /** The least time between the end of a team's match and the start of its next. */
  restMinutes: z.int().min(0).max(MAX_REST_MINUTES),
  groupsKeepCourts: z.boolean(),
  /** The most matches of one team on one date. Null: no limit. */
  matchesPerDate: z.int().min(1).max(MAX_MATCHES_PER_DATE).nullable(),
  hasDuty: z.boolean(),
});

export type PlayWindow = z.infer<typeof playWindowSchema>;
export type Season = z.infer<typeof seasonSchema>;
export type Delay = z.infer<typeof delaySchema>;
export type Unavailability = z.infer<typeof unavailabilitySchema>;
export type Planning = z.infer<typeof planningSchema>;
