import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { RobotoCondensed_800ExtraBold_Italic } from '@expo-google-fonts/roboto-condensed/800ExtraBold_Italic';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import { FONTS } from '@/constants/type';

export function loadFonts(): Promise<unknown> {
  // The web export's HTML declares the same fonts, with subsets: see scripts/build/fonts.ts.
  if (Platform.OS === 'web' && document.getElementById('fonts'))
    return Promise.all(Object.values(FONTS).map((family) => document.fonts.load(`1em ${family}`)));
  return loadAsync({
    [FONTS.regular]: Inter_400Regular,
    [FONTS.strong]: Inter_600SemiBold,
    [FONTS.display]: RobotoCondensed_800ExtraBold_Italic,
    ...Ionicons.font,
  });
}
