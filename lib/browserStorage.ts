import { Platform } from 'react-native';

/** Asks the browser not to evict the app's storage. The API exists on HTTPS and localhost only. */
export function requestPersistentStorage() {
  if (Platform.OS === 'web') navigator.storage?.persist().catch(console.warn);
}

/**
 * Whether this is a browser tab on an iPhone or iPad, whose storage WebKit erases after seven days
 * of browsing without a visit. `navigator.standalone` is true in a Home Screen app, which is exempt.
 */
export const isIosBrowserTab = () =>
  Platform.OS === 'web' &&
  'standalone' in navigator &&
  navigator.standalone === false &&
  navigator.maxTouchPoints > 0;
