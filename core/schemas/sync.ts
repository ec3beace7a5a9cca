import * as z from 'zod';
import { countSchema, idSchema } from './common';
import { matchEventSchema } from './event';
import { failureSchema } from './failure';
import { matchRecordSchema, matchSummarySchema } from './match';
import { protocolSchema } from './protocol';
import { ruleSetSchema } from './ruleSet';
import { teamSchema } from './team';
import { tournamentSchema } from './tournament';

export const MAX_EVENTS_PER_PUSH = 1000;

export const entitySchema = z.enum(['team', 'match', 'tournament', 'ruleSet']);

export const recordRefSchema = z.object({ entity: entitySchema, id: idSchema });

/** A change number of the account. */
export const cursorSchema = z.int().min(0);

/** It changes when the server may have lost the account's data, as in a database restore. */
export const epochSchema = z.int().min(0);

export const publicationSchema = z.object({
  published: z.boolean(),
  /** Kept while unpublished, so that a printed QR code works again. */
  slug: z.string().nullable(),
  showNames: z.boolean(),
  /** Counts publish and unpublish requests. Absent means 0. */
  version: countSchema.optional(),
  /** A database restore closed the page, and its owner has not published it again. */
  closedByRestore: z.boolean().optional(),
});

/** With `baseVersion`, the request applies only to that version of the publication. */
export const publishRequestSchema = z.object({
  showNames: z.boolean().default(false),
  baseVersion: countSchema.optional(),
});

/**
 * The body of a PUT. `baseVersion` is the version that the edit started from, 0 for a new record.
 * `discards` lists the begun matches that an edit of a tournament may discard.
 */
export const putSchema = <T extends z.ZodType>(record: T) =>
  z.object({ record, baseVersion: countSchema, discards: z.array(idSchema).optional() });

export const ruleSetEntrySchema = z.object({ record: ruleSetSchema, version: countSchema });

export const teamEntrySchema = z.object({ record: teamSchema, version: countSchema });

export const tournamentEntrySchema = z.object({
  // An old phone may not know a zone that the server accepted, and must sync all the same.
  // Lazy, so that a device without a tournament does not build its schemas at launch.
  record: z.lazy(() => tournamentSchema.extend({ timeZone: z.string() })),
  version: countSchema,
  publication: publicationSchema,
});

/** Only a PUT raises `version`: events and publishing do not. */
export const matchEntrySchema = z.object({
  record: matchRecordSchema,
  version: countSchema,
  publication: publicationSchema,
  /** Null before the start and after a reset. */
  summary: matchSummarySchema.nullable(),
});

export const changesSchema = z.object({
  cursor: cursorSchema,
  more: z.boolean(),
  epoch: epochSchema,
  ruleSets: z.array(ruleSetEntrySchema),
  teams: z.array(teamEntrySchema),
  tournaments: z.array(tournamentEntrySchema),
  matches: z.array(matchEntrySchema),
  deleted: z.array(recordRefSchema),
});

/** `GET /matches/:id?since=`: the events stored after that cursor. */
export const matchDownloadSchema = matchEntrySchema.extend({
  events: z.array(matchEventSchema),
  cursor: cursorSchema,
});

export const pushRequestSchema = z
  .object({ matchId: idSchema, events: z.array(matchEventSchema).min(1).max(MAX_EVENTS_PER_PUSH) })
  .refine(({ matchId, events }) => events.every((event) => event.matchId === matchId), {
    path: ['events'],
    message: 'Every event must belong to matchId',
  });

/** Sent after the commit. With status 409, `merged` is the whole log; the events are stored too. */
export const pushReplySchema = z.object({
  matchId: idSchema,
  stored: z.array(idSchema),
  /** The match's change number, which covers the stored events. */
  change: cursorSchema,
  merged: z.array(matchEventSchema).nullable(),
});

/** What the app says on `/sync/socket`. `hello` comes first, so the token is in no URL. */
export const appMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: z.string().max(200), protocol: protocolSchema }),
  z.object({ type: z.literal('event'), event: matchEventSchema }),
]);

/** What the server says there. `changed` tells a device to ask for the changes. */
export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('changed') }),
  z.object({ type: z.literal('stored'), reply: pushReplySchema }),
  failureSchema.extend({ type: z.literal('refused'), eventId: idSchema.nullable() }),
]);

export type Entity = z.infer<typeof entitySchema>;
export type RecordRef = z.infer<typeof recordRefSchema>;
export type RuleSetEntry = z.infer<typeof ruleSetEntrySchema>;
export type Publication = z.infer<typeof publicationSchema>;
export type TeamEntry = z.infer<typeof teamEntrySchema>;
export type TournamentEntry = z.infer<typeof tournamentEntrySchema>;
export type MatchEntry = z.infer<typeof matchEntrySchema>;
export type Changes = z.infer<typeof changesSchema>;
export type MatchDownload = z.infer<typeof matchDownloadSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type AppMessage = z.infer<typeof appMessageSchema>;
export type ServerMessage = z.infer<typeof serverMessageSchema>;
