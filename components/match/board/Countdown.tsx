import { Text } from '@/components/ui';
import { scaleType } from '@/constants/type';
import type { Pause } from '@/core/match/prompts';
import { clockText } from '@/lib/i18n/clockText';
import { useCountdown } from './useCountdown';

type Props = Pick<Pause, 'since' | 'seconds'> & { colour: string; scale?: number };

export function Countdown({ since, seconds, colour, scale = 1 }: Props) {
  const secondsLeft = useCountdown(since, seconds);
  return (
    <Text
      role="timer"
      variant="score"
      colour={colour}
      allowFontScaling={false}
      style={scaleType('score', scale)}
    >
      {clockText(secondsLeft)}
    </Text>
  );
}
