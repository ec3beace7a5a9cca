import { Platform } from 'react-native';

/** Lets the web export reload with no signal. Browsers offer this on HTTPS and localhost only. */
export function keepAppForOffline() {
  const base = process.env.EXPO_BASE_URL;
  // Metro serves at the root, and has no export to keep.
  if (Platform.OS !== 'web' || !base || !location.pathname.startsWith(base)) return;
  navigator.serviceWorker
    ?.register(`${base}/serviceWorker.js`, { scope: base })
    .catch(console.warn);
}
