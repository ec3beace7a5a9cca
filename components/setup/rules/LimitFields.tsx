import { useController, useWatch } from 'react-hook-form';
import { Segmented, SwitchRow } from '@/components/ui';
import { serveLimitSchema, timeLimitSchema } from '@/core/schemas/format';
import { useWords } from '@/lib/i18n/useWords';
import { NumberRow } from '../NumberRow';
import type { RulesControl } from './rulesForm';

type Props = { control: RulesControl };

export function TimeLimitFields({ control }: Props) {
  const { t } = useWords();
  const [minutes, playsEverySet, setsToWin] = useWatch({
    control,
    name: ['timeLimit.minutes', 'playsEverySet', 'setsToWin'],
  });
  const { value: scope, onChange: setScope } = useController({
    control,
    name: 'timeLimit.scope',
  }).field;
  const { value: allowsDraw, onChange: setAllowsDraw } = useController({
    control,
    name: 'timeLimit.allowsDraw',
  }).field;
  const label = t('format.field.timeLimit');
  const options = timeLimitSchema.shape.scope.options.map((value) => ({
    value,
    label: t(`format.clockScope.${value}`),
  }));
  const canEndLevel = scope === 'match' || playsEverySet || setsToWin === 1;
  return (
    <>
      <NumberRow
        control={control}
        name="timeLimit.minutes"
        label={label}
        placeholder={t('format.none')}
      />
      {minutes !== null && (
        <Segmented label={label} options={options} value={scope} onChange={setScope} />
      )}
      {minutes !== null && canEndLevel && (
        <SwitchRow
          label={t('format.field.allowsDraw')}
          hint={t('format.drawHint')}
          value={allowsDraw}
          onChange={setAllowsDraw}
        />
      )}
    </>
  );
}

export function ServeLimitFields({ control }: Props) {
  const { t } = useWords();
  const serves = useWatch({ control, name: 'serveLimit.serves' });
  const { value: outcome, onChange } = useController({ control, name: 'serveLimit.outcome' }).field;
  const label = t('format.field.serveLimit');
  const options = serveLimitSchema.shape.outcome.options.map((value) => ({
    value,
    label: t(`format.serveOutcome.${value}`),
  }));
  return (
    <>
      <NumberRow
        control={control}
        name="serveLimit.serves"
        label={label}
        placeholder={t('format.none')}
      />
      {serves !== null && (
        <Segmented label={label} options={options} value={outcome} onChange={onChange} />
      )}
    </>
  );
}
