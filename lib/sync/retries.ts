const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 60_000;

/** Counts each item's failed attempts, and rests it twice as long after each. */
export function createRetries(onRested: () => void) {
  const attempts = new Map<string, number>();
  const resting = new Map<string, ReturnType<typeof setTimeout>>();

  function wake(id: string) {
    clearTimeout(resting.get(id));
    resting.delete(id);
  }

  return {
    isBackingOff: (id: string) => resting.has(id),
    attemptsAt: (id: string) => attempts.get(id) ?? 0,
    mostAttempts: () => Math.max(0, ...attempts.values()),
    succeeded: (id: string) => attempts.delete(id),
    wakeAll: () => [...resting.keys()].forEach(wake),

    failed(id: string) {
      const before = attempts.get(id) ?? 0;
      attempts.set(id, before + 1);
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
      for (const id of attempts.keys()) if (!resting.has(id)) attempts.delete(id);
    },
  };
}
