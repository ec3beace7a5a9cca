import { minutesInDay } from 'date-fns/constants';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { Button, FormNumber, Notice, Segmented, Sheet } from '@/components/ui';
import { minutesAfter } from '@/core/tournament/clock';
import { upcomingFixtures } from '@/core/tournament/queries';
import { shiftUnplayed } from '@/core/tournament/scheduleEdits';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useWords } from '@/lib/i18n/useWords';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';

const SHIFT = { min: 0, max: minutesInDay, step: 5 };

const schema = z.object({ minutes: z.int().min(SHIFT.min).max(SHIFT.max) });

export function RunningLateSheet({ onClose }: { onClose: () => void }) {
  const { t } = useWords();
  const { when } = useFixtureWords();
  const edit = useTournamentEdit(onClose);
  const unplayed = upcomingFixtures(useScope().view.fixtures);
  const { control, handleSubmit } = useSchemaForm(schema, { minutes: 15 });
  const { isSubmitting } = useFormState({ control });
  const [isEarly, setIsEarly] = useState(false);
  const toOffset = (minutes: number) => (isEarly ? -minutes : minutes);
  const enteredMinutes = schema.safeParse(useWatch({ control })).data?.minutes;
  const time = unplayed[0]?.time;

  const shiftSchedule = handleSubmit(({ minutes }) =>
    edit((...latest) => shiftUnplayed(...latest, toOffset(minutes))),
  );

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
            from: when({ time }),
            to: when({ time: minutesAfter(time, toOffset(enteredMinutes)) }),
          })}
        />
      )}
    </Sheet>
  );
}
