import { eq, sql, type Placeholder } from 'drizzle-orm';
import { Failure } from '../failure';
import { transaction, type Database, type Queries } from './database';
import { CHANNEL, type Feed, type Notice } from './feed';
import { accounts } from './schema';

export interface Storage {
  db: Database;
  feed: Feed;
}

/** What the server adds to a record as it stores it. */
export interface Revision {
  ownerId: string;
  version: number;
  change: number;
}

export const notify = (payload: string | Placeholder) => sql`pg_notify(${CHANNEL}, ${payload})`;

/** The row stays locked until the commit, so an account's writes commit in their numbers' order. */
export const takeChangeNumber = (db: Queries, ownerId: string | Placeholder) =>
  db
    .update(accounts)
    .set({ change: sql`${accounts.change} + 1` })
    .where(eq(accounts.id, ownerId))
    .returning({ change: accounts.change });

/** One transaction, alone among its account's writes, that every server hears of once committed. */
export const write = <T>(
  { db, feed }: Storage,
  notice: Notice,
  work: (tx: Queries, change: number) => Promise<T>,
) =>
  feed.announce(notice, (payload) =>
    transaction(db, async (tx) => {
      const [account] = await takeChangeNumber(tx, notice.ownerId);
      if (!account) throw new Failure('unauthorized', 'The account has been deleted.');
      const result = await work(tx, account.change);
      await tx.execute(sql`select ${notify(payload)}`);
      return result;
    }),
  );
