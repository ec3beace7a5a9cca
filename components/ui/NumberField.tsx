import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, TOUCH } from '@/constants/layout';
import { useWords } from '@/lib/i18n/useWords';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export type NumberFieldProps = Omit<TextFieldProps, 'value' | 'onChange'> & {
  /** Null while the field is empty, NaN while it holds anything but a whole number. */
  value: number | null;
  onChange: (value: number | null) => void;
  /** Adds − and + buttons that keep within these bounds. */
  stepper?: { min: number; max: number; step?: number };
};

function read(text: string) {
  if (!text.trim()) return null;
  return /^\s*-?\d{1,9}\s*$/.test(text) ? Number(text) : NaN;
}

export function NumberField({ value, onChange, stepper, style, ...field }: NumberFieldProps) {
  const { t } = useWords();
  const [typed, setTyped] = useState('');
  const known = value === null || Number.isNaN(value) ? undefined : value;

  function stepButton(sign: 1 | -1) {
    if (!stepper) return null;
    const { min, max, step = 1 } = stepper;
    const next = known === undefined ? min : Math.min(max, Math.max(min, known + sign * step));
    return (
      <IconButton
        filled
        repeatable
        icon={sign > 0 ? 'add' : 'remove'}
        label={t(sign > 0 ? 'field.increase' : 'field.decrease', { name: field.label })}
        disabledReason={
          next === value && t(sign > 0 ? 'field.tooBig' : 'field.tooSmall', { count: next })
        }
        onPress={() => onChange(next)}
      />
    );
  }

  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      minWidth={stepper && 3 * TOUCH + 2 * SPACE.xs}
      leading={stepButton(-1)}
      trailing={stepButton(1)}
      {...field}
      // What was typed stays for as long as it stands for the value.
      value={Object.is(read(typed), value) ? typed : String(known ?? '')}
      onChange={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
      style={[stepper && styles.between, style]}
    />
  );
}

const styles = StyleSheet.create({
  between: { textAlign: 'center', paddingLeft: 0, paddingRight: 0 },
});
