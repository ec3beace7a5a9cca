import { hasSameRules, PRESETS, presetsOf } from '@/core/match/presets';
import type { Discipline, MatchFormat } from '@/core/schemas/format';
import { useWords } from '@/lib/i18n/useWords';
import { useLastFormat } from '@/store/scorerHooks';

const FEATURED_PRESET_COUNT = 3;

export interface FormatOption {
  key: string;
  label: string;
  format: MatchFormat;
  /** Offered as a chip. The other options are listed only in a sheet. */
  isFeatured: boolean;
}

/** The formats to choose from in `discipline`. */
export function useFormatOptions(discipline: Discipline): FormatOption[] {
  const { t } = useWords();
  const lastFormat = useLastFormat();
  const options = presetsOf(discipline).map((name, index): FormatOption => ({
    key: name,
    label: t(`preset.${name}`),
    format: PRESETS[name],
    isFeatured: index < FEATURED_PRESET_COUNT,
  }));
  if (lastFormat?.discipline !== discipline) return options;
  if (options.some(({ format }) => hasSameRules(format, lastFormat))) return options;
  return [
    ...options,
    { key: 'lastUsed', label: t('format.lastUsed'), format: lastFormat, isFeatured: true },
  ];
}
