import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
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

/**
 * `selectTextOnFocus` for the web. react-native-web selects only after a timeout, which on a busy
 * device also selects a character that was typed in the meantime, so the next one replaces it.
 */
function selectFocusedInput() {
  const input = document.activeElement;
  if (!(input instanceof HTMLInputElement)) return;
  input.select();
  // Safari places the caret after the focus event.
  const timer = setTimeout(() => document.activeElement === input && input.select());
  input.addEventListener('input', () => clearTimeout(timer), { once: true });
}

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
  selectTextOnFocus,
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
          selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'web'}
          onFocus={() => {
            setFocused(true);
            if (selectTextOnFocus && Platform.OS === 'web') selectFocusedInput();
          }}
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
