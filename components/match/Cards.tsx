import Svg, { Rect } from 'react-native-svg';
import type { Sanction } from '@/core/schemas/playAction';

const YELLOW = '#F5B800';
const RED = '#E5383B';

/** Each card's colour, place and tilt, as the referee holds them up. */
const HANDS: Record<Sanction['kind'], [colour: string, x: number, tilt: number][]> = {
  warning: [[YELLOW, 10, 0]],
  penalty: [[RED, 10, 0]],
  expulsion: [
    [YELLOW, 7, -10],
    [RED, 13, 10],
  ],
  disqualification: [
    [YELLOW, 1, 0],
    [RED, 19, 0],
  ],
  delayWarning: [[YELLOW, 10, 0]],
  delayPenalty: [[RED, 10, 0]],
};

export function Cards({ kind, height = 20 }: { kind: Sanction['kind']; height?: number }) {
  return (
    <Svg aria-hidden width={height * 1.6} height={height} viewBox="0 0 32 20">
      {HANDS[kind].map(([fill, x, tilt]) => (
        <Rect
          key={fill}
          x={x}
          y={2}
          width={12}
          height={16}
          rx={2}
          fill={fill}
          transform={`rotate(${tilt} ${x + 6} 10)`}
        />
      ))}
    </Svg>
  );
}
