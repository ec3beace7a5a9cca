import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useScaledTextProps } from '@/lib/theme/fontScale';
import { usePalette } from '@/lib/theme/usePalette';
import { Field, useInputLook, type FieldProps } from './Field';
import { Row } from './Row';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'onChange' | 'onChangeText' | 'onFocus'> & {
    value: string;
    onChange: (text: string) => void;
    ref?: Ref<TextInput>;
    leading?: ReactNode;
    trailing?: ReactNode;
  };

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  hideError,
  grow,
  width,
  minWidth,
  leading,
  trailing,
  onChange,
  onBlur,
  style,
  ...input
}: TextFieldProps) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const { box, text } = useInputLook(error, focused);
  const scaledProps = useScaledTextProps(
    [
      box,
      text,
      styles.input,
      input.multiline && styles.multiline,
      focused && [styles.ring, { outlineColor: box.borderColor }],
      style,
    ],
    input,
  );
  return (
    <Field {...{ label, hideLabel, hint, error, hideError, grow, width, minWidth }}>
      <Row gap="xs">
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          autoCorrect={!!input.multiline}
          placeholderTextColor={palette.muted}
          {...input}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...scaledProps}
        />
        {trailing}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, width: '100%' },
  ring: { outlineStyle: 'solid', outlineWidth: 1 },
  multiline: {
    minHeight: 128,
    maxHeight: 200,
    paddingVertical: SPACE.md,
    textAlignVertical: 'top',
  },
});
