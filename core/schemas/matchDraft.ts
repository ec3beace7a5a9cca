import * as z from 'zod';
import { optionalNameSchema, sidesSchema, textSchema } from './common';
import { matchFormatSchema } from './format';
import { openingEditsSchema } from './openingEdits';
import { matchTeamSchema } from './setup';
import { teamSchema } from './team';

/** A team as it is entered in match setup. */
export const teamEntrySchema = matchTeamSchema.extend({
  name: optionalNameSchema,
  players: teamSchema.shape.players,
  /** Its name is typed in, rather than taken from a saved team or a fixture. */
  typed: z.boolean(),
  /** `players` was edited for this match, so it no longer follows the saved team. */
  hasOwnRoster: z.boolean().optional(),
});

/** The setup of a match that was saved to be started later. */
export const matchDraftSchema = z.object({
  format: matchFormatSchema,
  teams: sidesSchema(teamEntrySchema),
  openingEdits: openingEditsSchema,
  /** The zone in which public pages show the match's `scheduledAt`. */
  timeZone: textSchema(64),
});

export type TeamEntry = z.infer<typeof teamEntrySchema>;
export type MatchDraft = z.infer<typeof matchDraftSchema>;
