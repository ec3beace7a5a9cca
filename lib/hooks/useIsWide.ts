import { useWindowDimensions } from 'react-native';
import { useFontScale } from '@/lib/theme/fontScale';
import { useIsOnItsSide } from './useIsOnItsSide';

const MIN_WIDTH = 740;

/** Whether the window has room for content beside a side panel, as on a tablet or laptop. */
export function useIsWide() {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  return !useIsOnItsSide() && width >= MIN_WIDTH * Math.max(1, fontScale);
}
