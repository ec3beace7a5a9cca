import axios from 'axios';
import { Platform } from 'react-native';

const BASE_URL = process.env.EXPO_BASE_URL;
const REQUEST_TIMEOUT_MS = 10_000;

/** False on a phone, and on Metro's development server, which serves at the root. */
const isWebExport = () =>
  Platform.OS === 'web' && !!BASE_URL && location.pathname.startsWith(BASE_URL);

/** Whether all of the app's code loads without the network. */
export const isAppOnDevice = () => Platform.OS !== 'web' || !!navigator.serviceWorker?.controller;

/**
 * Lets the web export reload with no signal. Browsers offer this on HTTPS and localhost only.
 * Resolves to false while the worker is not installed. A later call restarts a failed installation.
 */
export async function installServiceWorker() {
  if (!isWebExport() || !navigator.serviceWorker) return true;
  const { active } = await navigator.serviceWorker.register(`${BASE_URL}/serviceWorker.js`, {
    scope: BASE_URL,
  });
  return active !== null;
}

/** Rejects if the server does not respond: without a service worker, a reload would close the app. */
export async function reloadIfServerResponds() {
  await axios.head(location.pathname, { timeout: REQUEST_TIMEOUT_MS });
  location.reload();
}
