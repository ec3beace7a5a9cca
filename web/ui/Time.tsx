import {
  formatDate,
  formatDateTime,
  formatDay,
  formatTime,
  formatTimeWithZone,
} from '@/lib/i18n/format';
import { dotted } from '@/lib/i18n/text';
import { useIsHydrated } from '../hooks/useIsHydrated';
import { usePage } from '../pageContext';

interface Props {
  time: string | null;
  timeZone: string;
  /** Shows the day even if it is today. */
  withDay?: boolean;
}

/** `time` in `timeZone`, with the day unless it is today and with the zone unless it is the reader's. */
export function Time({ time, timeZone, withDay = false }: Props) {
  const { language, now } = usePage();
  // The server does not know the reader's time zone.
  const isHydrated = useIsHydrated();
  if (!time) return null;

  const isToday = formatDate(language, time, timeZone) === formatDate(language, now, timeZone);
  const isReaderInOtherZone =
    isHydrated && formatDateTime(language, time) !== formatDateTime(language, time, timeZone);
  const formatClockTime = isReaderInOtherZone ? formatTimeWithZone : formatTime;
  return (
    // The server's and the browser's Intl data can differ by a comma.
    <time dateTime={time} suppressHydrationWarning>
      {dotted(
        (withDay || !isToday) && formatDay(language, time, timeZone),
        formatClockTime(language, time, timeZone),
      )}
    </time>
  );
}
