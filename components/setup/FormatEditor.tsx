import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Chip,
  ChoiceSheet,
  Divider,
  Field,
  Icon,
  ListRow,
  Row,
  SwitchRow,
} from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { hasSameRules, presetNameOf, PRESETS } from '@/core/match/presets';
import type { MatchFormat } from '@/core/schemas/format';
import { allowancesText, scoringText } from '@/lib/i18n/formatWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { DisciplineChoice } from './DisciplineChoice';
import { RuleSetSheet } from './rules/RuleSetSheet';
import { useFormatOptions } from './rules/useFormatOptions';
import { RulesSheet } from './RulesSheet';

type Props = {
  value: MatchFormat;
  /** Only ever given a valid format. */
  onChange: (format: MatchFormat) => void;
  label?: string;
  /** The discipline is chosen elsewhere. */
  fixedDiscipline?: boolean;
};

const withScoreOnly = ({ scoreOnly, ...rules }: MatchFormat, isScoreOnly: boolean): MatchFormat =>
  isScoreOnly ? { ...rules, scoreOnly: true } : rules;

export function FormatEditor({ value, onChange, label, fixedDiscipline }: Props) {
  const { t } = useWords();
  const [sheet, setSheet] = useState<'formats' | 'rules' | 'ruleSet' | null>(null);
  const options = useFormatOptions(value.discipline);
  const selected = options.find(({ format }) => hasSameRules(format, value));
  const ruleSet = selected?.ruleSet;
  const chips = options.filter((option) => option.isFeatured || option === selected);
  const title = label ?? t('format.title');
  const scoring = scoringText(t, value);
  const allowances = allowancesText(t, value);

  const closeSheet = () => setSheet(null);
  const selectRules = (format: MatchFormat) => onChange(withScoreOnly(format, !!value.scoreOnly));

  return (
    <>
      {!fixedDiscipline && (
        <DisciplineChoice
          value={value.discipline}
          onChange={(chosen) => chosen !== value.discipline && selectRules(PRESETS[chosen])}
        />
      )}
      <Field label={title}>
        <Row wrap role="radiogroup" aria-label={title} style={styles.presets}>
          {chips.map((option) => (
            <Chip
              key={option.key}
              role="radio"
              label={option.label}
              selected={option === selected}
              onPress={() => selectRules(option.format)}
            />
          ))}
          {chips.length < options.length && (
            <Chip
              icon="ellipsis-horizontal"
              label={t('format.more')}
              onPress={() => setSheet('formats')}
            />
          )}
        </Row>
        <Card style={styles.summary}>
          <ListRow
            aria-label={`${t('format.edit')}: ${scoring}, ${allowances}`}
            title={scoring}
            subtitle={allowances}
            trailing={<Icon name="options-outline" size={24} tone="accent" />}
            onPress={() => setSheet('rules')}
          />
          {(!!ruleSet || !presetNameOf(value)) && (
            <ListRow
              icon={ruleSet ? 'bookmark' : 'bookmark-outline'}
              tone="accent"
              title={t(ruleSet ? 'ruleSet.manage' : 'ruleSet.save')}
              trailing={null}
              onPress={() => setSheet('ruleSet')}
            />
          )}
          <Divider />
          <SwitchRow
            label={t('format.scoreOnly')}
            hint={t('format.scoreOnlyHint')}
            value={!!value.scoreOnly}
            onChange={(isScoreOnly) => onChange(withScoreOnly(value, isScoreOnly))}
          />
        </Card>
      </Field>
      {sheet === 'formats' && (
        <ChoiceSheet
          label={title}
          options={options.map(({ label, format }) => ({
            value: format,
            label,
            hint: dotted(scoringText(t, format), allowancesText(t, format)),
          }))}
          value={selected?.format}
          onChange={selectRules}
          onClose={closeSheet}
        />
      )}
      {sheet === 'ruleSet' && (
        <RuleSetSheet format={withScoreOnly(value, false)} ruleSet={ruleSet} onClose={closeSheet} />
      )}
      {sheet === 'rules' && <RulesSheet format={value} onChange={onChange} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  presets: { rowGap: 0 },
  summary: { gap: SPACE.xs, paddingVertical: SPACE.xs },
});
