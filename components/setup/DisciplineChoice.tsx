import { Field, Segmented } from '@/components/ui';
import { disciplineSchema, type Discipline } from '@/core/schemas/format';
import { useWords } from '@/lib/i18n/useWords';

type Props = { value: Discipline; onChange: (discipline: Discipline) => void };

export function DisciplineChoice(choice: Props) {
  const { t } = useWords();
  const options = disciplineSchema.options.map((value) => ({
    value,
    label: t(`discipline.${value}`),
  }));
  return (
    <Field label={t('format.discipline')}>
      <Segmented {...choice} label={t('format.discipline')} options={options} />
    </Field>
  );
}
