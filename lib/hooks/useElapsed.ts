import { useSyncExternalStore } from 'react';

const LOOK_EVERY_MS = 200;

function watchClock(look: () => void) {
  const timer = setInterval(look, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}

/**
 * Whole units of time since an instant, up to `most`. It reads the clock instead of counting
 * ticks, so it is right after the app has slept, and renders only when the figure changes.
 */
export function useElapsed(since: string, unitMs: number, most = Infinity): number {
  const start = Date.parse(since);
  return useSyncExternalStore(watchClock, () =>
    Math.min(most, Math.max(0, Math.floor((Date.now() - start) / unitMs))),
  );
}
