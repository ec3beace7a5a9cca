import { StyleSheet, View } from 'react-native';
import { useHasWaited } from '@/lib/hooks/useHasWaited';

/** Longer than a double tap, and shorter than it takes to read what has appeared. */
const SHIELD_MS = 450;

/** Covers its parent for a moment, so that a tap meant for what was there before lands on nothing. */
export function TapShield() {
  return useHasWaited(SHIELD_MS) ? null : (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
