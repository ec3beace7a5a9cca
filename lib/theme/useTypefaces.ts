import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { RobotoCondensed_800ExtraBold_Italic } from '@expo-google-fonts/roboto-condensed/800ExtraBold_Italic';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { FONTS } from '@/constants/type';

/** Whether loading has ended. A font that fails must not keep a referee from the match. */
export function useTypefaces() {
  const [loaded, error] = useFonts({
    [FONTS.regular]: Inter_400Regular,
    [FONTS.strong]: Inter_600SemiBold,
    [FONTS.display]: RobotoCondensed_800ExtraBold_Italic,
    ...Ionicons.font,
  });
  return loaded || !!error;
}
