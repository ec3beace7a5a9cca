import { sql, type Placeholder } from 'drizzle-orm';
import { Failure } from '../failure';
import { buildCounterCte } from './changeNumbers';
import { transaction, type Database, type Queries } from './database';
import { CHANNEL, type Feed, type Notice } from './feed';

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

/** Runs `work` in a transaction that is serialized per account, and publishes `notice` on commit. */
export const write = <T>(
  { db, feed }: Storage,
  notice: Notice,
  work: (tx: Queries, change: number) => Promise<T>,
) =>
  feed.announce(notice, (payload) =>
    transaction(db, async (tx) => {
      const counter = buildCounterCte(tx, notice.ownerId);
      const [account] = await tx.with(counter).select().from(counter);
      if (!account) throw new Failure('accountDeleted', 'The account has been deleted.');
      const result = await work(tx, account.change);
      await tx.execute(sql`select ${notify(payload)}`);
      return result;
    }),
  );
