import { useState } from 'react';
import { isUnplayed } from '@/core/tournament/view/queries';
import type { FixtureView } from '@/core/tournament/view/types';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { usePlayDates } from './usePlayDates';

export const isUpcoming = (fixture: FixtureView) => isUnplayed(fixture) && fixture.time !== null;

/** A selection among the dates that have unplayed matches. It starts at the next one. */
export function useUpcomingDate() {
  const { t } = useWords();
  const { groups, openingGroup, options } = usePlayDates(
    useScope().view.fixtures.filter(isUpcoming),
  );
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const { date = null, fixtures = [] } =
    groups.find((group) => group.date === selectedDate) ?? openingGroup ?? {};
  return {
    date,
    fixtures,
    selectProps: { label: t('preview.day'), options, value: date, onChange: setSelectedDate },
  };
}
