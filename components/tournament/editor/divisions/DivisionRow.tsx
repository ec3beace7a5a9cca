import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import * as z from 'zod';
import { confirm, FormText, Sheet } from '@/components/ui';
import { courtIdsSchema } from '@/core/schemas/calendar';
import { listRemoveDivisionEdits } from '@/core/tournament/draft/divisions';
import { createEntrantNameSchema } from '@/core/tournament/entrants';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { getCourtChoiceText } from '@/lib/i18n/editorWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { CourtChoice } from '../CourtChoice';
import { SettingsCard } from '../SettingsCard';
import { SheetActions } from '../SheetActions';
import { useDraft } from '../useDraft';

/** Opens the name and the courts of the selected division. */
export function DivisionRow() {
  const { t } = useWords();
  const { draft, division } = useDraft();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsCard
        label={t('dashboard.division')}
        title={division.name}
        subtitle={dotted(
          t('organizer.teamCount', { count: division.teams.length }),
          getCourtChoiceText(t, draft, division.courtIds),
        )}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DivisionSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function DivisionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useWords();
  const { draft, division, applyEdits } = useDraft();
  const { id: divisionId, name, courtIds, teams } = division;
  const schema = z.object({
    name: createEntrantNameSchema(division, draft.divisions),
    courtIds: courtIdsSchema,
  });
  const { control, handleSubmit } = useSchemaForm(schema, { name, courtIds });
  const { isDirty } = useFormState({ control });
  const courtsField = useController({ control, name: 'courtIds' }).field;

  const save = handleSubmit(
    (fields) => applyEdits({ type: 'editDivision', divisionId, fields }) && onClose(),
  );

  async function removeDivision() {
    const isConfirmed =
      teams.length === 0 ||
      (await confirm({
        title: t('editor.division.removeTitle', { name }),
        message: t('editor.division.removeMessage'),
        confirmLabel: t('editor.remove'),
        destructive: true,
      }));
    if (isConfirmed && applyEdits(...listRemoveDivisionEdits(draft, divisionId))) onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={isDirty}
      title={t('dashboard.division')}
      footer={<SheetActions onDone={save} onRemove={removeDivision} />}
    >
      <FormText control={control} name="name" label={t('editor.itemName')} autoCapitalize="words" />
      <CourtChoice value={courtsField.value} onChange={courtsField.onChange} />
    </Sheet>
  );
}
