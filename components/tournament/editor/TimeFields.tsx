import { useFormState } from 'react-hook-form';
import { DateTimeField, FormNumber, Row, Select, SwitchRow } from '@/components/ui';
import { MATCH_MINUTES } from '@/core/schemas/stage';
import { USUAL_LAST_START } from '@/core/tournament/defaults';
import { useWords } from '@/lib/i18n/useWords';
import { useEditorForm } from './form';
import { timeZoneOptions } from './timeZones';

export function TimeFields() {
  const { t } = useWords();
  const { control, values, change } = useEditorForm();
  const { startDate, endDate, startTime, lastStart, timeZone } = values;
  const { errors } = useFormState({ control });

  return (
    <>
      <Row>
        <DateTimeField
          grow
          mode="date"
          label={t('editor.startDate')}
          value={startDate}
          error={errors.startDate?.message}
          onChange={(day) => change({ startDate: day })}
        />
        <DateTimeField
          grow
          mode="date"
          label={t('editor.endDate')}
          value={endDate ?? startDate}
          error={errors.endDate?.message}
          onChange={(day) => change({ endDate: day === startDate ? null : day })}
        />
      </Row>
      <Row>
        <DateTimeField
          grow
          mode="time"
          label={t('editor.startTime')}
          value={startTime}
          onChange={(time) => change({ startTime: time })}
        />
        <FormNumber
          grow
          control={control}
          name="matchMinutes"
          label={t('editor.matchMinutes')}
          stepper={{ ...MATCH_MINUTES, step: 5 }}
        />
      </Row>
      <SwitchRow
        label={t('editor.overnight')}
        hint={t('editor.overnightHint')}
        value={lastStart !== null}
        onChange={(pauses) => change({ lastStart: pauses ? USUAL_LAST_START : null })}
      />
      {lastStart !== null && (
        <DateTimeField
          mode="time"
          label={t('editor.lastStart')}
          value={lastStart}
          onChange={(time) => change({ lastStart: time })}
        />
      )}
      <Select
        label={t('editor.timeZone')}
        options={timeZoneOptions(timeZone)}
        value={timeZone}
        error={errors.timeZone?.message}
        onChange={(zone) => change({ timeZone: zone })}
      />
    </>
  );
}
