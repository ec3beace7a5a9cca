import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { LabelledRow, NumberField, useFieldBinding, type FieldBinding } from '@/components/ui';

type Props<Values extends FieldValues, Output> = FieldBinding<Values, Output> & {
  label: string;
  placeholder?: string;
};

/** A narrow number field, with its label and error in the remaining width of the row. */
export function NumberRow<Values extends FieldValues, Output>({
  label,
  placeholder,
  ...binding
}: Props<Values, Output>) {
  const field = useFieldBinding(binding);
  return (
    <LabelledRow label={label} error={field.error}>
      <NumberField
        {...field}
        label={label}
        placeholder={placeholder}
        hideLabel
        hideError
        width={92}
        style={styles.input}
      />
    </LabelledRow>
  );
}

const styles = StyleSheet.create({ input: { textAlign: 'center' } });
