import { StyleSheet } from 'react-native';
import { ControlRow, TextField } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/core/schemas/common';
import type { PersonField } from '@/core/schemas/details';
import { MAX_LICENCE_LENGTH } from '@/core/schemas/team';
import { useWords } from '@/lib/i18n/useWords';

type LicenceProps = { person: string; value?: string; onChange: (value: string) => void };

export function LicenceField({ person, value = '', onChange }: LicenceProps) {
  const { t } = useWords();
  return (
    <TextField
      hideLabel
      label={t('details.licenceOf', { person })}
      placeholder={t('details.licence')}
      autoCapitalize="characters"
      maxLength={MAX_LICENCE_LENGTH}
      value={value}
      onChange={onChange}
      width={128}
    />
  );
}

type Props = {
  /** The person's role. */
  label: string;
  getValue: (field: PersonField) => string | undefined;
  onChange: (field: PersonField, value: string) => void;
};

/** The name and licence of an official or a member of staff. */
export function PersonFields({ label, getValue, onChange }: Props) {
  return (
    <ControlRow style={styles.row}>
      <TextField
        grow
        label={label}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={getValue('name') ?? ''}
        onChange={(value) => onChange('name', value)}
      />
      <LicenceField
        person={label}
        value={getValue('licence')}
        onChange={(value) => onChange('licence', value)}
      />
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
});
