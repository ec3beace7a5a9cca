import { Controller, useFormState } from 'react-hook-form';
import { Button, SectionTitle, Sheet, SwitchRow } from '@/components/ui';
import { matchFormatSchema, type MatchFormat } from '@/core/schemas/format';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useWords } from '@/lib/i18n/useWords';
import { NumberRow } from './NumberRow';
import { CapFields, LengthFields } from './rules/LengthFields';
import { ServeLimitFields, TimeLimitFields } from './rules/LimitFields';
import { rulesFormSchema, toRulesFormValues } from './rules/rulesForm';

type RuleField = Exclude<keyof MatchFormat, 'discipline' | 'scoreOnly'>;

type Props = { format: MatchFormat; onChange: (format: MatchFormat) => void; onClose: () => void };

/** Every value of a match format, the most often changed first. */
export function RulesSheet({ format, onChange, onClose }: Props) {
  const { t } = useWords();
  const { control, handleSubmit } = useSchemaForm(rulesFormSchema, toRulesFormValues(format));
  const { isDirty } = useFormState({ control });
  const hasPlayers = !format.scoreOnly;
  const save = handleSubmit((edited) => {
    onChange(edited);
    onClose();
  });

  function renderNumber(name: RuleField) {
    const isOptional = [null, undefined].some(
      (empty) => matchFormatSchema.shape[name].safeParse(empty).success,
    );
    return (
      <NumberRow
        control={control}
        name={name}
        label={t(`format.field.${name}`)}
        placeholder={isOptional ? t('format.none') : undefined}
      />
    );
  }

  const renderSwitch = (name: RuleField) => (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange } }) => (
        <SwitchRow label={t(`format.field.${name}`)} value={!!value} onChange={onChange} />
      )}
    />
  );

  return (
    <Sheet
      open
      tall
      dirty={isDirty}
      onClose={onClose}
      title={t('format.edit')}
      footer={<Button variant="primary" label={t('common.done')} onPress={save} />}
    >
      <SectionTitle title={t('format.group.common')} />
      <LengthFields control={control} />
      {renderNumber('timeoutsPerSet')}
      {hasPlayers && renderNumber('subsPerSet')}

      <SectionTitle title={t('format.group.house')} />
      <CapFields control={control} />
      {renderNumber('winBy')}
      {renderNumber('startingScore')}
      <TimeLimitFields control={control} />
      <ServeLimitFields control={control} />

      {hasPlayers && (
        <>
          <SectionTitle title={t('format.group.players')} />
          {renderNumber('playersOnCourt')}
          <NumberRow
            control={control}
            name="minPlayersOnCourt"
            label={t('format.field.minPlayersOnCourt')}
            placeholder={t('format.same')}
          />
          {renderNumber('maxLiberos')}
          {renderSwitch('rotates')}
          {renderSwitch('pairedSubs')}
          {renderSwitch('reentryKeepsPosition')}
          {renderSwitch('samePlayersEverySet')}
          {renderSwitch('liberoServes')}
          {renderSwitch('liberosEachSet')}
        </>
      )}

      <SectionTitle title={t('format.group.breaks')} />
      {renderNumber('timeoutSeconds')}
      {renderNumber('intervalSeconds')}
      {renderNumber('technicalTimeoutAt')}

      <SectionTitle title={t('format.group.sides')} />
      {renderNumber('sideSwitchEvery')}
      {renderNumber('decidingSideSwitchEvery')}
      {renderSwitch('keepsSidesInLastSet')}
      {renderSwitch('tossEverySet')}

      {hasPlayers && (
        <>
          <SectionTitle title={t('format.group.sanctions')} />
          {renderNumber('penaltiesAllowed')}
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
        </>
      )}
    </Sheet>
  );
}
