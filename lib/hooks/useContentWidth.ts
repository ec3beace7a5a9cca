import { useWindowDimensions } from 'react-native';
import { MAX_WIDTH, SPACE } from '@/constants/layout';

/** The width inside the margins of a column of at most `maxWidth`. A sheet has the narrowest. */
export const useContentWidth = (maxWidth = MAX_WIDTH.sheet) =>
  Math.min(useWindowDimensions().width, maxWidth) - 2 * SPACE.lg;
