import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { formatDate } from '@/lib/i18n/format';
import { useWords } from '@/lib/i18n/useWords';
import { useFontScale } from '@/lib/theme/fontScale';
import { Button } from './Button';
import { Field, FieldButton, useInputLook, type FieldProps } from './Field';
import { Sheet } from './Sheet';

type Props = FieldProps & {
  mode: 'date' | 'time';
  /** `2027-03-14` or `13:05`: what the calendar and clock on the wall say, in no time zone. */
  value: string;
  onChange: (value: string) => void;
};

function BrowserField({ mode, value, onChange, ...field }: Props) {
  const { box, text } = useInputLook(field.error);
  const fontSize = text.fontSize * useFontScale();
  // While a part is retyped the input is empty, or in the year 20.
  const [unfinished, setUnfinished] = useState<string>();
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        required
        {...(mode === 'date' && { min: '2000-01-01', max: '2999-12-31' })}
        value={unfinished ?? value}
        onChange={({ target }) => {
          setUnfinished(target.validity.valid ? undefined : target.value);
          if (target.validity.valid) onChange(target.value);
        }}
        onBlur={() => setUnfinished(undefined)}
        style={{
          ...box,
          ...text,
          fontSize,
          borderStyle: 'solid',
          boxSizing: 'border-box',
          width: '100%',
        }}
      />
    </Field>
  );
}

function PhoneField({ mode, value, onChange, ...field }: Props) {
  const { t, language } = useWords();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const isDate = mode === 'date';
  // Android's picker is a dialog of its own; iOS draws wheels wherever it is put.
  const inSheet = Platform.OS === 'ios';
  const picker = (
    <DateTimePicker
      mode={mode}
      display={inSheet ? 'spinner' : 'default'}
      locale={language}
      value={parseISO(isDate ? `${value}T12:00` : `2000-01-01T${value}`)}
      onValueChange={(_, picked) => {
        if (!inSheet) close();
        onChange(lightFormat(picked, isDate ? 'yyyy-MM-dd' : 'HH:mm'));
      }}
      onDismiss={close}
      style={styles.wheels}
    />
  );
  return (
    <>
      <FieldButton
        {...field}
        text={isDate ? formatDate(language, value) : value}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        onPress={() => setOpen(true)}
      />
      {open && !inSheet && picker}
      <Sheet
        open={open && inSheet}
        onClose={close}
        title={field.label}
        footer={<Button variant="primary" label={t('common.done')} onPress={close} />}
      >
        {picker}
      </Sheet>
    </>
  );
}

export const DateTimeField = Platform.OS === 'web' ? BrowserField : PhoneField;

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
