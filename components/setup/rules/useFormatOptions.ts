import { hasSameRules, PRESETS, presetsOf } from '@/core/match/presets';
import type { Discipline, MatchFormat } from '@/core/schemas/format';
import type { RuleSet } from '@/core/schemas/ruleSet';
import { sortByName } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useRuleSets } from '@/store/ruleSetHooks';
import { useLastFormat } from '@/store/scorerHooks';

/** Of presets and of saved rule sets, each. */
const MAX_FEATURED = 3;

interface FormatOption {
  key: string;
  label: string;
  format: MatchFormat;
  /** Offered as a chip. The other options are listed only in a sheet. */
  isFeatured: boolean;
  ruleSet?: RuleSet;
}

/** The saved rule sets and the presets of `discipline`. The last format used is always featured. */
export function useFormatOptions(discipline: Discipline): FormatOption[] {
  const { t, language } = useWords();
  const lastFormat = useLastFormat();
  const ruleSets = sortByName(language, useRuleSets()).filter(
    ({ format }) => format.discipline === discipline,
  );
  const isLastUsed = (format: MatchFormat) => !!lastFormat && hasSameRules(format, lastFormat);
  const createOption = (key: string, label: string, format: MatchFormat, index: number) => ({
    key,
    label,
    format,
    isFeatured: index < MAX_FEATURED || isLastUsed(format),
  });

  const options = [
    ...ruleSets.map((ruleSet, index) => ({
      ...createOption(ruleSet.id, ruleSet.name, ruleSet.format, index),
      ruleSet,
    })),
    ...presetsOf(discipline).map((name, index) =>
      createOption(name, t(`preset.${name}`), PRESETS[name], index),
    ),
  ];
  if (lastFormat?.discipline !== discipline || options.some(({ format }) => isLastUsed(format)))
    return options;
  return [createOption('lastUsed', t('format.lastUsed'), lastFormat, 0), ...options];
}
