import { Select } from '@/components/ui';
import type { Tournament } from '@/core/schemas/tournament';
import { listPlayDates } from '@/core/tournament/timetable/windows';
import { formatDay } from '@/lib/i18n/format';
import { useWords } from '@/lib/i18n/useWords';

type Props = {
  tournament: Tournament;
  /** Null: every date. */
  value: string | null;
  onChange: (date: string | null) => void;
  requiresDate?: boolean;
};

/** Renders nothing if there is only one date to choose from. */
export function PlayDateSelect({ tournament, value, onChange, requiresDate }: Props) {
  const { t, language } = useWords();
  const dates = [...new Set([...listPlayDates(tournament), ...(value ? [value] : [])])].sort();
  if (dates.length < 2) return null;
  const options = [
    ...(requiresDate ? [] : [{ value: null, label: t('editor.everyDay') }]),
    ...dates.map((date) => ({ value: date, label: formatDay(language, date) })),
  ];
  return <Select label={t('editor.day')} options={options} value={value} onChange={onChange} />;
}
