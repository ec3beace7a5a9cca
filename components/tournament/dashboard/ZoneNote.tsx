import { Text } from '@/components/ui';
import { filterFixtures } from '@/core/tournament/view/queries';
import { isKnownTimeZone } from '@/core/tournament/timeZone';
import { formatTime } from '@/lib/i18n/format';
import { getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';

/** Renders only if the tournament's time zone is unknown or its times differ from the device's. */
export function ZoneNote() {
  const { t, language } = useWords();
  const { tournament, view } = useScope();
  const { timeZone } = tournament;
  const listed = filterFixtures(view.fixtures);
  const differs = [listed[0]?.time, listed.at(-1)?.time].some(
    (time) => time && formatTime(language, time) !== formatTime(language, time, timeZone),
  );
  if (!differs) return null;
  return (
    <Text variant="caption" tone="muted">
      {isKnownTimeZone(timeZone)
        ? t('dashboard.zone', { zone: timeZone.replaceAll('_', ' ') })
        : getTournamentViolationText(t, { code: 'unknownTimeZone' })}
    </Text>
  );
}
