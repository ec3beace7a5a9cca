import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '@/components/ui';
import { useHasWaited } from '@/lib/hooks/useHasWaited';

/** Covers its parent for a moment, so that a tap meant for what was there before lands on nothing. */
export function TapShield() {
  return useHasWaited(DOUBLE_TAP_MS) ? null : (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
