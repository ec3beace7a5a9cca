import { useFormState, useWatch } from 'react-hook-form';
import { DateTimeField, Sheet } from '@/components/ui';
import { playWindowSchema, type PlayWindow } from '@/core/schemas/calendar';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useWords } from '@/lib/i18n/useWords';
import { CourtChoice } from '../CourtChoice';
import { SheetActions } from '../SheetActions';
import { HoursFields } from './HoursFields';

type Props = {
  playWindow: PlayWindow;
  onSave: (playWindow: PlayWindow) => void;
  onRemove?: () => void;
  onClose: () => void;
};

export function WindowSheet({ playWindow, onSave, onRemove, onClose }: Props) {
  const { t } = useWords();
  const { control, handleSubmit, setValues } = useSchemaForm(playWindowSchema, playWindow);
  const { isDirty, errors } = useFormState({ control });
  const values = useWatch({ control, compute: (all: PlayWindow) => all });
  const setFields = (fields: Partial<PlayWindow>) => setValues(fields, { shouldDirty: true });

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={isDirty}
      title={t('editor.windows.session')}
      footer={<SheetActions onDone={handleSubmit((valid) => onSave(valid))} onRemove={onRemove} />}
    >
      <DateTimeField
        mode="date"
        label={t('editor.day')}
        value={values.date}
        error={errors.date?.message}
        onChange={(date) => setFields({ date })}
      />
      <HoursFields value={values} onChange={setFields} />
      <CourtChoice value={values.courtIds} onChange={(courtIds) => setFields({ courtIds })} />
    </Sheet>
  );
}
