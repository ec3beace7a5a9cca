import type { MatchBoard } from '@/core/public/types';
import { clockText } from '@/lib/i18n/clockText';
import { teamOn } from '../board';
import { useSecondsUntil } from '../hooks/useSecondsUntil';
import { usePage } from '../pageContext';
import { pauseText } from '../words';

/** The timeout or interval that is running, if any. */
export function Countdown({ board, named = false }: { board: MatchBoard; named?: boolean }) {
  const { t } = usePage();
  const { pause } = board;
  const seconds = useSecondsUntil(pause?.endsAt);
  if (!pause || seconds === 0) return null;
  const team = named && pause.team && teamOn(board, pause.team).name;
  return (
    <p className="countdown" role="timer">
      <span>{team ? t('event.timeout', { team }) : pauseText(t, pause)}</span>{' '}
      <b className="display">{clockText(Math.min(seconds, pause.seconds))}</b>
    </p>
  );
}
