import { useWindowDimensions } from 'react-native';
import { useFontScale } from '@/lib/theme/fontScale';

const USUAL_PHONE = 375;

/** A small phone, or a larger one with large system text. */
export function useIsNarrow() {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  return width < USUAL_PHONE * fontScale;
}
