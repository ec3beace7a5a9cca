import { Text } from '@/components/ui';
import { listedFixtures } from '@/core/tournament/queries';
import { isKnownTimeZone } from '@/core/tournament/timeZone';
import { formatTime } from '@/lib/i18n/format';
import { tournamentRefusalText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';

/** Renders only if the tournament's time zone is unknown or its times differ from the device's. */
export function ZoneNote() {
  const { t, language } = useWords();
  const { tournament, view } = useScope();
  const { timeZone } = tournament;
  const listed = listedFixtures(view.fixtures);
  const differs = [listed[0]?.time, listed.at(-1)?.time].some(
    (time) => time && formatTime(language, time) !== formatTime(language, time, timeZone),
  );
  if (!differs) return null;
  return (
    <Text variant="caption" tone="muted">
      {isKnownTimeZone(timeZone)
        ? t('dashboard.zone', { zone: timeZone.replaceAll('_', ' ') })
        : tournamentRefusalText(t, { code: 'unknownTimeZone' })}
    </Text>
  );
}
