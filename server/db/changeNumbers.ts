import { eq, sql, type Placeholder } from 'drizzle-orm';
import type { Queries } from './database';
import { accounts } from './schema';

export const CURRENT_MILLISECONDS = sql`(extract(epoch from now()) * 1000)::bigint`;

/** At least the current time in milliseconds, so a restored database reissues no number that it lost. */
export const NEXT_CHANGE_NUMBER = sql`greatest(${accounts.change} + 1, ${CURRENT_MILLISECONDS})`;

/**
 * The CTE that issues an account's next change number. The account row stays locked until the
 * commit, so an account's writes commit in the order of their numbers.
 */
export const buildCounterCte = (db: Queries, ownerId: string | Placeholder) =>
  db
    .$with('counter')
    .as(
      db
        .update(accounts)
        .set({ change: NEXT_CHANGE_NUMBER })
        .where(eq(accounts.id, ownerId))
        .returning({ change: accounts.change }),
    );
