import { useController, useFormState } from 'react-hook-form';
import { FormNumber, LabelledRow, SectionTitle, Sheet, Text } from '@/components/ui';
import { rankingRuleSchema, TABLE_POINTS, type RankingRule } from '@/core/schemas/rankingRule';
import { usesMeasure } from '@/core/tournament/standings/presets';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useWords } from '@/lib/i18n/useWords';
import { SheetActions } from '../SheetActions';
import { CriteriaList } from './CriteriaList';

const RESULT_KINDS = rankingRuleSchema.shape.points.keyof().options;
/** Less than a stepper's minimum, so that the field only widens for very large text. */
const POINTS_WIDTH = 100;

type Props = { rule: RankingRule; onSave: (rule: RankingRule) => void; onClose: () => void };

export function RankingRuleSheet({ rule, onSave, onClose }: Props) {
  const { t } = useWords();
  const { control, handleSubmit } = useSchemaForm(rankingRuleSchema, rule);
  const { isDirty } = useFormState({ control });
  const criteria = useController({ control, name: 'criteria' }).field;

  return (
    <Sheet
      open
      tall
      onClose={onClose}
      dirty={isDirty}
      title={t('editor.standingsRule')}
      footer={<SheetActions onDone={handleSubmit((valid) => onSave(valid))} />}
    >
      <CriteriaList value={criteria.value} onChange={criteria.onChange} />
      <SectionTitle title={t('editor.ranking.measure.matchPoints')} />
      {!usesMeasure({ ...rule, criteria: criteria.value }, 'matchPoints') && (
        <Text variant="caption" tone="muted">
          {t('editor.ranking.pointsUnused')}
        </Text>
      )}
      {RESULT_KINDS.map((kind) => (
        <LabelledRow key={kind} label={t(`editor.ranking.points.${kind}`)}>
          <FormNumber
            hideLabel
            control={control}
            name={`points.${kind}`}
            label={t(`editor.ranking.points.${kind}`)}
            stepper={TABLE_POINTS}
            width={POINTS_WIDTH}
          />
        </LabelledRow>
      ))}
    </Sheet>
  );
}
