import { useState } from 'react';
import { View } from 'react-native';
import { Button, ChoiceSheet, Divider, ListRow, Text } from '@/components/ui';
import { MAX_CRITERIA, RANKING_MEASURES, type Criterion } from '@/core/schemas/rankingRule';
import { createCriterion } from '@/core/tournament/standings/presets';
import { getCriterionScopeText } from '@/lib/i18n/editorWords';
import { useWords } from '@/lib/i18n/useWords';
import { moveItem, putItem, removeItem } from '../listEdits';
import { ReorderRow } from '../ReorderRow';
import { CriterionSheet } from './CriterionSheet';

type Props = { value: Criterion[]; onChange: (criteria: Criterion[]) => void };

export function CriteriaList({ value: criteria, onChange }: Props) {
  const { t } = useWords();
  const [isAdding, setIsAdding] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number>();
  const closeSheet = () => setEditedIndex(undefined);

  function removeCriterion(index: number) {
    closeSheet();
    onChange(removeItem(criteria, index));
  }

  function renderCriterion(criterion: Criterion, index: number) {
    const name = t(`editor.ranking.measure.${criterion.measure}`);
    return (
      <View key={index}>
        <ReorderRow
          name={name}
          index={index}
          itemCount={criteria.length}
          onMove={(toIndex) => onChange(moveItem(criteria, index, toIndex))}
        >
          <ListRow
            leading={
              <Text variant="strong" tone="muted" tabular>
                {index + 1}
              </Text>
            }
            title={name}
            subtitle={getCriterionScopeText(t, criterion)}
            trailing={null}
            onPress={() => setEditedIndex(index)}
          />
        </ReorderRow>
        <Divider />
        {index === editedIndex && (
          <CriterionSheet
            value={criterion}
            onChange={(edited) => onChange(putItem(criteria, index, edited))}
            onRemove={criteria.length > 1 ? () => removeCriterion(index) : undefined}
            onClose={closeSheet}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <Text variant="caption" tone="muted">
        {t('editor.ranking.criteriaHint')}
      </Text>
      <View>{criteria.map(renderCriterion)}</View>
      {criteria.length < MAX_CRITERIA && (
        <Button
          icon="add"
          label={t('editor.ranking.addCriterion')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <ChoiceSheet
          label={t('editor.ranking.addCriterion')}
          options={RANKING_MEASURES.map((value) => ({
            value,
            label: t(`editor.ranking.measure.${value}`),
          }))}
          value={null}
          onChange={(measure) => onChange([...criteria, createCriterion(measure)])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
