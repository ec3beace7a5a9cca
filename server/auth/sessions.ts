import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Session } from '@/core/schemas/account';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { accounts, deletedSessions, sessions } from '../db/schema';
import { write } from '../db/write';
import { Failure } from '../failure';
import type { AccountCaller } from './callers';
import { hashOf, randomSecret } from './secrets';

const SESSION_LIFE = 90 * millisecondsInDay;

export const instantIn = ({ now }: Pick<Context, 'now'>, milliseconds: number) =>
  new Date(now() + milliseconds).toISOString();

export async function openSession(
  context: Pick<Context, 'db' | 'now'>,
  ownerId: string,
): Promise<Session> {
  const { db } = context;
  const account = await db.query.accounts.findFirst({
    where: eq(accounts.id, ownerId),
    columns: { id: true, name: true, email: true },
  });
  if (!account) throw new Failure('unauthorized', 'The account has been deleted.');
  const token = randomSecret();
  const expiresAt = instantIn(context, SESSION_LIFE);
  await db.delete(sessions).where(lt(sessions.expiresAt, instantIn(context, 0)));
  await db.insert(sessions).values({ tokenHash: hashOf(token), ownerId, expiresAt });
  return { token, expiresAt, account };
}

export function prepareSessionLookup(context: Context) {
  const statement = context.db
    .select({
      ownerId: sessions.ownerId,
      tokenHash: sessions.tokenHash,
      latestChange: accounts.change,
      epoch: accounts.epoch,
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.ownerId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('hash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('select_session');

  return async (token: string): Promise<AccountCaller | undefined> => {
    const [session] = await statement.execute({ hash: hashOf(token), now: instantIn(context, 0) });
    return session && { kind: 'account', ...session };
  };
}

export const isDeletedSession = async (db: Queries, token: string) =>
  (await db.$count(deletedSessions, eq(deletedSessions.tokenHash, hashOf(token)))) > 0;

export const signOut = (context: Context, { ownerId, tokenHash }: AccountCaller) =>
  write(context, { kind: 'access', ownerId }, (tx) =>
    tx.delete(sessions).where(eq(sessions.tokenHash, tokenHash)),
  );
