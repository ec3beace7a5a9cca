import { and, count, eq, sql, type Placeholder } from 'drizzle-orm';
import type { Queries } from './database';
import { memoizeStatement } from './queryHelpers';
import { accounts, changeNumbers } from './schema';

const EPOCH_MILLISECONDS = sql`(extract(epoch from now()) * 1000)::bigint`;

/**
 * The two CTEs that issue an account's next change number: `counter` returns it, and `history`
 * records it. The number is at least the current time in milliseconds, so a restored database never
 * reissues one that it lost. The account row stays locked until the commit, so an account's writes
 * commit in the order of their numbers.
 */
export function buildChangeNumberCtes(db: Queries, ownerId: string | Placeholder) {
  const counter = db.$with('counter').as(
    db
      .update(accounts)
      .set({ change: sql`greatest(${accounts.change} + 1, ${EPOCH_MILLISECONDS})` })
      .where(eq(accounts.id, ownerId))
      .returning({ ownerId: accounts.id, change: accounts.change }),
  );
  const history = db.$with('history').as(
    db
      .insert(changeNumbers)
      .select(sql`select * from ${counter}`)
      .returning({ change: changeNumbers.change }),
  );
  return { counter, history };
}

const prepareIssuedCount = memoizeStatement((db) =>
  db
    .select({ issuedCount: count() })
    .from(changeNumbers)
    .where(
      and(
        eq(changeNumbers.ownerId, sql.placeholder('ownerId')),
        sql`${changeNumbers.change} = any(${sql.placeholder('numbers')})`,
      ),
    )
    .prepare('count_change_numbers'),
);

/** Whether any of `numbers` is missing from the account's history, as after a database restore. */
export async function hasLostChanges(db: Queries, ownerId: string, numbers: number[]) {
  if (numbers.length === 0) return false;
  const [row] = await prepareIssuedCount(db).execute({ ownerId, numbers });
  return row?.issuedCount !== new Set(numbers).size;
}
