import { eq } from 'drizzle-orm';
import { v5 } from 'uuid';
import type { Context } from '../context';
import { CURRENT_MILLISECONDS } from '../db/changeNumbers';
import type { Queries } from '../db/database';
import { accounts, deletedSessions, sessions } from '../db/schema';
import { write } from '../db/write';
import type { AccountCaller } from './callers';
import type { Identity } from './provider';

/** Devices store their data under this id, so it must recur if a restore loses the account's row. */
const deriveAccountId = ({ issuer, subject }: Identity) => v5(`${issuer}#${subject}`, v5.URL);

/** Inserts or updates the account of `identity`, and returns its id. */
export async function upsertAccount(db: Queries, identity: Identity) {
  const [account] = await db
    .insert(accounts)
    .values({ ...identity, id: deriveAccountId(identity), epoch: CURRENT_MILLISECONDS })
    .onConflictDoUpdate({ target: [accounts.issuer, accounts.subject], set: identity })
    .returning({ id: accounts.id });
  if (!account) throw new Error('The account upsert returned no row');
  return account.id;
}

export const deleteAccount = (context: Context, { ownerId }: AccountCaller) =>
  write(context, { kind: 'account', ownerId }, async (tx) => {
    const { tokenHash } = sessions;
    const tokenHashes = tx
      .select({ tokenHash })
      .from(sessions)
      .where(eq(sessions.ownerId, ownerId));
    await tx.insert(deletedSessions).select(tokenHashes);
    await tx.delete(accounts).where(eq(accounts.id, ownerId));
  });
