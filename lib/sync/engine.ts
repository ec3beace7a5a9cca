import pLimit from 'p-limit';
import { hasErrorCode, toResult, AppError, type ErrorCode } from '@/lib/errors';
import { pullChanges } from './changes';
import type { SyncContext } from './context';
import { createDelayTimer } from './delayTimer';
import { openLiveLink } from './liveLink';
import { download, downloads, uploads, type QueueItem } from './queue';
import { createRetries } from './retries';
import { getBacklog, type SyncStatus } from './status';

const SERVER = 'server';
const TRANSIENT_ERRORS: ErrorCode[] = ['unreachable', 'unavailable', 'rateLimited'];
/** After this many consecutive transient errors, back off the whole queue. */
const MAX_TRANSIENT_ERRORS = 2;

/** Keeps one owner's repository and the server the same, for as long as its token is good. */
export function createSyncEngine(
  dependencies: SyncContext,
  onStatus: (status: SyncStatus) => void,
) {
  const { repository, now } = dependencies;
  let state: 'offline' | 'online' | 'paused' | 'stopped' = 'offline';
  let link: ReturnType<typeof openLiveLink> | undefined;
  let nextRound: Promise<void> | undefined;
  let lastSyncedAt: string | null = null;
  let mustPull = true;

  // A reply that comes after a sign-out must not bring the account's records back.
  const runExclusive = <T>(work: () => Promise<T>) =>
    repository.runExclusive(async () => {
      if (state === 'stopped') throw new AppError('unauthorized');
      return work();
    });
  const context = { ...dependencies, repository: { ...repository, runExclusive } };
  const oneAtATime = pLimit(1);
  const retries = createRetries(run);
  const delayTimer = createDelayTimer(report);

  const pull: QueueItem = {
    id: 'changes',
    async run() {
      mustPull = false;
      await pullChanges(context).catch((error: unknown) => {
        mustPull = true;
        throw error;
      });
      lastSyncedAt = new Date(now()).toISOString();
    },
  };

  function findBlocker(): SyncStatus['blocker'] {
    if (state === 'paused') return null;
    if (retries.hasError('notSaved')) return 'storageFull';
    if (retries.hasError('quotaExceeded')) return 'quotaExceeded';
    const hasSkippedRecords = repository.pullState.get().skippedIds.length > 0;
    return hasSkippedRecords || retries.hasError('updateRequired') ? 'updateRequired' : null;
  }

  function report() {
    if (state === 'stopped') return;
    const [backlog, attempts] = [getBacklog(context), retries.mostAttempts()];
    const { pendingEvents, uncoveredEvents, pendingRecords } = backlog;
    const isBusy = pendingEvents > uncoveredEvents || pendingRecords > 0 || !lastSyncedAt;
    const progress = attempts > 0 ? 'retrying' : isBusy ? 'syncing' : 'synced';
    delayTimer.setPendingCount(pendingEvents);
    onStatus({
      ...backlog,
      blocker: findBlocker(),
      hasEvicted: repository.pullState.isIncomplete(),
      isDelayed: delayTimer.isDelayed(),
      attempts,
      lastSyncedAt,
      phase: state === 'online' ? progress : state,
    });
  }

  function enter(next: typeof state) {
    if (state === 'stopped' || (state === 'paused' && next !== 'stopped')) return;
    state = next;
    if (next === 'stopped') delayTimer.setPendingCount(0);
    retries.wakeAll();
    link?.close();
    link =
      next === 'online'
        ? openLiveLink(context, { onChanged: refresh, onReconnected: syncNow, onSettled: run })
        : undefined;
    report();
  }

  function pauseIfTokenInvalid(error: unknown): never {
    if (hasErrorCode(error, 'unauthorized', 'accountDeleted')) enter('paused');
    if (hasErrorCode(error, 'accountDeleted') && state !== 'stopped') context.onAccountDeleted();
    throw error;
  }

  async function request<T>(work: () => Promise<T>) {
    if (state === 'offline') throw new AppError('unreachable');
    if (state !== 'online') throw new AppError('unauthorized');
    return work().catch(pauseIfTokenInvalid);
  }

  /** What is new goes up first. What has failed goes last, so that it holds up nothing else. */
  function dueItems() {
    const outgoing = uploads(context, {
      isInFlight: (eventId) => link?.isCarrying(eventId) ?? false,
      getAttemptCount: retries.attemptsAt,
    });
    const untried = outgoing.filter(({ id }) => retries.attemptsAt(id) === 0);
    if (untried.length > 0) return untried;
    return [...outgoing, ...(mustPull ? [pull] : []), ...downloads(context)]
      .filter(({ id }) => !retries.isBackingOff(id))
      .sort((a, b) => retries.attemptsAt(a.id) - retries.attemptsAt(b.id));
  }

  async function drain() {
    let transientCount = 0;
    for (let due = dueItems(); due.length > 0; due = dueItems()) {
      for (const item of due) {
        if (state !== 'online' || retries.isBackingOff(SERVER)) return;
        const outcome = await toResult(request(item.run));
        if (state !== 'online') return;
        if (outcome.ok) retries.succeeded(item.id);
        else retries.failed(item.id, outcome.error);
        transientCount =
          !outcome.ok && TRANSIENT_ERRORS.includes(outcome.error) ? transientCount + 1 : 0;
        if (transientCount === 0) retries.succeeded(SERVER);
        if (transientCount >= MAX_TRANSIENT_ERRORS) retries.failed(SERVER, 'unreachable');
        report();
      }
    }
    if (!retries.isBackingOff(SERVER)) retries.forgetDeparted();
  }

  /** Resolves after a round that began after this call. */
  function run(): Promise<void> {
    report();
    return (nextRound ??= oneAtATime(async () => {
      nextRound = undefined;
      await drain();
      report();
    }));
  }

  function refresh() {
    mustPull = true;
    return run();
  }

  function syncNow() {
    retries.wakeAll();
    return refresh();
  }

  return {
    syncNow,
    waitForRound: run,
    stop: () => enter('stopped'),
    download: (matchId: string) => request(download(context, matchId).run),

    setOnline(online: boolean) {
      enter(online ? 'online' : 'offline');
      void refresh();
    },

    /** If the engine is offline or paused, makes one request regardless, and resumes if that succeeds. */
    async reconnect() {
      if (state !== 'offline' && state !== 'paused') return;
      await context.api.changes(repository.pullState.get().cursor).catch(pauseIfTokenInvalid);
      if (state === 'paused') state = 'offline';
      enter('online');
    },

    /** To be called after each change made on this device. */
    sendChanges() {
      link?.sendNew();
      void run();
    },

    /** Sends what is waiting, then makes a call that needs the server to have it. */
    async afterSending<T>(call: (context: SyncContext) => Promise<T>) {
      retries.wakeAll();
      void run();
      return oneAtATime(() => request(() => call(context)));
    },
  };
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;
