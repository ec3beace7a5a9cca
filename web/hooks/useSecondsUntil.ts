import { useContext, useSyncExternalStore } from 'react';
import { ClockContext } from '../pageContext';

const TICK_MS = 200;

function everyTick(look: () => void) {
  const timer = setInterval(look, TICK_MS);
  return () => clearInterval(timer);
}

/** Whole seconds to a time on the server's clock, whatever this screen's own says. 0 once past. */
export function useSecondsUntil(time: number | null | undefined): number {
  const offset = useContext(ClockContext);
  const secondsLeft = () =>
    time && offset !== null
      ? Math.max(0, Math.ceil((time - offset - performance.now()) / 1000))
      : 0;
  return useSyncExternalStore(everyTick, secondsLeft, () => 0);
}
