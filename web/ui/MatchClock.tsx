import { useContext } from 'react';
import type { MatchBoard } from '@/core/public/types';
import { clockText } from '@/lib/i18n/clockText';
import { useSecondsUntil } from '../hooks/useSecondsUntil';
import { ClockContext, usePage } from '../pageContext';

/** The playing time left in a timed match. A running clock needs the server's time to be shown. */
export function MatchClock({ board: { clock } }: { board: MatchBoard }) {
  const { t } = usePage();
  const hasServerTime = useContext(ClockContext) !== null;
  const secondsUntilEnd = useSecondsUntil(clock?.endsAt);
  if (!clock) return null;
  const isPaused = clock.endsAt === null;
  if (!isPaused && !hasServerTime) return null;

  const maxSeconds = Math.ceil(clock.remainingMs / 1000);
  return (
    <p className="countdown clock" role="timer">
      <span>{t(isPaused ? 'event.clock.pause' : 'eventType.clock')}</span>{' '}
      <b className="display">
        {clockText(isPaused ? maxSeconds : Math.min(maxSeconds, secondsUntilEnd))}
      </b>
    </p>
  );
}
