import { FormatEditor } from '@/components/setup/FormatEditor';
import { Divider, Field, Segmented, Select, SwitchRow } from '@/components/ui';
import { TEMPLATES } from '@/core/tournament/templates/index';
import type { OptionRange } from '@/core/tournament/templates/types';
import { range } from '@/core/tournament/lists';
import { getFittedOptions, getOptionChoices } from '@/core/tournament/templates/options';
import { useWords } from '@/lib/i18n/useWords';
import { useEditorForm } from './form';

const NUMBERS = ['groupCount', 'advancePerGroup', 'swissRounds', 'heatTarget'] as const;
const SWITCHES = ['thirdPlace', 'secondFinal'] as const;
const MOST_SEGMENTS = 5;

type NumberProps = {
  label: string;
  hint?: string;
  bounds: OptionRange;
  value: number;
  onChange: (value: number) => void;
};

function NumberChoice({ bounds: { min, max, step }, hint, ...choice }: NumberProps) {
  const options = range(Math.floor((max - min) / step) + 1)
    .map((index) => min + index * step)
    .map((value) => ({ value, label: String(value) }));
  if (options.length > MOST_SEGMENTS) return <Select {...choice} hint={hint} options={options} />;
  return (
    <Field label={choice.label} hint={hint}>
      <Segmented {...choice} options={options} />
    </Field>
  );
}

/** The chosen format's options, as far as the number of teams allows them. */
export function FormatOptions() {
  const { t } = useWords();
  const { values, change } = useEditorForm();
  const { options, format, matchFormat, laterMatchFormat } = values;
  const choices = getOptionChoices(values);
  const fitted = getFittedOptions(values);
  const { laterStage } = TEMPLATES[format];
  if (!laterStage && Object.keys(choices).length === 0) return null;

  return (
    <>
      <Divider />
      {NUMBERS.map(
        (name) =>
          choices[name] && (
            <NumberChoice
              key={name}
              label={t(`tournament.option.${name}`)}
              hint={name === 'swissRounds' ? t('tournament.swissLimit') : undefined}
              bounds={choices[name]}
              value={fitted[name]}
              onChange={(value) => change({ options: { ...options, [name]: value } })}
            />
          ),
      )}
      {SWITCHES.filter((name) => choices[name]).map((name) => (
        <SwitchRow
          key={name}
          label={t(`tournament.option.${name}`)}
          value={fitted[name]}
          onChange={(value) => change({ options: { ...options, [name]: value } })}
        />
      ))}
      {laterStage && (
        <SwitchRow
          label={t(`editor.ownFormat.${laterStage}`)}
          value={laterMatchFormat !== null}
          onChange={(own) => change({ laterMatchFormat: own ? matchFormat : null })}
        />
      )}
      {laterStage && laterMatchFormat && (
        <FormatEditor
          fixedDiscipline
          label={t(`tournament.laterStage.${laterStage}`)}
          value={laterMatchFormat}
          onChange={(later) => change({ laterMatchFormat: later })}
        />
      )}
    </>
  );
}
