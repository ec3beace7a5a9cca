import { useWindowDimensions } from 'react-native';

/** Between a large phone on its side and a small one upright. */
const LOW_WINDOW = 480;

/** Whether this is a phone on its side, which has no height to spare. */
export function useIsOnItsSide() {
  const { width, height } = useWindowDimensions();
  return width > height && height < LOW_WINDOW;
}
