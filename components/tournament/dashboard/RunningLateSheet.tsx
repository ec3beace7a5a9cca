import { minutesInDay } from 'date-fns/constants';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { Button, FormNumber, Notice, Segmented, Sheet } from '@/components/ui';
import { minutesAfter } from '@/core/tournament/clock';
import { getPlayDate } from '@/core/tournament/timetable/windows';
import { isUnplayed } from '@/core/tournament/view/queries';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { formatStart } from '@/lib/i18n/scheduleWords';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';

const SHIFT = { min: 0, max: minutesInDay, step: 5 };

const schema = z.object({ minutes: z.int().min(SHIFT.min).max(SHIFT.max) });

export function RunningLateSheet({ onClose }: { onClose: () => void }) {
  const { t, language } = useWords();
  const { tournament, view } = useScope();
  const { applyEdits } = useTournamentEdit(tournament.id);
  const unplayed = view.fixtures.filter(isUnplayed);
  const { control, handleSubmit } = useSchemaForm(schema, { minutes: 15 });
  const { isSubmitting } = useFormState({ control });
  const [isEarly, setIsEarly] = useState(false);
  const toOffset = (minutes: number) => (isEarly ? -minutes : minutes);
  const enteredMinutes = schema.safeParse(useWatch({ control })).data?.minutes;
  const time = unplayed[0]?.time;

  const shiftSchedule = handleSubmit(async ({ minutes }) => {
    if (!time) return;
    const date = getPlayDate(tournament, time);
    if (await applyEdits([{ type: 'runLate', date, minutes: toOffset(minutes) }])) onClose();
  });

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('dashboard.late')}
      footer={
        <Button
          variant="primary"
          label={t('dashboard.shift', { count: unplayed.length })}
          busy={isSubmitting}
          onPress={shiftSchedule}
        />
      }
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
      {!!time && !!enteredMinutes && (
        <Notice
          icon="time"
          message={t('dashboard.shifted', {
            from: formatStart(language, tournament, time),
            to: formatStart(language, tournament, minutesAfter(time, toOffset(enteredMinutes))),
          })}
        />
      )}
    </Sheet>
  );
}
