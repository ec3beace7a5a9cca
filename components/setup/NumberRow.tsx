import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Column, FieldError, NumberField, Row, Text } from '@/components/ui';

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  placeholder?: string;
};

/** A short number at the end of a line, which leaves a long label and its error the width they need. */
export function NumberRow<Values extends FieldValues, Output>({
  control,
  name,
  ...words
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref } = field;
  return (
    <Row gap="md">
      <Column gap="xs" grow>
        <Text variant="strong">{words.label}</Text>
        <FieldError message={fieldState.error?.message} />
      </Column>
      <View style={styles.field}>
        <NumberField
          {...words}
          hideLabel
          aria-invalid={fieldState.invalid}
          ref={ref}
          value={value}
          onChange={onChange}
          onBlur={onBlur}
          style={styles.input}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ field: { width: 92 }, input: { textAlign: 'center' } });
