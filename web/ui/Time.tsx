import { formatDay, formatTime } from '@/lib/i18n/format';
import { dotted } from '@/lib/i18n/text';
import { usePage } from '../pageContext';

interface Props {
  time: string | null;
  timeZone: string;
  withDay?: boolean;
}

export function Time({ time, timeZone, withDay = false }: Props) {
  const { language } = usePage();
  if (!time) return null;
  return (
    // The server's and the browser's Intl data can differ by a comma.
    <time dateTime={time} suppressHydrationWarning>
      {dotted(withDay && formatDay(language, time, timeZone), formatTime(language, time, timeZone))}
    </time>
  );
}
