import { useIsFocused } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useHasWaited } from '@/lib/hooks/useHasWaited';
import { useIsSplashScreenShown } from '@/lib/splashScreen';
import { useDevice } from '@/store/useDevice';

const COVERED_MOUNT_DELAY_MS = 1500;

/**
 * A launch into a match covers the tabs. They then mount when they get the focus, or else later and
 * at low priority, so that a swipe back reveals them.
 */
export function useShouldMountTabs() {
  const { matchToResume } = useDevice();
  const isResuming = useIsSplashScreenShown() && !!matchToResume;
  const isVisible = useIsFocused() && !isResuming;
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible && !wasVisible) setWasVisible(true);
  return useDeferredValue(useHasWaited(COVERED_MOUNT_DELAY_MS)) || wasVisible;
}
