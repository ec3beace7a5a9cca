import { Fragment } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { Button, SectionTitle, Sheet, SwitchRow } from '@/components/ui';
import { matchFormatSchema, type MatchFormat } from '@/core/schemas/format';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useWords } from '@/lib/i18n/useWords';
import { NumberRow } from './NumberRow';

const GROUPS = [
  {
    title: 'scoring',
    numbers: ['setsToWin', 'pointsPerSet', 'decidingSetPoints', 'winBy'],
    switches: [],
  },
  {
    title: 'breaks',
    numbers: ['timeoutsPerSet', 'timeoutSeconds', 'intervalSeconds', 'technicalTimeoutAt'],
    switches: [],
  },
  {
    title: 'sides',
    numbers: ['sideSwitchEvery', 'decidingSideSwitchEvery'],
    switches: ['tossEverySet'],
  },
  {
    title: 'players',
    numbers: ['playersOnCourt', 'subsPerSet', 'maxLiberos'],
    switches: ['rotates', 'pairedSubs', 'liberoServes', 'liberosEachSet'],
  },
  { title: 'sanctions', numbers: ['penaltiesAllowed'], switches: [] },
] as const;

type Props = { format: MatchFormat; onChange: (format: MatchFormat) => void; onClose: () => void };

/** Every value of a match format. */
export function RulesSheet({ format, onChange, onClose }: Props) {
  const { t } = useWords();
  const { control, handleSubmit } = useSchemaForm(matchFormatSchema, format);
  const { isDirty } = useFormState({ control });
  const save = handleSubmit((edited) => {
    onChange(edited);
    onClose();
  });

  return (
    <Sheet
      open
      tall
      dirty={isDirty}
      onClose={onClose}
      title={t('format.edit')}
      footer={<Button variant="primary" label={t('common.done')} onPress={save} />}
    >
      {GROUPS.map(({ title, numbers, switches }) => (
        <Fragment key={title}>
          <SectionTitle title={t(`format.group.${title}`)} />
          {numbers.map((name) => (
            <NumberRow
              key={name}
              control={control}
              name={name}
              label={t(`format.field.${name}`)}
              placeholder={
                matchFormatSchema.shape[name].safeParse(null).success ? t('format.none') : undefined
              }
            />
          ))}
          {switches.map((name) => (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field: { value, onChange } }) => (
                <SwitchRow label={t(`format.field.${name}`)} value={!!value} onChange={onChange} />
              )}
            />
          ))}
        </Fragment>
      ))}
      <Controller
        control={control}
        name="sanctionScope"
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            label={t('format.field.sanctionScope')}
            value={value === 'set'}
            onChange={(eachSet) => onChange(eachSet ? 'set' : 'match')}
          />
        )}
      />
    </Sheet>
  );
}
