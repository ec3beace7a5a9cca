import { useState } from 'react';
import type { ChoiceProps } from './ChoiceList';
import { ChoiceSheet } from './ChoiceSheet';
import { FieldButton, type FieldProps } from './Field';

type Props<Value> = ChoiceProps<Value> & FieldProps & { placeholder?: string };

/** A field that opens its choices in a sheet. */
export function Select<Value>(props: Props<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <FieldButton
        {...props}
        text={props.options.find((option) => option.value === props.value)?.label}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && <ChoiceSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
