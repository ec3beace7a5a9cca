import { useEffect, type ReactNode } from 'react';
import { getMatchTime } from '@/core/log/matchTime';
import type { MatchLog } from '@/core/schemas/event';
import { measureLastEventAge } from '@/lib/eventAge';
import { ClockContext } from '@/lib/hooks/useElapsed';
import { useDevice } from '@/store/useDevice';

/** Makes the timers in `children` run on the match time of `log`. */
export function MatchTimeProvider({ log, children }: { log: MatchLog; children: ReactNode }) {
  const { deviceId } = useDevice();
  // Starts the measurement as soon as an event arrives, also while no timer is shown.
  useEffect(() => void measureLastEventAge(log), [log]);
  const getTime = () =>
    getMatchTime(log, { deviceId, now: Date.now(), elapsedMs: measureLastEventAge(log) });
  return <ClockContext value={getTime}>{children}</ClockContext>;
}
