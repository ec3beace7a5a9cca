import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { enableScreens } from 'react-native-screens';
import { AppStack } from '@/components/shell/AppStack';
import { RootCrashScreen } from '@/components/shell/CrashScreen';
import { Preferences } from '@/components/shell/Preferences';
import { DoubleTapGuard, Loading } from '@/components/ui';
import { requestPersistentStorage } from '@/lib/browserStorage';
import { keepAppForOffline } from '@/lib/offlineReload';
import { useTypefaces } from '@/lib/theme/useTypefaces';
import { StoresProvider } from '@/store/StoresProvider';
import { loadSettings } from '@/store/useSettings';

void SplashScreen.preventAutoHideAsync();
keepAppForOffline();
requestPersistentStorage();
// Removes inactive tabs from layout and from the focus order, as is the default on phones.
if (Platform.OS === 'web') enableScreens();

export const ErrorBoundary = RootCrashScreen;

export default function RootLayout() {
  const typefacesLoaded = useTypefaces();
  const [settingsRead, setSettingsRead] = useState(false);

  useEffect(() => {
    void loadSettings().then(() => setSettingsRead(true));
  }, []);

  return (
    <GestureHandlerRootView>
      <Preferences>
        <StoresProvider>
          {settingsRead && typefacesLoaded ? <AppStack /> : <Loading />}
        </StoresProvider>
      </Preferences>
      <DoubleTapGuard />
    </GestureHandlerRootView>
  );
}
