import { router, Stack, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { Button, EmptyState, OverlayHost, Screen } from '@/components/ui';
import { OpenSheetContext } from '@/components/ui/Sheet';
import { useWords } from '@/lib/i18n/useWords';
import { hideSplashScreen } from '@/lib/splashScreen';
import { useMatchItem } from '@/store/matchHooks';
import { useDevice } from '@/store/useDevice';
import { CrashScreen } from './CrashScreen';
import { DeferredSheet } from './Deferred';
import { usePreload } from './usePreload';

// From iOS 26 a swipe anywhere goes back, and so would a dragged player or a tap that slips.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function AppStack() {
  if (useDevice().takenOver) return <TakenOverScreen />;
  return (
    <OpenSheetContext value={DeferredSheet}>
      <Stack screenOptions={SCREEN_OPTIONS} unstable_screenErrorBoundary={CrashScreen} />
      <Launch />
      <OverlayHost />
    </OpenSheetContext>
  );
}

/** A cold start returns to the match that was on screen, unless a link has asked for another page. */
function Launch() {
  const match = useMatchItem(useDevice().matchToResume);
  const isAtHome = usePathname() === '/';
  const [matchId] = useState(isAtHome && match?.record.id);
  usePreload();

  useEffect(() => {
    if (matchId) router.push(`/match/${matchId}`);
  }, [matchId]);

  useEffect(() => {
    if (!matchId || !isAtHome) hideSplashScreen();
  }, [matchId, isAtHome]);

  return null;
}

function TakenOverScreen() {
  const { t } = useWords();
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen>
      <EmptyState
        icon="browsers-outline"
        title={t('takenOver.title')}
        message={t('takenOver.message')}
      >
        <Button
          variant="primary"
          label={t('takenOver.useHere')}
          onPress={() => location.reload()}
        />
      </EmptyState>
    </Screen>
  );
}
