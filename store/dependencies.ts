import type { MatchLog } from '@/core/schemas/event';
import type { SignInParts } from '@/lib/account/signIn';
import type { SyncApi } from '@/lib/api/syncApi';
import type { KeyValueStorage } from '@/lib/storage/versionedStorage';
import { AppError } from '@/lib/errors';
import type { TabHandlers } from '@/lib/storage/tabs';

/** What the stores need from outside. The app passes the real things, and tests stand-ins. */
export interface Dependencies extends SignInParts {
  storage: KeyValueStorage;
  /** Milliseconds since 1970. */
  now: () => number;
  /** Monotonic milliseconds since the last event of `log` was first seen. */
  measureLastEventAge?: (log: MatchLog) => number;
  newId: () => string;
  /** Missing in a build that has no server. */
  server?: {
    api: SyncApi;
    watchConnection: (report: (online: boolean) => void) => () => void;
  };
  /** Only a browser has other tabs. */
  takeOverTabs?: (handlers: TabHandlers) => () => void;
}

export function apiOf({ server }: Dependencies): SyncApi {
  if (!server) throw new AppError('unreachable');
  return server.api;
}
