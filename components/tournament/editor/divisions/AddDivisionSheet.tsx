import { useFormState } from 'react-hook-form';
import * as z from 'zod';
import { Button, FormText, Sheet, Text } from '@/components/ui';
import { nameSchema } from '@/core/schemas/common';
import { fold } from '@/core/team/fold';
import { createAddDivisionEdit } from '@/core/tournament/draft/divisions';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { useDraft } from '../useDraft';

/** Also asks for the name of the first division, which needs none while it is the only one. */
export function AddDivisionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useWords();
  const { newId } = useStores();
  const { draft, division, applyEdits, selectDivision } = useDraft();
  const otherNames = draft.divisions.filter((other) => other !== division).map(({ name }) => name);
  const schema = z
    .object({ currentName: nameSchema, name: nameSchema })
    .refine(
      ({ currentName, name }) => ![currentName, ...otherNames].map(fold).includes(fold(name)),
      {
        path: ['name'],
        params: { text: 'paste.reasons.nameTaken' },
      },
    );
  const { control, handleSubmit } = useSchemaForm(schema, { currentName: division.name, name: '' });
  const { isDirty } = useFormState({ control });

  const save = handleSubmit(({ currentName, name }) => {
    const id = newId();
    const isAdded = applyEdits(
      { type: 'editDivision', divisionId: division.id, fields: { name: currentName } },
      createAddDivisionEdit(draft, id, name),
    );
    if (!isAdded) return;
    onClose();
    selectDivision(id);
  });

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={isDirty}
      title={t('editor.division.add')}
      footer={<Button variant="primary" label={t('common.add')} onPress={save} />}
    >
      <Text tone="muted">{t('editor.division.hint')}</Text>
      {(otherNames.length === 0 || !division.name) && (
        <FormText
          control={control}
          name="currentName"
          label={t('editor.division.currentName')}
          hint={t('organizer.teamCount', { count: division.teams.length })}
          autoCapitalize="words"
        />
      )}
      <FormText
        control={control}
        name="name"
        label={t('editor.division.newName')}
        autoCapitalize="words"
      />
    </Sheet>
  );
}
