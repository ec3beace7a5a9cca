import * as z from 'zod';
import { instantSchema } from '@/core/schemas/common';
import {
  changesSchema,
  matchEntrySchema,
  teamEntrySchema,
  tournamentEntrySchema,
  type Publication,
} from '@/core/schemas/sync';

const uploadMarks = {
  /** The `updatedAt` of each edit that the server has not acknowledged. */
  edits: z.array(instantSchema),
  /** The server refused the record as invalid. */
  setAside: z.boolean(),
};

export const storedTeamSchema = teamEntrySchema.extend(uploadMarks);

export const storedTournamentSchema = tournamentEntrySchema.extend(uploadMarks);

export const storedMatchSchema = matchEntrySchema.extend({
  ...uploadMarks,
  /** The log may be ahead of `summary` or hold unsent events, so launch reads it. */
  open: z.boolean(),
  /** The server holds events that this device is to fetch. */
  behind: z.boolean(),
});

export const deletionsSchema = changesSchema.shape.deleted;

const UNPUBLISHED: Publication = { published: false, slug: null, showNames: false };

/** What goes with a new record of any kind. Each schema takes its own fields from it. */
export const NEW_ENTRY = {
  version: 0,
  edits: [],
  setAside: false,
  publication: UNPUBLISHED,
  summary: null,
  open: false,
  behind: false,
};

export interface Stored {
  record: { id: string; updatedAt: string };
  version: number;
  edits: string[];
  setAside: boolean;
  behind?: boolean;
}

export const stamped = <R>(record: R, { now }: { now: () => number }) => ({
  ...record,
  updatedAt: new Date(now()).toISOString(),
});

export type StoredMatch = z.infer<typeof storedMatchSchema>;
export type RecordRef = z.infer<typeof deletionsSchema>[number];
