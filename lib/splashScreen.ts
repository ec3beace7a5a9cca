import { hide } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { create } from 'zustand';

export const useIsSplashScreenShown = create<boolean>(() => true);

/** The web build's splash screen is in public/index.html. */
export function hideSplashScreen() {
  useIsSplashScreenShown.setState(false);
  if (Platform.OS === 'web') document.getElementById('splash')?.remove();
  else hide();
}
