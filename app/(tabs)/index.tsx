import { useDeferredValue } from 'react';
import { HomeScreen } from '@/components/home/HomeScreen';
import { useDevice } from '@/store/useDevice';

export default function HomeRoute() {
  // A launch into a match covers Home, which then renders at low priority, after the scoreboard.
  const isRendered = useDeferredValue(true, !useDevice().matchToResume);
  return isRendered && <HomeScreen />;
}
