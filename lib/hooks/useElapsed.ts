import { createContext, use, useSyncExternalStore } from 'react';

const LOOK_EVERY_MS = 200;

/** Provides the clock that `useElapsed` reads, in milliseconds since 1970. */
export const ClockContext = createContext(() => Date.now());

function watchClock(look: () => void) {
  const timer = setInterval(look, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}

/**
 * Whole units of time since an instant, up to `most`. It reads the clock instead of counting
 * ticks, so it is right after the app has slept, and renders only when the figure changes.
 */
export function useElapsed(since: string, unitMs: number, most = Infinity): number {
  const getTime = use(ClockContext);
  const start = Date.parse(since);
  return useSyncExternalStore(watchClock, () =>
    Math.min(most, Math.max(0, Math.floor((getTime() - start) / unitMs))),
  );
}
