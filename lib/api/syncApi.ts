import type { Session } from '@/core/schemas/account';
import type { MatchEvent } from '@/core/schemas/event';
import type { Pass, PassScope, PassTarget } from '@/core/schemas/pass';
import type {
  Changes,
  Entity,
  MatchDownload,
  MatchEntry,
  Publication,
  PushReply,
  PushRequest,
  RuleSetEntry,
  ServerMessage,
  TeamEntry,
  TournamentEntry,
} from '@/core/schemas/sync';

export type Entry = RuleSetEntry | TeamEntry | TournamentEntry | MatchEntry;
export type Publishable = Extract<Entity, 'match' | 'tournament'>;

/** `skippedIds` names the records of the page that this release cannot parse. */
export type ReceivedChanges = Changes & { skippedIds: string[] };

/**
 * `entry` is the server's copy. A PUT is rejected if its `baseVersion` is stale, or if it would
 * discard begun matches that it does not list, which are then in `matches`.
 */
export type PutReply =
  { accepted: true; entry: Entry } | { accepted: false; entry: Entry; matches: MatchEntry[] };

export interface SocketHandlers {
  onMessage: (message: ServerMessage) => void;
  onDown: () => void;
}

/** It reconnects by itself until it is closed, and says `ready` each time. */
export interface SyncSocket {
  send(event: MatchEvent): void;
  close(): void;
}

/** The calls made with a session's token or a pass's secret. */
export interface CallerApi {
  put(
    entity: Entity,
    record: { id: string },
    baseVersion: number,
    discards?: string[],
  ): Promise<PutReply>;
  remove(entity: Entity, id: string): Promise<void>;
  push(request: PushRequest): Promise<PushReply>;
  changes(since: number): Promise<ReceivedChanges>;
  download(matchId: string, since: number): Promise<MatchDownload>;
  connect(handlers: SocketHandlers): SyncSocket;
  publish(
    entity: Publishable,
    id: string,
    showNames: boolean,
    baseVersion?: number,
  ): Promise<Publication>;
  unpublish(entity: Publishable, id: string): Promise<Publication>;
  passes(tournamentId: string): Promise<Pass[]>;
  makePass(tournamentId: string, target: PassTarget): Promise<Pass>;
  revokePass(tournamentId: string, target: PassTarget): Promise<void>;
  passScope(): Promise<PassScope>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

/** All that the app asks of its server. A call that fails rejects with an `AppError`. */
export interface SyncApi {
  /** Without a trailing slash. */
  address: string;
  provider(): Promise<{ label: string }>;
  openSession(request: { code: string; verifier: string }): Promise<Session>;
  as(token: string): CallerApi;
}
