import type { Context } from '../context';
import { Failure } from '../failure';
import type { Caller } from './callers';
import { preparePassLookup } from './passes';
import { isDeletedSession, prepareSessionLookup } from './sessions';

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
