import * as z from 'zod';
import { optionalNameSchema, sideSchema } from './common';

export const EVENT_FIELDS = [
  'competition',
  'phase',
  'matchNumber',
  'division',
  'ageGroup',
  'hall',
  'city',
] as const;
export const TOSS_FIELDS = ['firstTossWinner', 'decidingTossWinner'] as const;
export const SIGNING_OFFICIALS = [
  'firstReferee',
  'secondReferee',
  'scorer',
  'assistantScorer',
] as const;
export const LINE_JUDGES = ['lineJudge1', 'lineJudge2', 'lineJudge3', 'lineJudge4'] as const;
export const OFFICIAL_ROLES = [...SIGNING_OFFICIALS, ...LINE_JUDGES] as const;
export const STAFF_ROLES = [
  'coach',
  'assistantCoach',
  'secondAssistant',
  'doctor',
  'therapist',
] as const;

const personFieldSchema = z.enum(['name', 'licence']);

const staffKeySchema = z.templateLiteral([z.enum(STAFF_ROLES), '.', personFieldSchema]);

const playerLicenceKeySchema = z
  .templateLiteral([sideSchema, '.', z.int(), '.licence'])
  .refine((key) => /^.\.\d{1,2}\./.test(key), 'A shirt number is between 0 and 99');

/** For example `hall`, `scorer.name`, `A.coach.licence` or `B.7.licence`. */
export const detailKeySchema = z.union([
  z.enum([...EVENT_FIELDS, ...TOSS_FIELDS]),
  z.templateLiteral([z.enum(OFFICIAL_ROLES), '.', personFieldSchema]),
  z.templateLiteral([sideSchema, '.', staffKeySchema]),
  playerLicenceKeySchema,
]);

/** A flat, sparse map, so that edits from two devices merge per key. */
export const matchDetailsSchema = z.partialRecord(detailKeySchema, optionalNameSchema);

/** A saved team's staff, keyed like `coach.name`. */
export const staffSchema = z.partialRecord(staffKeySchema, optionalNameSchema);

export type PersonField = z.infer<typeof personFieldSchema>;
export type MatchDetails = z.infer<typeof matchDetailsSchema>;
export type StaffRole = (typeof STAFF_ROLES)[number];
export type OfficialRole = (typeof OFFICIAL_ROLES)[number];
