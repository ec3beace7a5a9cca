import { Text } from '@/components/ui';
import { listedFixtures } from '@/core/tournament/queries';
import { formatTime } from '@/lib/i18n/format';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';

/** Shown only where the device's clock reads otherwise than the venue's. */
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
      {t('dashboard.zone', { zone: timeZone.replaceAll('_', ' ') })}
    </Text>
  );
}
