import { useWindowDimensions } from 'react-native';
import { useIsOnItsSide } from './useIsOnItsSide';

const MIN_WIDTH = 740;

/** Whether the window has room for content beside a side panel, as on a tablet or laptop. */
export function useIsWide() {
  const { width, fontScale } = useWindowDimensions();
  return !useIsOnItsSide() && width >= MIN_WIDTH * Math.max(1, fontScale);
}
