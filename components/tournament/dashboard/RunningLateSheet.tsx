import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { Button, ControlRow, FormNumber, Segmented, Select } from '@/components/ui';
import { MAX_DELAY_MINUTES } from '@/core/schemas/calendar';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { listOpenCourts } from '@/core/tournament/record';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { formatTime } from '@/lib/i18n/format';
import { getCourtLabel } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { EditSheet } from '../edits/EditSheet';
import { useScope } from '../scope';
import { useUpcomingDate } from './useUpcomingDate';

const SHIFT = { min: 0, max: MAX_DELAY_MINUTES, step: 5 };

const schema = z.object({ minutes: z.int().min(SHIFT.min).max(SHIFT.max) });

/** Shifts one day's unplayed matches: all of them, those from a time, or those of one court. */
export function RunningLateSheet({ onClose }: { onClose: () => void }) {
  const { t, language } = useWords();
  const { tournament } = useScope();
  const { date, fixtures, selectProps } = useUpcomingDate();
  const { control, handleSubmit } = useSchemaForm(schema, { minutes: 15 });
  const { isSubmitting } = useFormState({ control });
  const typedMinutes = useWatch({ control, name: 'minutes' });
  const [isEarly, setIsEarly] = useState(false);
  const [selectedCourtId, setSelectedCourtId] = useState<string>();
  const [selectedStart, setSelectedStart] = useState<string>();

  const courts = listOpenCourts(tournament).filter(({ number }) =>
    fixtures.some((fixture) => fixture.court === number),
  );
  const court = courts.find(({ id }) => id === selectedCourtId);
  const onCourt = fixtures.filter((fixture) => !court || fixture.court === court.number);
  const starts = [...new Set(onCourt.flatMap(({ time }) => time ?? []))];
  // Without `from`, the command also shifts a match that another device has moved earlier.
  const from = starts.slice(1).find((start) => start === selectedStart);
  const minutes = schema.shape.minutes.safeParse(typedMinutes).data;
  const edit: TournamentEdit | null =
    date && minutes
      ? { type: 'runLate', date, minutes: isEarly ? -minutes : minutes, from, courtId: court?.id }
      : null;

  return (
    <EditSheet
      title={t('dashboard.late')}
      edit={edit}
      renderFooter={(saveEdit, changes) => (
        <Button
          variant="primary"
          label={t('dashboard.shift', { count: changes?.moved.length ?? 0 })}
          busy={isSubmitting}
          onPress={handleSubmit(saveEdit)}
        />
      )}
      onClose={onClose}
    >
      <Segmented
        label={t('dashboard.direction.label')}
        options={[
          { value: false, label: t('dashboard.direction.later') },
          { value: true, label: t('dashboard.direction.earlier') },
        ]}
        value={isEarly}
        onChange={setIsEarly}
      />
      <FormNumber
        control={control}
        name="minutes"
        label={t(isEarly ? 'dashboard.minutesEarly' : 'dashboard.minutesLate')}
        hint={t('dashboard.lateHint')}
        stepper={SHIFT}
      />
      {selectProps.options.length > 1 && <Select {...selectProps} />}
      <ControlRow>
        <Select
          grow
          label={t('dashboard.lateFrom')}
          options={starts.map((start) => ({
            value: start,
            label: formatTime(language, start, tournament.timeZone),
          }))}
          value={from ?? starts[0]}
          onChange={setSelectedStart}
        />
        {courts.length > 1 && (
          <Select
            grow
            label={t('preview.court')}
            options={[
              { value: undefined, label: t('dashboard.everyCourt') },
              ...courts.map((each) => ({ value: each.id, label: getCourtLabel(t, each) })),
            ]}
            value={court?.id}
            onChange={setSelectedCourtId}
          />
        )}
      </ControlRow>
    </EditSheet>
  );
}
