import { hide } from 'expo-splash-screen';
import { Platform } from 'react-native';

/** The web build's splash screen is in public/index.html. */
export function hideSplashScreen() {
  if (Platform.OS === 'web') document.getElementById('splash')?.remove();
  else hide();
}
