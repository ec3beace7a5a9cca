import type { ErrorCode } from '@/lib/errors';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 60_000;

/** Counts each item's failed attempts, and rests it twice as long after each. */
export function createRetries(onRested: () => void) {
  const failures = new Map<string, { count: number; lastError: ErrorCode }>();
  const resting = new Map<string, ReturnType<typeof setTimeout>>();

  function wake(id: string) {
    clearTimeout(resting.get(id));
    resting.delete(id);
  }

  return {
    isBackingOff: (id: string) => resting.has(id),
    attemptsAt: (id: string) => failures.get(id)?.count ?? 0,
    mostAttempts: () => Math.max(0, ...[...failures.values()].map(({ count }) => count)),
    hasError: (code: ErrorCode) =>
      [...failures.values()].some(({ lastError }) => lastError === code),
    succeeded: (id: string) => failures.delete(id),
    wakeAll: () => [...resting.keys()].forEach(wake),

    failed(id: string, lastError: ErrorCode) {
      const before = failures.get(id)?.count ?? 0;
      failures.set(id, { count: before + 1, lastError });
      wake(id);
      const delay = Math.min(FIRST_DELAY_MS * 2 ** before, LONGEST_DELAY_MS);
      const timer = setTimeout(() => {
        wake(id);
        onRested();
      }, delay);
      resting.set(id, timer);
    },

    /** Once all that was due has been tried, an item that is not resting has left the queue. */
    forgetDeparted() {
      for (const id of failures.keys()) if (!resting.has(id)) failures.delete(id);
    },
  };
}
