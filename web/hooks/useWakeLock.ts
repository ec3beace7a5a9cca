import { useEffect } from 'react';

const RETRY_MS = 10_000;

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
    document.addEventListener('visibilitychange', take);
    return () => {
      clearInterval(timer);
      document.removeEventListener('visibilitychange', take);
      void lock?.release();
    };
  }, []);
}
