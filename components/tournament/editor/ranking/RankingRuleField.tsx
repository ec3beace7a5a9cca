import { useState } from 'react';
import { Button, ChoiceList, Field, Sheet } from '@/components/ui';
import type { RankingRule } from '@/core/schemas/rankingRule';
import {
  findRankingPreset,
  RANKING_PRESET_NAMES,
  RANKING_PRESETS,
} from '@/core/tournament/standings/presets';
import { getRankingRuleText } from '@/lib/i18n/editorWords';
import { useWords } from '@/lib/i18n/useWords';
import { SettingsCard } from '../SettingsCard';
import { RankingRuleSheet } from './RankingRuleSheet';

type Props = { value: RankingRule; onChange: (rule: RankingRule) => void };

/** Opens the presets, and from there the points and the criteria of `value`. */
export function RankingRuleField({ value, onChange }: Props) {
  const { t } = useWords();
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom'>();
  const closeSheet = () => setOpenSheet(undefined);
  const preset = findRankingPreset(value);
  const label = t('editor.standingsRule');

  function saveRule(rule: RankingRule) {
    closeSheet();
    onChange(rule);
  }

  return (
    <>
      <Field label={label}>
        <SettingsCard
          label={label}
          title={t(`tournament.rule.${preset ?? 'custom'}`)}
          subtitle={getRankingRuleText(t, value)}
          onPress={() => setOpenSheet('presets')}
        />
      </Field>
      <Sheet
        open={openSheet === 'presets'}
        onClose={closeSheet}
        title={label}
        footer={
          <Button
            icon="options-outline"
            label={t('editor.ranking.edit')}
            onPress={() => setOpenSheet('custom')}
          />
        }
      >
        <ChoiceList
          label={label}
          options={RANKING_PRESET_NAMES.map((name) => ({
            value: name,
            label: t(`tournament.rule.${name}`),
            hint: t(`tournament.ruleText.${name}`),
          }))}
          value={preset}
          onChange={(name) => saveRule(RANKING_PRESETS[name])}
        />
      </Sheet>
      {openSheet === 'custom' && (
        <RankingRuleSheet rule={value} onSave={saveRule} onClose={closeSheet} />
      )}
    </>
  );
}
