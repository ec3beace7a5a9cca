import { getPlayDate } from '@/core/tournament/timetable/windows';
import { findOpeningDate, groupByDate } from '@/core/tournament/view/playDates';
import type { FixtureView } from '@/core/tournament/view/types';
import { useNow } from '@/lib/hooks/useNow';
import { formatDay } from '@/lib/i18n/format';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';

/** `fixtures` by play date, with the group at which a schedule opens and an option for each date. */
export function usePlayDates(fixtures: FixtureView[]) {
  const { t, language } = useWords();
  const { tournament } = useScope();
  const now = useNow();
  const groups = groupByDate(fixtures, (time) => getPlayDate(tournament, time));
  const openingDate = findOpeningDate(groups, getPlayDate(tournament, now));
  const options = groups.map((group) => ({
    value: group.date,
    label: group.date ? formatDay(language, group.date) : t('fixture.noTime'),
    hint: t('preview.matchCount', { count: group.fixtures.length }),
  }));
  return { groups, openingGroup: groups.find(({ date }) => date === openingDate), options };
}
