import { ChoiceList, Field, Sheet, SwitchRow } from '@/components/ui';
import { TIE_SIZES, type Criterion, type RankingMeasure } from '@/core/schemas/rankingRule';
import { useWords } from '@/lib/i18n/useWords';
import { SheetActions } from '../SheetActions';

/** These always count only the matches among the tied teams. */
const MUTUAL_MEASURES: RankingMeasure[] = ['headToHead', 'sweep'];

type Props = {
  value: Criterion;
  onChange: (criterion: Criterion) => void;
  onRemove?: () => void;
  onClose: () => void;
};

export function CriterionSheet({ value, onChange, onRemove, onClose }: Props) {
  const { t } = useWords();
  return (
    <Sheet
      open
      onClose={onClose}
      title={t(`editor.ranking.measure.${value.measure}`)}
      footer={<SheetActions onDone={onClose} onRemove={onRemove} />}
    >
      {!MUTUAL_MEASURES.includes(value.measure) && (
        <SwitchRow
          label={t('editor.ranking.amongTied')}
          value={value.isAmongTied}
          onChange={(isAmongTied) => onChange({ ...value, isAmongTied })}
        />
      )}
      <Field label={t('editor.ranking.applies')}>
        <ChoiceList
          label={t('editor.ranking.applies')}
          options={TIE_SIZES.map((size) => ({
            value: size,
            label: t(`editor.ranking.tieSize.${size}`),
          }))}
          value={value.tieSize}
          onChange={(tieSize) => onChange({ ...value, tieSize })}
        />
      </Field>
    </Sheet>
  );
}
