import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState, Platform } from 'react-native';

/**
 * Keeps the screen on. A browser releases the lock whenever the tab is hidden, and Safari grants
 * the first one only during a user gesture, so the request is repeated on return and on each tap.
 */
export function useScreenAwake() {
  const tag = useId();
  useEffect(() => {
    let wasDenied = false;
    let lastRequest: Promise<unknown>;

    function requestLock() {
      wasDenied = false;
      lastRequest = activateKeepAwakeAsync(tag).catch(() => (wasDenied = true));
    }

    function retryDeniedRequest() {
      if (wasDenied) requestLock();
    }

    requestLock();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') requestLock();
    });
    if (Platform.OS === 'web') addEventListener('pointerup', retryDeniedRequest, true);
    return () => {
      subscription.remove();
      if (Platform.OS === 'web') removeEventListener('pointerup', retryDeniedRequest, true);
      // Rejects if no request was granted.
      lastRequest.then(() => deactivateKeepAwake(tag)).catch(() => {});
    };
  }, [tag]);
}
