import { StyleSheet } from 'react-native';
import { PALETTES, type Palette } from '@/constants/colours';
import { usePalette } from './usePalette';

/**
 * Calls `buildStyles` once for each palette, and returns a hook that selects the current palette's
 * style sheet. For components repeated in lists: a static style renders faster than an inline one.
 */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
) {
  const darkStyles = StyleSheet.create(buildStyles(PALETTES.dark));
  const lightStyles = StyleSheet.create(buildStyles(PALETTES.light));
  return function useStyles() {
    return usePalette() === PALETTES.dark ? darkStyles : lightStyles;
  };
}
