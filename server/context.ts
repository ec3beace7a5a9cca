import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import type { SignInProvider } from './auth/provider';
import type { MatchLogs } from './db/matchLogs';
import type { TournamentSnapshots } from './db/tournamentSnapshots';
import type { Storage } from './db/write';
import type { Settings } from './settings';

/** What an entry point hands the server. */
export interface ServerParts {
  settings: Settings;
  provider: SignInProvider;
  logger: Logger;
  /** Milliseconds since 1970. Sign-ins, sessions and passes expire by it. */
  now(): number;
  /** Answers under /app. */
  webApp: RequestHandler;
  folders: { pages: string; migrations: string };
}

export interface Context extends ServerParts, Storage {
  matchLogs: MatchLogs;
  tournamentSnapshots: TournamentSnapshots;
}
