import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { err } from '@/core/result';
import { sessionSchema, type Account, type Session } from '@/core/schemas/account';
import { createRevocations } from '@/lib/account/revocations';
import { secretSlot } from '@/lib/account/secrets';
import { redeemReply, visitProvider, type SignInReply } from '@/lib/account/signIn';
import { copyAsOrdinary, moveAll } from '@/lib/storage/importing';
import type { OwnerRepository } from '@/lib/storage/repository';
import { toResult, type AppResult } from '@/lib/errors';
import type { DeviceStore } from './deviceStore';
import type { Owners } from './owners';
import { apiOf, type Dependencies } from './dependencies';
import type { SyncStore } from './syncStore';

type SignedIn = AppResult<{ returnTo?: string }>;

const DELETION_NOTICE_KEY = 'device/accountDeleted';

const deletionNoticeSchema = z.object({ keptMatchCount: z.int() });

interface AccountState {
  account: Account | null;
  /** Set once another device has deleted the account, until the user dismisses it. */
  deletionNotice?: z.infer<typeof deletionNoticeSchema>;
}

const attachingKeyOf = ({ owner }: OwnerRepository) => `${owner}/attaching`;

const isMatchUnsent = ({ match, log }: OwnerRepository, id: string) =>
  log.has(id) && Boolean(match.entries.get(id)?.isUnsent || log.entries.get(id)?.unsent.size);

export function createAccountStore(
  owners: Owners,
  sync: SyncStore,
  { storage, isOnScreen }: DeviceStore,
  dependencies: Dependencies,
) {
  const state = createStore<AccountState>(() => ({ account: null }));
  const stored = secretSlot(dependencies.secrets, 'session', sessionSchema);
  // On Android the reply reaches both the browser's caller and the router, and a code works once.
  const replies = new Map<unknown, Promise<SignedIn>>();
  const revocations = createRevocations(dependencies.secrets, (token) =>
    apiOf(dependencies).as(token).signOut(),
  );
  let isDeletingHere = false;

  sync.state.subscribe(({ online }, previous) => {
    if (online && !previous.online) void revocations.sendAll();
  });

  async function attach(repository: OwnerRepository) {
    if (repository === owners.guest) return;
    // Noted first, so that the next launch finishes the move after a crash.
    await storage.write(attachingKeyOf(repository), true);
    await moveAll(owners.guest, repository).finally(() =>
      storage.remove([attachingKeyOf(repository)]),
    );
  }

  async function enter({ account, token }: Session) {
    const onAccountDeleted = () => void (isDeletingHere || toResult(followAccountDeletion));
    await sync.begin('account', {
      owner: `account.${account.id}`,
      createApi: (api) => api.as(token),
      onAccountDeleted,
    });
    state.setState({ account });
  }

  async function clearSession() {
    await stored.clear();
    state.setState({ account: null });
  }

  /** Erases an account that another device deleted. Its unsent matches become the guest's. */
  async function followAccountDeletion() {
    // One turn, so that no point is scored between the copy and the erasure.
    await owners.change({}, async (repository) => {
      if (repository === owners.guest) return;
      const keptIds = [...repository.match.entries.keys()].filter(
        (id) => isMatchUnsent(repository, id) || isOnScreen(id),
      );
      for (const id of keptIds) await copyAsOrdinary(repository, owners.guest, id);
      const deletionNotice = { keptMatchCount: keptIds.length };
      await toResult(storage.write(DELETION_NOTICE_KEY, deletionNotice));
      await sync.eraseRole('account');
      // Last: after a crash, the session gets the same answer and this runs again.
      await clearSession();
      state.setState({ deletionNotice });
    });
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

    dismissDeletionNotice: () =>
      toResult(async () => {
        await storage.runExclusive(() => storage.remove([DELETION_NOTICE_KEY]));
        state.setState({ deletionNotice: undefined });
      }),

    async restore() {
      state.setState({
        deletionNotice: await storage.read(DELETION_NOTICE_KEY, deletionNoticeSchema),
      });
      if (sync.state.getState().online) void revocations.sendAll();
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

    /** Works offline too: the token is then revoked on reconnecting. */
    signOut: () =>
      toResult(async () => {
        const session = await stored.read();
        await clearSession();
        await sync.endRole('account');
        if (session) await revocations.add(session.token);
        if (sync.state.getState().online) void revocations.sendAll();
      }),

    deleteAccount: () =>
      toResult(async () => {
        isDeletingHere = true;
        await sync.asAccount(({ api }) => api.deleteAccount());
        await storage.runExclusive(() => sync.eraseRole('account'));
        await clearSession();
      }).finally(() => (isDeletingHere = false)),
  };
}
