import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Chip, Field, Icon, ListRow, Row } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { presetNameOf, PRESETS, presetsOf } from '@/core/match/presets';
import type { MatchFormat } from '@/core/schemas/format';
import { allowancesText, scoringText } from '@/lib/i18n/formatWords';
import { useWords } from '@/lib/i18n/useWords';
import { DisciplineChoice } from './DisciplineChoice';
import { RulesSheet } from './RulesSheet';

type Props = {
  value: MatchFormat;
  /** Only ever given a valid format. */
  onChange: (format: MatchFormat) => void;
  label?: string;
  /** The discipline is chosen elsewhere. */
  fixedDiscipline?: boolean;
};

export function FormatEditor({ value, onChange, label, fixedDiscipline }: Props) {
  const { t } = useWords();
  const [editing, setEditing] = useState(false);
  const title = label ?? t('format.title');
  const scoring = scoringText(t, value);
  const allowances = allowancesText(t, value);
  return (
    <>
      {!fixedDiscipline && (
        <DisciplineChoice
          value={value.discipline}
          onChange={(chosen) => chosen !== value.discipline && onChange(PRESETS[chosen])}
        />
      )}
      <Field label={title}>
        <Row wrap role="radiogroup" aria-label={title} style={styles.presets}>
          {presetsOf(value.discipline).map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t(`preset.${name}`)}
              selected={name === presetNameOf(value)}
              onPress={() => onChange(PRESETS[name])}
            />
          ))}
        </Row>
        <Card style={styles.summary}>
          <ListRow
            aria-label={`${t('format.edit')}: ${scoring}, ${allowances}`}
            title={scoring}
            subtitle={allowances}
            trailing={<Icon name="options-outline" size={24} tone="accent" />}
            onPress={() => setEditing(true)}
          />
        </Card>
      </Field>
      {editing && (
        <RulesSheet format={value} onChange={onChange} onClose={() => setEditing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  presets: { rowGap: 0 },
  summary: { paddingVertical: SPACE.xs },
});
