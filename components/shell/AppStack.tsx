import { router, Stack, usePathname } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Button, EmptyState, OverlayHost, Screen } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchItem } from '@/store/matchHooks';
import { useDevice } from '@/store/useDevice';
import { CrashScreen } from './CrashScreen';

// From iOS 26 a swipe anywhere goes back, and so would a dragged player or a tap that slips.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function AppStack() {
  if (useDevice().takenOver) return <TakenOverScreen />;
  return (
    <>
      <Stack screenOptions={SCREEN_OPTIONS} unstable_screenErrorBoundary={CrashScreen} />
      <Launch />
      <OverlayHost />
    </>
  );
}

/** A cold start returns to the match that was on screen, unless a link has asked for another page. */
function Launch() {
  const match = useMatchItem(useDevice().matchToResume);
  const [matchId] = useState(usePathname() === '/' && match?.record.id);

  useEffect(() => {
    if (matchId) router.push(`/match/${matchId}`);
    SplashScreen.hide();
  }, [matchId]);

  return null;
}

function TakenOverScreen() {
  const { t } = useWords();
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
