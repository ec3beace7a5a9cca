import type { PassTarget } from '@/core/schemas/pass';
import type { Context } from '../context';
import { Failure } from '../failure';
import { preparePassLookup } from './passes';
import { isDeletedSession, prepareSessionLookup } from './sessions';

interface OnAccount {
  /** The account whose records the caller works on. */
  ownerId: string;
  /** Its change counter as the call began. */
  latestChange: number;
  epoch: number;
}

export interface AccountCaller extends OnAccount {
  kind: 'account';
  tokenHash: string;
}

export interface PassCaller extends OnAccount {
  kind: 'pass';
  passId: string;
  tournamentId: string;
  target: PassTarget;
  expiresAt: string;
}

export type Caller = AccountCaller | PassCaller;

/** Asks the database every time, so a revocation holds at once on every server. */
export function prepareCallerLookup(context: Context) {
  const findPass = preparePassLookup(context);
  const findSession = prepareSessionLookup(context);

  return async (token: string | undefined): Promise<Caller> => {
    const caller = token && ((await findPass(token)) ?? (await findSession(token)));
    if (caller) return caller;
    throw token && (await isDeletedSession(context.db, token))
      ? new Failure('accountDeleted', 'The account has been deleted.')
      : new Failure('unauthorized', 'The token is missing, revoked or expired.');
  };
}
