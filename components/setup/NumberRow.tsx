import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  FieldError,
  NumberField,
  Row,
  Text,
  useFieldBinding,
  type FieldBinding,
} from '@/components/ui';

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
    <Row gap="md">
      <Column gap="xs" grow>
        <Text variant="strong">{label}</Text>
        <FieldError message={field.error} fieldLabel={label} />
      </Column>
      <View style={styles.field}>
        <NumberField
          {...field}
          label={label}
          placeholder={placeholder}
          hideLabel
          hideError
          style={styles.input}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ field: { width: 92 }, input: { textAlign: 'center' } });
