import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { sessionSchema, type Account, type Session } from '@/core/schemas/account';
import { secretSlot } from '@/lib/account/secrets';
import { redeemReply, visitProvider, type SignInReply } from '@/lib/account/signIn';
import { moveAll } from '@/lib/storage/adopt';
import type { Disk } from '@/lib/storage/disk';
import type { Library } from '@/lib/storage/library';
import { failed, outcomeOf, type Outcome } from '@/lib/storage/outcome';
import type { Owners } from './owners';
import { apiOf, type Parts } from './parts';
import type { SyncStore } from './syncStore';

type SignedIn = Outcome<{ returnTo?: string }>;

const attachingKeyOf = ({ owner }: Library) => `${owner}/attaching`;

export function createAccountStore(owners: Owners, sync: SyncStore, disk: Disk, parts: Parts) {
  const state = createStore<{ account: Account | null }>(() => ({ account: null }));
  const stored = secretSlot(parts.secrets, 'session', sessionSchema);
  // On Android the reply reaches both the browser's caller and the router, and a code works once.
  const replies = new Map<unknown, Promise<SignedIn>>();

  async function attach(library: Library) {
    if (library === owners.guest) return;
    // Noted first, so that the next launch finishes the move after a crash.
    await disk.write(attachingKeyOf(library), true);
    await moveAll(owners.guest, library).finally(() => disk.remove([attachingKeyOf(library)]));
  }

  async function enter({ account, token }: Session) {
    await sync.begin('account', { owner: `account.${account.id}`, token });
    state.setState({ account });
  }

  async function leave(options?: { eraseUnsent: boolean }) {
    await stored.clear();
    state.setState({ account: null });
    await sync.endRole('account', options);
  }

  function finishSignIn(reply: SignInReply): Promise<SignedIn> {
    const outcome =
      replies.get(reply.state) ??
      outcomeOf(async () => {
        const { session, returnTo } = await redeemReply(parts, apiOf(parts), reply);
        await stored.write(session);
        await enter(session);
        return { returnTo };
      });
    replies.set(reply.state, outcome);
    return outcome;
  }

  return {
    state,
    finishSignIn,
    provider: () => outcomeOf(() => apiOf(parts).provider()),
    attachGuestData: () => outcomeOf(owners.change({}, attach)),

    async restore() {
      const session = await stored.read();
      if (!session) return;
      await enter(session);
      const wasAttaching = await disk.read(attachingKeyOf(owners.home()), z.boolean());
      if (wasAttaching) await outcomeOf(owners.change({}, attach));
    },

    /** In a browser the page leaves, and the sign-in route calls `finishSignIn` on its return. */
    async signIn(returnTo?: string) {
      const visit = await outcomeOf(() => visitProvider(parts, apiOf(parts), returnTo));
      if (!visit.ok) return visit;
      return visit.value ? finishSignIn(visit.value) : failed('cancelled');
    },

    /** Works offline too: the token then leaves the device and expires unused. */
    signOut: () =>
      outcomeOf(async () => {
        const session = await stored.read();
        await leave();
        if (session) void outcomeOf(() => apiOf(parts).as(session.token).signOut());
      }),

    deleteAccount: () =>
      outcomeOf(async () => {
        await sync.asAccount(({ api }) => api.deleteAccount());
        await leave({ eraseUnsent: true });
      }),
  };
}
