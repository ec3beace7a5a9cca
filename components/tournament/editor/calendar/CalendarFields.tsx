import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  ControlRow,
  DateTimeField,
  Divider,
  NumberField,
  Segmented,
  Select,
} from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { MATCH_MINUTES } from '@/core/schemas/stage';
import {
  createSeason,
  findDailyHours,
  getDateRange,
  setFirstDate,
  setLastDate,
  type Hours,
} from '@/core/tournament/draft/calendar';
import { editDraft } from '@/core/tournament/draft/editDraft';
import { setMainSetting } from '@/core/tournament/draft/mainSettings';
import { createWindow } from '@/core/tournament/timetable/windows';
import type { Tournament } from '@/core/schemas/tournament';
import { useWords } from '@/lib/i18n/useWords';
import { useDraftField } from '../form';
import { useDraft } from '../useDraft';
import { HoursFields } from './HoursFields';
import { PlanningRow } from './PlanningRow';
import { SeasonFields } from './SeasonFields';
import { SkippedDatesRow } from './SkippedDatesRow';
import { timeZoneOptions } from './timeZones';
import { WindowsRow } from './WindowsRow';

export function CalendarFields() {
  const { t } = useWords();
  const { draft, applyEdits } = useDraft();
  const { season, windows } = draft;
  // The draft before the last switch between days and a season, so that switching back restores it.
  const [previousDraft, setPreviousDraft] = useState<Tournament>();
  const firstDate = useDraftField('firstDate', setFirstDate);
  const lastDate = useDraftField('lastDate', setLastDate);
  const matchMinutes = useDraftField('matchMinutes', (current, minutes) =>
    setMainSetting(current, 'matchMinutes', minutes),
  );
  const timeZone = useDraftField('timeZone', (current, zone) =>
    editDraft(current, [{ type: 'editDetails', fields: { timeZone: zone } }]),
  );
  const dailyHours = findDailyHours(windows);

  function switchCalendar(isSeason: boolean) {
    if (isSeason === !!season) return;
    setPreviousDraft(draft);
    const singleDay = [createWindow(getDateRange(draft).firstDate)];
    applyEdits(
      isSeason
        ? { type: 'setSeason', season: previousDraft?.season ?? createSeason(draft) }
        : { type: 'setWindows', windows: previousDraft?.windows ?? singleDay },
    );
  }

  const setDailyHours = (hours: Hours) =>
    applyEdits({ type: 'setWindows', windows: windows.map((window) => ({ ...window, ...hours })) });

  return (
    <>
      <Segmented
        label={t('editor.when')}
        options={[
          { value: false, label: t('editor.singleEvent') },
          { value: true, label: t('editor.season.title') },
        ]}
        value={!!season}
        onChange={switchCalendar}
      />
      <ControlRow>
        <DateTimeField {...firstDate} grow mode="date" label={t('editor.startDate')} />
        <DateTimeField {...lastDate} grow mode="date" label={t('editor.endDate')} />
      </ControlRow>
      {season && <SeasonFields season={season} />}
      {!season && dailyHours && <HoursFields value={dailyHours} onChange={setDailyHours} />}
      <ControlRow>
        <NumberField
          {...matchMinutes}
          grow
          label={t('editor.matchMinutes')}
          stepper={{ ...MATCH_MINUTES, step: 5 }}
        />
        <Select
          {...timeZone}
          grow
          label={t('editor.timeZone')}
          options={timeZoneOptions(timeZone.value)}
        />
      </ControlRow>
      <Card style={styles.rows}>
        {season ? <SkippedDatesRow season={season} /> : <WindowsRow />}
        <Divider />
        <PlanningRow />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: 0, paddingVertical: SPACE.xs } });
