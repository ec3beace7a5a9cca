import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

/** Null in a phone build that was given no server: it is for guests only. */
export function serverAddress(): string | null {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '');
  return configured || (Platform.OS === 'web' ? window.location.origin : null);
}

/** Reports whether the server can be reached: on each change, and on return from the background. */
export function watchConnection(address: string, report: (online: boolean) => void) {
  // On Android `isInternetReachable` is the system's verdict whatever the configuration, and that is
  // false on a hall's network without internet. There, any connection counts.
  const probesServer = Platform.OS !== 'android';
  // By default NetInfo probes Google.
  NetInfo.configure({
    reachabilityUrl: `${address}/`,
    reachabilityTest: async ({ status }) => status === 200,
    reachabilityShouldRun: () => probesServer,
    useNativeReachability: false,
  });
  let online = false;
  const stopListening = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const wasOnline = online;
    online = isConnected !== false && (!probesServer || isInternetReachable !== false);
    if (!online || !wasOnline) report(online);
  });
  const returns = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    report(online);
    // iOS tells an app nothing of changes that came while it was in the background.
    void NetInfo.refresh();
  });
  return () => {
    stopListening();
    returns.remove();
  };
}
