import { useState } from 'react';
import type { PublicTournament } from '@/core/public/types';
import { getDayInZone } from '@/core/tournament/clock';
import { findOpeningDate, groupByDate } from '@/core/tournament/view/playDates';
import { filterFixtures, isUnplaced } from '@/core/tournament/view/queries';
import { listTeamSchedule } from '@/core/tournament/view/teamSchedule';
import { formatDay } from '@/lib/i18n/format';
import { usePage } from '../pageContext';
import { Picker } from '../ui/Picker';
import { FixtureList } from './FixtureList';
import { useFollowedTeam } from './useSelection';

interface Props {
  tournament: PublicTournament;
}

/** Every date of the followed team, or else one date at a time. */
export function Schedule({ tournament }: Props) {
  const team = useFollowedTeam(tournament);
  return team ? (
    <FixtureList
      tournament={tournament}
      fixtures={listTeamSchedule(tournament.fixtures, team.id)}
    />
  ) : (
    <DateSchedule tournament={tournament} />
  );
}

function DateSchedule({ tournament }: Props) {
  const { now } = usePage();
  const [selectedDate, setSelectedDate] = useState('');
  const getDate = (time: string) => getDayInZone(time, tournament.timeZone);
  const groups = groupByDate(filterFixtures(tournament.fixtures), getDate);
  const dates = groups.flatMap(({ date }) => date ?? []);
  const shownDate = dates.includes(selectedDate)
    ? selectedDate
    : findOpeningDate(groups, getDate(new Date(now).toISOString()));
  const isLastDate = !shownDate || shownDate === dates[dates.length - 1];
  // Fixtures without a time follow every date if they are still to be played, else the last date.
  const fixtures = groups.flatMap((group) => {
    if (group.date) return group.date === shownDate ? group.fixtures : [];
    return isLastDate ? group.fixtures : group.fixtures.filter(isUnplaced);
  });
  return (
    <>
      {shownDate && dates.length > 1 && (
        <DatePicker dates={dates} value={shownDate} onChange={setSelectedDate} />
      )}
      <FixtureList key={shownDate} tournament={tournament} fixtures={fixtures} />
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
