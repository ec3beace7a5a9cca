import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { accounts } from '../db/schema';
import { write } from '../db/write';
import type { AccountCaller } from './callers';
import type { Identity } from './provider';

/** Inserts or updates the account of `identity`, and returns its id. */
export async function upsertAccount(db: Queries, identity: Identity) {
  const [account] = await db
    .insert(accounts)
    .values(identity)
    .onConflictDoUpdate({ target: [accounts.issuer, accounts.subject], set: identity })
    .returning({ id: accounts.id });
  if (!account) throw new Error('The account upsert returned no row');
  return account.id;
}

export const deleteAccount = (context: Context, { ownerId }: AccountCaller) =>
  write(context, { kind: 'account', ownerId }, (tx) =>
    tx.delete(accounts).where(eq(accounts.id, ownerId)),
  );
