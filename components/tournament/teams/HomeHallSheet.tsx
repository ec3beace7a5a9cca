import { useController, useFormState } from 'react-hook-form';
import * as z from 'zod';
import {
  Chip,
  ControlRow,
  DateTimeField,
  Field,
  FormText,
  Row,
  Select,
  Sheet,
} from '@/components/ui';
import { clockTimeSchema, weekdaySchema } from '@/core/schemas/calendar';
import { nameSchema } from '@/core/schemas/common';
import { courtSchema } from '@/core/schemas/tournament';
import { listHomeHallEdits } from '@/core/tournament/homeHalls';
import { listOpenCourts } from '@/core/tournament/record';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { getWeekdayName, WEEKDAYS } from '@/lib/i18n/editorWords';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { SheetActions } from '../editor/SheetActions';
import type { SchedulingProps } from './types';

const schema = z.object({
  name: nameSchema,
  address: courtSchema.shape.address,
  weekday: weekdaySchema,
  time: clockTimeSchema,
});

export function HomeHallSheet({
  tournament,
  team,
  onSave,
  onClose,
}: SchedulingProps & { onClose: () => void }) {
  const { t, language } = useWords();
  const { newId } = useStores();
  const { season } = tournament;
  const halls = listOpenCourts(tournament).filter(({ name }) => name);
  const currentHall = halls.find(({ id }) => id === team.home?.courtId);
  const otherHalls = halls.filter((hall) => hall !== currentHall);
  const { control, handleSubmit, setValues } = useSchemaForm(schema, {
    name: currentHall?.name ?? '',
    address: currentHall?.address ?? '',
    weekday: team.home?.weekday ?? season?.weekdays[0] ?? WEEKDAYS[0],
    time: team.home?.time ?? season?.firstStart,
  });
  const { isDirty } = useFormState({ control });
  const weekday = useController({ control, name: 'weekday' }).field;
  const time = useController({ control, name: 'time' }).field;

  const save = handleSubmit(async (hall) => {
    if (await onSave(listHomeHallEdits(tournament, team, hall, newId()))) onClose();
  });

  async function removeHall() {
    if (await onSave([{ type: 'editTeam', teamId: team.id, fields: { home: null } }])) onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={isDirty}
      title={t('entrant.home.title')}
      subtitle={team.name}
      footer={<SheetActions onDone={save} onRemove={team.home ? removeHall : undefined} />}
    >
      <FormText
        control={control}
        name="name"
        label={t('entrant.home.name')}
        autoCapitalize="words"
      />
      <FormText control={control} name="address" label={t('editor.court.address')} />
      <ControlRow>
        <Select
          grow
          label={t('entrant.home.weekday')}
          options={WEEKDAYS.map((value) => ({
            value,
            label: getWeekdayName(language, value, 'long'),
          }))}
          value={weekday.value}
          onChange={weekday.onChange}
        />
        <DateTimeField
          grow
          mode="time"
          label={t('editor.startTime')}
          value={time.value}
          onChange={time.onChange}
        />
      </ControlRow>
      {otherHalls.length > 0 && (
        <Field label={t('entrant.home.share')}>
          <Row wrap>
            {otherHalls.map(({ id, name, address }) => (
              <Chip
                key={id}
                label={name}
                onPress={() => setValues({ name, address }, { shouldDirty: true })}
              />
            ))}
          </Row>
        </Field>
      )}
    </Sheet>
  );
}
