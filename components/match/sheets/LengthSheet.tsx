import { useFormState, useWatch } from 'react-hook-form';
import { CapFields, LengthFields } from '@/components/setup/rules/LengthFields';
import { rulesFormSchema, toRulesFormValues } from '@/components/setup/rules/rulesForm';
import { matchLengthSchema } from '@/core/schemas/format';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useWords } from '@/lib/i18n/useWords';
import type { Desk } from '../desk';
import { ChangeSheet } from './ChangeSheet';

/** Changes the number of sets and their length during a match. */
export function LengthSheet(context: Desk) {
  const { t } = useWords();
  const { control } = useSchemaForm(
    rulesFormSchema,
    toRulesFormValues(context.match.state.format),
    'onChange',
  );
  const { isDirty } = useFormState({ control });
  const format = rulesFormSchema.safeParse(useWatch({ control })).data;
  return (
    <ChangeSheet
      desk={context}
      dirty={isDirty}
      title={t('eventType.lengthChange')}
      confirmLabel={t('common.save')}
      action={format ? { type: 'lengthChange', payload: matchLengthSchema.parse(format) } : null}
    >
      <LengthFields control={control} />
      <CapFields control={control} />
    </ChangeSheet>
  );
}
