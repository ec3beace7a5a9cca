import * as z from 'zod';
import { idSchema, sidesSchema } from './common';
import { setOpeningSchema } from './setup';
import { MAX_ROSTER, shirtNumberSchema } from './team';

const lineupEditSchema = z.object({
  teamId: idSchema,
  lineup: z.object({
    /** Null is an empty position. */
    positions: z.array(shirtNumberSchema.nullable()).max(6).readonly(),
    liberos: z.array(shirtNumberSchema).max(MAX_ROSTER),
  }),
  /** Shirt numbers that were typed in, to be added to the roster when the set starts. */
  typedNumbers: z.array(shirtNumberSchema).max(MAX_ROSTER).optional(),
  /** `typedNumbers` replace the numbered players of a team that has no roster. */
  replacesRoster: z.boolean().optional(),
});

/** What the scorer has changed of the default lineups and toss of a set that has not started. */
export const openingEditsSchema = z.object({
  lineups: sidesSchema(lineupEditSchema).partial(),
  toss: setOpeningSchema.pick({ firstServer: true, left: true }).partial(),
});

export type LineupEdit = z.infer<typeof lineupEditSchema>;
export type OpeningEdits = z.infer<typeof openingEditsSchema>;

export const NO_OPENING_EDITS: OpeningEdits = { lineups: {}, toss: {} };
