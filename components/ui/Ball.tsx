import Svg, { Path } from 'react-native-svg';
import { BALL_PATH } from '@/constants/ball';
import { usePalette } from '@/lib/theme/usePalette';

export function Ball({ size, colour }: { size: number; colour?: string }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={BALL_PATH}
        fill="none"
        stroke={colour ?? palette.accent}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
