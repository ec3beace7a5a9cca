import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

/** A browser refuses on plain http or a low battery, and play goes on all the same. */
const carryOn = () => {};

/** Keeps the screen on. A browser lets go whenever the tab is hidden, so it asks again on return. */
export function useScreenAwake() {
  const tag = useId();
  useEffect(() => {
    const hold = () => activateKeepAwakeAsync(tag).catch(carryOn);
    let held = hold();
    const watcher = AppState.addEventListener('change', (state) => {
      if (state === 'active') held = hold();
    });
    return () => {
      watcher.remove();
      held.then(() => deactivateKeepAwake(tag)).catch(carryOn);
    };
  }, [tag]);
}
