import { useEffect, useRef } from 'react';
import { buzz } from '@/lib/haptics';
import { useElapsed } from '@/lib/hooks/useElapsed';

/** The seconds left of `seconds` since `since`. Vibrates on reaching zero, but not if it starts there. */
export function useCountdown(since: string, seconds: number): number {
  const secondsLeft = seconds - useElapsed(since, 1000, seconds);
  const previous = useRef(secondsLeft);
  useEffect(() => {
    if (secondsLeft === 0 && previous.current === 1) buzz('attention');
    previous.current = secondsLeft;
  }, [secondsLeft]);
  return secondsLeft;
}
