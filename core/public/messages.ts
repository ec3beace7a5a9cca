import type { JSONPatchDocument } from 'immutable-json-patch';
import type { PublicEvent } from './event';
import type { VersionedView } from './types';

/** A socket is never silent for longer, so a page can tell a dead one from a long rally. */
export const HEARTBEAT_MS = 10_000;

/** A poll's reply carries the server's clock here, since its body is shared by everyone. */
export const CLOCK_HEADER = 'X-Server-Time';

/** What the server says on `/live/:slug`. Spectators say nothing. */
export type LiveMessage =
  | { type: 'event'; event: PublicEvent }
  | ({ type: 'state' } & VersionedView)
  /** A client that has the details gets only what changes in them. */
  | ({ type: 'state'; patch: JSONPatchDocument } & Omit<VersionedView, 'details'>)
  | { type: 'unavailable' }
  | { type: 'clock'; now: number };
