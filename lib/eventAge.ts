import type { MatchEvent, MatchLog } from '@/core/schemas/event';

const firstSeenTimes = new WeakMap<MatchEvent, number>();

/** Returns the monotonic milliseconds since the first call for the last event of `log`. */
export function measureLastEventAge(log: MatchLog): number {
  const lastEvent = log.at(-1);
  if (!lastEvent) return 0;
  const now = performance.now();
  const firstSeenTime = firstSeenTimes.get(lastEvent) ?? now;
  firstSeenTimes.set(lastEvent, firstSeenTime);
  return now - firstSeenTime;
}
