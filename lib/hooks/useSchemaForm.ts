import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Mode } from 'react-hook-form';
import type * as z from 'zod';
import { issueWords } from '@/lib/i18n/issueWords';
import { useWords } from '@/lib/i18n/useWords';

/** A form checked by a schema, with its errors in the app's language. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  mode: Mode = 'onSubmit',
) {
  const { t } = useWords();
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: issueWords(t) }),
    defaultValues,
    mode,
  });
}
