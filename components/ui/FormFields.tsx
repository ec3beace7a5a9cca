import type { FieldValues } from 'react-hook-form';
import { NumberField, type NumberFieldProps } from './NumberField';
import { TextField, type TextFieldProps } from './TextField';
import { useFieldBinding, type FieldBinding } from './useFieldBinding';

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  deps,
  ...rest
}: FieldBinding<Values, Output> & Omit<TextFieldProps, 'value' | 'onChange'>) {
  return <TextField {...useFieldBinding({ control, name, deps })} {...rest} />;
}

export function FormNumber<Values extends FieldValues, Output>({
  control,
  name,
  deps,
  ...rest
}: FieldBinding<Values, Output> & Omit<NumberFieldProps, 'value' | 'onChange'>) {
  return <NumberField {...useFieldBinding({ control, name, deps })} {...rest} />;
}
