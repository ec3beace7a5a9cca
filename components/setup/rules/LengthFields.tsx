import { useController, useWatch } from 'react-hook-form';
import { Segmented } from '@/components/ui';
import { PRESETS } from '@/core/match/presets';
import { useWords } from '@/lib/i18n/useWords';
import { NumberRow } from '../NumberRow';
import type { RulesControl } from './rulesForm';

type Props = { control: RulesControl };

/** The number of sets and their point targets. */
export function LengthFields({ control }: Props) {
  const { t } = useWords();
  const { value: playsEverySet, onChange: setPlaysEverySet } = useController({
    control,
    name: 'playsEverySet',
  }).field;
  const { onChange: setLastSetPoints } = useController({
    control,
    name: 'decidingSetPoints',
  }).field;
  const [setsToWin, discipline] = useWatch({ control, name: ['setsToWin', 'discipline'] });
  const countField = playsEverySet ? 'fixedSets' : 'setsToWin';

  function changeMode(isFixed: boolean) {
    if (isFixed === playsEverySet) return;
    setPlaysEverySet(isFixed);
    setLastSetPoints(isFixed ? null : PRESETS[discipline].decidingSetPoints);
  }

  return (
    <>
      <Segmented
        label={t('format.mode.label')}
        options={[
          { value: false, label: t('format.mode.bestOf') },
          { value: true, label: t('format.mode.fixed') },
        ]}
        value={playsEverySet}
        onChange={changeMode}
      />
      <NumberRow
        key={countField}
        control={control}
        name={countField}
        label={t(`format.field.${countField}`)}
      />
      <NumberRow
        control={control}
        name="pointsPerSet"
        deps="pointCap"
        label={t('format.field.pointsPerSet')}
      />
      {(playsEverySet || setsToWin !== 1) && (
        <NumberRow
          control={control}
          name="decidingSetPoints"
          deps="decidingSetCap"
          label={t(playsEverySet ? 'format.field.lastSetPoints' : 'format.field.decidingSetPoints')}
          placeholder={playsEverySet ? t('format.same') : undefined}
        />
      )}
    </>
  );
}

export function CapFields({ control }: Props) {
  const { t } = useWords();
  const { playsEverySet, setsToWin, pointsPerSet, decidingSetPoints } = useWatch({ control });
  const hasOwnLastSet = playsEverySet
    ? (decidingSetPoints ?? pointsPerSet) !== pointsPerSet
    : setsToWin !== 1;
  const fields = hasOwnLastSet
    ? (['pointCap', 'decidingSetCap'] as const)
    : (['pointCap'] as const);
  return fields.map((name) => (
    <NumberRow
      key={name}
      control={control}
      name={name}
      label={t(`format.field.${name}`)}
      placeholder={t('format.none')}
    />
  ));
}
