import { useEffect, type ReactNode } from 'react';
import { getMatchTime } from '@/core/log/matchTime';
import { measureLastEventAge } from '@/lib/eventAge';
import { ClockContext } from '@/lib/hooks/useElapsed';
import type { Stores } from '@/store/openStores';
import { useStores } from '@/store/StoresProvider';
import { useDevice } from '@/store/useDevice';

const getLog = ({ logs }: Stores['matches'], id: string) =>
  logs.getState().all.get(id)?.events ?? [];

/** Makes the timers in `children` run on the match time of the match `id`. */
export function MatchTimeProvider({ id, children }: { id: string; children: ReactNode }) {
  const { matches } = useStores();
  const { deviceId } = useDevice();

  // Starts the measurement as soon as an event arrives, also while no timer is shown.
  useEffect(() => {
    const measureAge = () => measureLastEventAge(getLog(matches, id));
    measureAge();
    return matches.logs.subscribe(measureAge);
  }, [matches, id]);

  function getTime() {
    const log = getLog(matches, id);
    return getMatchTime(log, { deviceId, now: Date.now(), elapsedMs: measureLastEventAge(log) });
  }

  return <ClockContext value={getTime}>{children}</ClockContext>;
}
