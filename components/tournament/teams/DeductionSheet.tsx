import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import {
  Button,
  FormNumber,
  FormText,
  IconButton,
  ListRow,
  Notice,
  Segmented,
  Sheet,
} from '@/components/ui';
import { TABLE_POINTS } from '@/core/schemas/rankingRule';
import { deductionSchema } from '@/core/schemas/stage';
import { usesMeasure } from '@/core/tournament/standings/presets';
import { listRankedStages } from '@/core/tournament/view/entrants';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { getStageTitle } from '@/lib/i18n/editorWords';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';
import type { EntrantProps } from './types';

const schema = deductionSchema.pick({ points: true, reason: true });

export function DeductionSheet({ division, team, onClose }: EntrantProps) {
  const { t } = useWords();
  const { newId } = useStores();
  const { tournament, view } = useScope();
  const { confirmEdits } = useTournamentEdit(tournament.id);
  const { control, handleSubmit } = useSchemaForm(schema, { points: 1, reason: '' });
  const { isDirty, isSubmitting } = useFormState({ control });
  const stages = listRankedStages(view, division, team.id);
  const [stageId, setStageId] = useState(stages.at(-1)?.id);
  const stage = stages.find(({ id }) => id === stageId) ?? division.stages[0];
  const noPointsReason =
    !usesMeasure(stage.rankingRule, 'matchPoints') && t('entrant.deduction.needsPoints');

  const deductPoints = handleSubmit(async (fields) => {
    const deduction = { ...fields, id: newId(), teamId: team.id };
    const isSaved = await confirmEdits([{ type: 'deductPoints', stageId: stage.id, deduction }], {
      title: t('entrant.deduction.title', { count: fields.points }),
      message: `${team.name}: ${fields.reason}`,
      confirmLabel: t('common.save'),
    });
    if (isSaved) onClose();
  });

  const removeDeduction = (deductionId: string) =>
    confirmEdits([{ type: 'removeDeduction', stageId: stage.id, deductionId }], {
      title: t('entrant.deduction.removeTitle'),
      confirmLabel: t('editor.remove'),
    });

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={isDirty}
      title={t('entrant.deduct')}
      subtitle={team.name}
      footer={
        <Button
          variant="primary"
          label={t('common.continue')}
          busy={isSubmitting}
          disabledReason={noPointsReason}
          onPress={deductPoints}
        />
      }
    >
      {stages.length > 1 && (
        <Segmented
          label={t('editor.stage.list')}
          options={stages.map((each) => ({ value: each.id, label: getStageTitle(t, each) }))}
          value={stage.id}
          onChange={setStageId}
        />
      )}
      {stage.deductions
        .filter(({ teamId }) => teamId === team.id)
        .map(({ id, points, reason }) => (
          <ListRow
            key={id}
            title={`−${points} · ${reason}`}
            trailing={
              <IconButton
                icon="trash-outline"
                tone="muted"
                label={t('editor.removeItem', { name: reason })}
                onPress={() => removeDeduction(id)}
              />
            }
          />
        ))}
      {noPointsReason ? (
        <Notice message={noPointsReason} />
      ) : (
        <>
          <FormNumber
            control={control}
            name="points"
            label={t('editor.ranking.measure.matchPoints')}
            stepper={{ min: 1, max: TABLE_POINTS.max }}
          />
          <FormText
            control={control}
            name="reason"
            label={t('entrant.deduction.reason')}
            hint={t('entrant.deduction.reasonHint')}
          />
        </>
      )}
    </Sheet>
  );
}
