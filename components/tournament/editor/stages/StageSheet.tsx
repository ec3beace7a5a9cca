import { useController, useFormState } from 'react-hook-form';
import { FormatEditor } from '@/components/setup/FormatEditor';
import { ControlRow, FormNumber, FormText, Sheet, SwitchRow } from '@/components/ui';
import { MATCH_MINUTES, stageSettingsSchema, type Stage } from '@/core/schemas/stage';
import { STAGE_MODULES } from '@/core/tournament/stages';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { getStageTitle } from '@/lib/i18n/editorWords';
import { useWords } from '@/lib/i18n/useWords';
import { RankingRuleField } from '../ranking/RankingRuleField';
import { SheetActions } from '../SheetActions';
import { useDraft } from '../useDraft';

export function StageSheet({ stage, onClose }: { stage: Stage; onClose: () => void }) {
  const { t } = useWords();
  const { applyEdits } = useDraft();
  const { control, handleSubmit } = useSchemaForm(
    stageSettingsSchema,
    stageSettingsSchema.parse(stage),
  );
  const { isDirty } = useFormState({ control });
  const matchFormat = useController({ control, name: 'matchFormat' }).field;
  const finalsFormat = useController({ control, name: 'finalsMatchFormat' }).field;
  const rankingRule = useController({ control, name: 'rankingRule' }).field;
  const { contestKind, usesRankingRule, pairing, listBracketFixtures } = STAGE_MODULES[stage.kind];
  const finalsScope = pairing === 'byHand' ? 'final' : 'lastRounds';

  const save = handleSubmit(
    (fields) => applyEdits({ type: 'editStage', stageId: stage.id, fields }) && onClose(),
  );

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={isDirty}
      title={getStageTitle(t, stage)}
      footer={<SheetActions onDone={save} />}
    >
      <ControlRow>
        <FormText
          grow
          control={control}
          name="name"
          label={t('editor.itemName')}
          placeholder={getStageTitle(t, { ...stage, name: '' })}
          autoCapitalize="words"
        />
        <FormNumber
          grow
          control={control}
          name="matchMinutes"
          label={t('editor.matchMinutes')}
          stepper={{ ...MATCH_MINUTES, step: 5 }}
        />
      </ControlRow>
      {contestKind === 'match' && (
        <FormatEditor fixedDiscipline value={matchFormat.value} onChange={matchFormat.onChange} />
      )}
      {listBracketFixtures && (
        <SwitchRow
          label={t(`editor.ownFormat.${finalsScope}`)}
          value={finalsFormat.value !== null}
          onChange={(isOn) => finalsFormat.onChange(isOn ? matchFormat.value : null)}
        />
      )}
      {listBracketFixtures && finalsFormat.value && (
        <FormatEditor
          fixedDiscipline
          label={t(`tournament.laterStage.${finalsScope}`)}
          value={finalsFormat.value}
          onChange={finalsFormat.onChange}
        />
      )}
      {usesRankingRule && (
        <RankingRuleField value={rankingRule.value} onChange={rankingRule.onChange} />
      )}
    </Sheet>
  );
}
