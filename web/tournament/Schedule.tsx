import type { ScheduleWindow, TournamentExcerpt } from '@/core/public/types';
import { formatDay } from '@/lib/i18n/format';
import { usePage } from '../pageContext';
import { Picker } from '../ui/Picker';
import { FixtureList } from './FixtureList';

interface Props {
  tournament: TournamentExcerpt;
  schedule: ScheduleWindow;
}

/** Every date of the followed team, or else one date at a time. */
export function Schedule({ tournament, schedule }: Props) {
  const { selection, chooseRange } = usePage();
  const { dates } = schedule;
  // The picker shows the chosen date while its fixtures are still loading.
  const chosenDate = dates.find((date) => date === selection.date) ?? schedule.date;
  return (
    <>
      {chosenDate && dates.length > 1 && (
        <DatePicker dates={dates} value={chosenDate} onChange={(date) => chooseRange({ date })} />
      )}
      <FixtureList tournament={tournament} schedule={schedule} />
    </>
  );
}

interface DatePickerProps {
  dates: string[];
  value: string;
  onChange: (date: string) => void;
}

function DatePicker({ dates, value, onChange }: DatePickerProps) {
  const { t, language } = usePage();
  const renderStepButton = (name: 'previousDate' | 'nextDate', date?: string) => (
    <button
      className={`card ${name}`}
      aria-label={t(`dashboard.${name}`)}
      disabled={!date}
      onClick={() => date && onChange(date)}
    />
  );
  const index = dates.indexOf(value);
  return (
    <div className="dates">
      {renderStepButton('previousDate', dates[index - 1])}
      <Picker
        label={t('report.date')}
        options={dates.map((date) => ({ id: date, name: formatDay(language, date) }))}
        value={value}
        onChange={onChange}
      />
      {renderStepButton('nextDate', dates[index + 1])}
    </div>
  );
}
