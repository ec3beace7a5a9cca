import { useEffect } from 'react';

const RETRY_MS = 10_000;
/** Safari grants the first lock only during a user gesture. */
const RETRY_EVENTS = ['visibilitychange', 'pointerup'];

/** Keeps the display on. Browsers let go when the tab is hidden or the battery is low. */
export function useWakeLock() {
  useEffect(() => {
    let lock: WakeLockSentinel | undefined;

    async function take() {
      if (document.hidden || lock?.released === false) return;
      // There is none on plain http, and a refusal is tried again.
      lock = await navigator.wakeLock?.request('screen').catch(() => undefined);
    }

    void take();
    const timer = setInterval(take, RETRY_MS);
    for (const type of RETRY_EVENTS) document.addEventListener(type, take);
    return () => {
      clearInterval(timer);
      for (const type of RETRY_EVENTS) document.removeEventListener(type, take);
      void lock?.release();
    };
  }, []);
}
