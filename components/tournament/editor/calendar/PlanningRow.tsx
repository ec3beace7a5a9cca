import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { FormNumber, ListRow, Sheet, SwitchRow } from '@/components/ui';
import { MAX_MATCHES_PER_DATE, MAX_REST_MINUTES, planningSchema } from '@/core/schemas/calendar';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { getPlanningText } from '@/lib/i18n/editorWords';
import { useWords } from '@/lib/i18n/useWords';
import { SheetActions } from '../SheetActions';
import { useDraft } from '../useDraft';

export function PlanningRow() {
  const { t } = useWords();
  const { planning } = useDraft().draft;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="flag-outline"
        title={t('editor.planning.title')}
        subtitle={getPlanningText(t, planning)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PlanningSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function PlanningSheet({ onClose }: { onClose: () => void }) {
  const { t } = useWords();
  const { draft, applyEdits } = useDraft();
  const { control, handleSubmit } = useSchemaForm(planningSchema, draft.planning);
  const { isDirty } = useFormState({ control });
  const hasDuty = useController({ control, name: 'hasDuty' }).field;
  const groupsKeepCourts = useController({ control, name: 'groupsKeepCourts' }).field;
  const save = handleSubmit((fields) => applyEdits({ type: 'editPlanning', fields }) && onClose());

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={isDirty}
      title={t('editor.planning.title')}
      footer={<SheetActions onDone={save} />}
    >
      <SwitchRow
        label={t('editor.planning.hasDuty')}
        hint={t('editor.planning.hasDutyHint')}
        value={hasDuty.value}
        onChange={hasDuty.onChange}
      />
      {!draft.season?.usesHomeHalls && (
        <SwitchRow
          label={t('editor.planning.groupsKeepCourts')}
          value={groupsKeepCourts.value}
          onChange={groupsKeepCourts.onChange}
        />
      )}
      <FormNumber
        control={control}
        name="restMinutes"
        label={t('editor.planning.restMinutes')}
        stepper={{ min: 0, max: MAX_REST_MINUTES, step: 5 }}
      />
      <FormNumber
        control={control}
        name="matchesPerDate"
        label={t('editor.planning.matchesPerDate')}
        placeholder={t('editor.planning.noLimit')}
        stepper={{ min: 1, max: MAX_MATCHES_PER_DATE }}
      />
    </Sheet>
  );
}
