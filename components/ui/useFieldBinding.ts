import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

export type FieldBinding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Other fields to revalidate when this one changes. */
  deps?: FieldPath<Values>;
};

/** Returns the props that bind an input to the form field `name`. */
export function useFieldBinding<Values extends FieldValues, Output>({
  control,
  name,
  deps,
}: FieldBinding<Values, Output>) {
  const { field, fieldState } = useController({ control, name, rules: { deps } });
  const { value, onChange, onBlur, ref } = field;
  return { value, onChange, onBlur, ref, error: fieldState.error?.message };
}
