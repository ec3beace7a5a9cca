import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfHour } from 'date-fns/startOfHour';
import { useState, useTransition } from 'react';
import { Button, ControlRow, DateTimeField, Sheet, Text } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';

type Props = {
  /** Without it, the next full hour is offered. */
  scheduledAt?: string | null;
  onSave: (scheduledAt: string) => Promise<void>;
  onClose: () => void;
};

function getInitialValue(scheduledAt?: string | null) {
  const start = scheduledAt ? parseISO(scheduledAt) : startOfHour(addHours(new Date(), 1));
  return { date: lightFormat(start, 'yyyy-MM-dd'), time: lightFormat(start, 'HH:mm') };
}

/** Asks for the start time of a match that is saved for later, in the device's time zone. */
export function ScheduleSheet({ scheduledAt, onSave, onClose }: Props) {
  const { t } = useWords();
  const [value, setValue] = useState(() => getInitialValue(scheduledAt));
  const [isSaving, startSaving] = useTransition();
  const saveMatch = () =>
    startSaving(() => onSave(parseISO(`${value.date}T${value.time}`).toISOString()));
  return (
    <Sheet
      open
      onClose={onClose}
      title={t('draft.save')}
      footer={
        <Button variant="primary" label={t('common.save')} busy={isSaving} onPress={saveMatch} />
      }
    >
      <Text tone="muted">{t('draft.hint')}</Text>
      <ControlRow>
        <DateTimeField
          grow
          mode="date"
          label={t('report.date')}
          value={value.date}
          onChange={(date) => setValue({ ...value, date })}
        />
        <DateTimeField
          grow
          mode="time"
          label={t('draft.time')}
          value={value.time}
          onChange={(time) => setValue({ ...value, time })}
        />
      </ControlRow>
    </Sheet>
  );
}
