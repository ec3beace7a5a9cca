import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { NumberField, type NumberFieldProps } from './NumberField';
import { TextField, type TextFieldProps } from './TextField';

type Binding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Other fields to check again when this one changes. */
  deps?: FieldPath<Values>;
};

function useBinding<Values extends FieldValues, Output>(binding: Binding<Values, Output>) {
  const { control, name, deps } = binding;
  const { field, fieldState } = useController({ control, name, rules: { deps } });
  const { value, onChange, onBlur, ref } = field;
  return { value, onChange, onBlur, ref, error: fieldState.error?.message };
}

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  deps,
  ...rest
}: Binding<Values, Output> & Omit<TextFieldProps, 'value' | 'onChange'>) {
  return <TextField {...useBinding({ control, name, deps })} {...rest} />;
}

export function FormNumber<Values extends FieldValues, Output>({
  control,
  name,
  deps,
  ...rest
}: Binding<Values, Output> & Omit<NumberFieldProps, 'value' | 'onChange'>) {
  return <NumberField {...useBinding({ control, name, deps })} {...rest} />;
}
