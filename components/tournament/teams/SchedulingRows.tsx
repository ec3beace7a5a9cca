import { useState } from 'react';
import { ListRow } from '@/components/ui';
import { getHomeHallText, getUnavailabilityText } from '@/lib/i18n/editorWords';
import { useWords } from '@/lib/i18n/useWords';
import { AvailabilitySheet } from './AvailabilitySheet';
import { HomeHallSheet } from './HomeHallSheet';
import type { SchedulingProps } from './types';

/** Opens a team's home hall, and the periods in which it cannot play. */
export function SchedulingRows(props: SchedulingProps) {
  const { tournament, team } = props;
  const { t, language } = useWords();
  const [openSheet, setOpenSheet] = useState<'homeHall' | 'availability'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <>
      {tournament.season?.usesHomeHalls && (
        <ListRow
          icon="home-outline"
          title={t('entrant.home.title')}
          subtitle={getHomeHallText(t, language, tournament, team)}
          onPress={() => setOpenSheet('homeHall')}
        />
      )}
      <ListRow
        icon="time-outline"
        title={t('entrant.unavailable.title')}
        subtitle={getUnavailabilityText(t, language, team)}
        onPress={() => setOpenSheet('availability')}
      />
      {openSheet === 'homeHall' && <HomeHallSheet {...props} onClose={closeSheet} />}
      {openSheet === 'availability' && <AvailabilitySheet {...props} onClose={closeSheet} />}
    </>
  );
}
