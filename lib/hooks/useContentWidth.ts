import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_WIDTH, SPACE } from '@/constants/layout';

const MARGINS = 2 * SPACE.lg;

/** The width of a part of a screen, such as a side panel. The default is that of the widest sheet. */
export const ContentWidthContext = createContext(MAX_WIDTH.sheet - MARGINS);

/**
 * A lower bound of the width that content has here, without measuring it. With `maxColumnWidth`,
 * the width inside the margins of such a column.
 */
export function useContentWidth(maxColumnWidth?: number) {
  const partWidth = use(ContentWidthContext);
  const { width } = useWindowDimensions();
  return Math.min(width - MARGINS, maxColumnWidth ? maxColumnWidth - MARGINS : partWidth);
}
