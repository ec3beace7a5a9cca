import { useWindowDimensions } from 'react-native';

const USUAL_PHONE = 375;

/** A small phone, or a larger one with large system text. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width < USUAL_PHONE * fontScale;
}
