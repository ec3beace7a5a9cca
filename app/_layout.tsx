import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { AppStack } from '@/components/shell/AppStack';
import { RootCrashScreen } from '@/components/shell/CrashScreen';
import { loadDeferredModules } from '@/components/shell/useDeferredModules';
import { Preferences } from '@/components/shell/Preferences';
import { DoubleTapGuard } from '@/components/ui';
import { requestPersistentStorage } from '@/lib/browserStorage';
import { loadFonts } from '@/lib/theme/loadFonts';
import { isAppOnDevice } from '@/lib/webExport';
import { StoresProvider } from '@/store/StoresProvider';
import { loadSettings } from '@/store/useSettings';

void SplashScreen.preventAutoHideAsync();
requestPersistentStorage();
// Removes inactive tabs from layout and from the focus order, as is the default on phones.
if (Platform.OS === 'web') enableScreens();

// Started before the stores open, to overlap with that. A failed download must not block the launch.
const assetsLoading = Promise.allSettled([loadFonts(), isAppOnDevice() && loadDeferredModules()]);

export const ErrorBoundary = RootCrashScreen;

export default function RootLayout() {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([assetsLoading, loadSettings()]).then(() => setIsReady(true));
  }, []);

  return (
    <>
      <StoresProvider>
        {isReady && (
          <Preferences>
            <AppStack />
          </Preferences>
        )}
      </StoresProvider>
      <DoubleTapGuard />
    </>
  );
}
