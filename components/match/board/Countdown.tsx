import { useEffect, useRef } from 'react';
import { Text } from '@/components/ui';
import type { Pause } from '@/core/match/prompts';
import { buzz } from '@/lib/haptics';
import { useElapsed } from '@/lib/hooks/useElapsed';
import { clockText } from '@/lib/i18n/clockText';

type Props = Pick<Pause, 'since' | 'seconds'> & { colour: string };

/** Buzzes when it runs out, but not when it appears with no time left. */
export function Countdown({ since, seconds, colour }: Props) {
  const left = seconds - useElapsed(since, 1000, seconds);
  const before = useRef(left);
  useEffect(() => {
    if (left === 0 && before.current === 1) buzz('attention');
    before.current = left;
  }, [left]);
  return (
    <Text role="timer" variant="score" colour={colour} allowFontScaling={false}>
      {clockText(left)}
    </Text>
  );
}
