import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { err } from '@/core/result';
import { sessionSchema, type Account, type Session } from '@/core/schemas/account';
import { secretSlot } from '@/lib/account/secrets';
import { redeemReply, visitProvider, type SignInReply } from '@/lib/account/signIn';
import { moveAll } from '@/lib/storage/importing';
import type { VersionedStorage } from '@/lib/storage/versionedStorage';
import type { OwnerRepository } from '@/lib/storage/repository';
import { toResult, type AppResult } from '@/lib/errors';
import type { Owners } from './owners';
import { apiOf, type Dependencies } from './dependencies';
import type { SyncStore } from './syncStore';

type SignedIn = AppResult<{ returnTo?: string }>;

const attachingKeyOf = ({ owner }: OwnerRepository) => `${owner}/attaching`;

export function createAccountStore(
  owners: Owners,
  sync: SyncStore,
  storage: VersionedStorage,
  dependencies: Dependencies,
) {
  const state = createStore<{ account: Account | null }>(() => ({ account: null }));
  const stored = secretSlot(dependencies.secrets, 'session', sessionSchema);
  // On Android the reply reaches both the browser's caller and the router, and a code works once.
  const replies = new Map<unknown, Promise<SignedIn>>();

  async function attach(repository: OwnerRepository) {
    if (repository === owners.guest) return;
    // Noted first, so that the next launch finishes the move after a crash.
    await storage.write(attachingKeyOf(repository), true);
    await moveAll(owners.guest, repository).finally(() =>
      storage.remove([attachingKeyOf(repository)]),
    );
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
      toResult(async () => {
        const { session, returnTo } = await redeemReply(dependencies, apiOf(dependencies), reply);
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
    provider: () => toResult(() => apiOf(dependencies).provider()),
    attachGuestData: () => toResult(owners.change({}, attach)),

    async restore() {
      const session = await stored.read();
      if (!session) return;
      await enter(session);
      const wasAttaching = await storage.read(attachingKeyOf(owners.home()), z.boolean());
      if (wasAttaching) await toResult(owners.change({}, attach));
    },

    /** In a browser the page leaves, and the sign-in route calls `finishSignIn` on its return. */
    async signIn(returnTo?: string) {
      const visit = await toResult(() =>
        visitProvider(dependencies, apiOf(dependencies), returnTo),
      );
      if (!visit.ok) return visit;
      return visit.value ? finishSignIn(visit.value) : err('cancelled');
    },

    /** Works offline too: the token then leaves the device and expires unused. */
    signOut: () =>
      toResult(async () => {
        const session = await stored.read();
        await leave();
        if (session) void toResult(() => apiOf(dependencies).as(session.token).signOut());
      }),

    deleteAccount: () =>
      toResult(async () => {
        await sync.asAccount(({ api }) => api.deleteAccount());
        await leave({ eraseUnsent: true });
      }),
  };
}
