import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TakeOverPrompt } from '@/components/account/TakeOverPrompt';
import { SPACE } from '@/constants/layout';
import { useScreenAwake } from '@/lib/hooks/useScreenAwake';
import { usePalette } from '@/lib/theme/usePalette';
import { useFit } from './fit';

/** The root of every scoreboard layout. It fills the safe area and keeps the screen on. */
export function BoardScreen({ id, children }: { id: string; children: ReactNode }) {
  useScreenAwake();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { sideways, gap, edge } = useFit();
  const style = {
    flex: 1,
    gap,
    backgroundColor: palette.background,
    paddingTop: Math.max(insets.top, sideways ? edge : SPACE.xs),
    paddingBottom: Math.max(insets.bottom, edge),
    paddingLeft: Math.max(insets.left, edge),
    paddingRight: Math.max(insets.right, edge),
  };
  return (
    <View role="main" style={style}>
      {children}
      <TakeOverPrompt id={id} />
    </View>
  );
}
