import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH } from '@/constants/layout';
import { FONTS } from '@/constants/type';
import { useWords } from '@/lib/i18n/useWords';
import { useFontScale } from '@/lib/theme/fontScale';
import { usePalette } from '@/lib/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Column } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export type FieldProps = {
  label: string;
  /** The label is only spoken, as in a table whose columns have headings. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** The field is too narrow for its error, which the row shows instead. */
  hideError?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  /** A fixed width at the default text size. It is multiplied by the font scale. */
  width?: number;
  minWidth?: number;
};

/** The box that every input is drawn in. */
export function useInputLook(error?: string, focused?: boolean) {
  const palette = usePalette();
  const borderColor = palette[error ? 'live' : focused ? 'accent' : 'line'];
  return {
    box: {
      minHeight: TOUCH,
      paddingLeft: SPACE.md,
      paddingRight: SPACE.md,
      borderWidth: 1,
      borderRadius: RADIUS.control,
      borderColor,
      backgroundColor: palette.card,
    },
    // Safari zooms in on a field whose text is under 16.
    text: { color: palette.text, fontFamily: FONTS.regular, fontSize: 16 },
  };
}

type FieldErrorProps = {
  message?: string;
  /** Announced before `message` to identify the field. It is not displayed. */
  fieldLabel?: string;
};

export function FieldError({ message, fieldLabel }: FieldErrorProps) {
  useAnnouncement(message && fieldLabel ? `${fieldLabel}: ${message}` : message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" tone="live">
      {message}
    </Text>
  );
}

/** At the default text size. A `ControlRow` wraps before a field with `grow` gets less than this. */
const MIN_SHARED_WIDTH = 140;

/** A label above any control, and its hint or error below. */
export function Field(props: FieldProps & { children: ReactNode }) {
  const { label, hideLabel, hint, error, hideError, grow, width, minWidth, children } = props;
  const fontScale = useFontScale();
  return (
    <Column
      gap="xs"
      style={[
        grow && styles.grow,
        grow && fontScale > 1 && { flexBasis: MIN_SHARED_WIDTH * fontScale },
        { width: width && width * fontScale, minWidth },
      ]}
    >
      {!hideLabel && (
        <Text variant="label" tone="muted" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
      {!hideError && <FieldError message={error} fieldLabel={label} />}
      {!!hint && !error && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

type ButtonProps = FieldProps & {
  text?: string;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
};

/** A field whose value is picked elsewhere. */
export function FieldButton({ text, placeholder, icon, onPress, ...field }: ButtonProps) {
  const { t } = useWords();
  const { box } = useInputLook(field.error);
  const shown = text ?? placeholder ?? t('common.choose');
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        onPress={onPress}
        style={[box, styles.button]}
      >
        <Text tone={text ? 'text' : 'muted'} grow>
          {shown}
        </Text>
        <Icon name={icon} tone="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 0, alignSelf: 'flex-start' },
  label: { paddingBottom: 2 },
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
});
