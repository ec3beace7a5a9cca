import { useController, useFormState } from 'react-hook-form';
import * as z from 'zod';
import { Button, ColourPicker, FormText, Sheet } from '@/components/ui';
import { colourSchema } from '@/core/schemas/common';
import { createEntrantNameSchema } from '@/core/tournament/entrants';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';
import type { EntrantProps } from './types';

export function RenameSheet({ division, team, onClose }: EntrantProps) {
  const { t } = useWords();
  const { applyEdits } = useTournamentEdit(useScope().tournament.id);
  const schema = z.object({
    name: createEntrantNameSchema(team, division.teams),
    colour: colourSchema,
  });
  const { control, handleSubmit } = useSchemaForm(schema, { name: team.name, colour: team.colour });
  const { isDirty } = useFormState({ control });
  const { value, onChange } = useController({ control, name: 'colour' }).field;

  const save = handleSubmit(async (fields) => {
    if (await applyEdits([{ type: 'editTeam', teamId: team.id, fields }])) onClose();
  });

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={isDirty}
      title={t('entrant.rename')}
      footer={<Button variant="primary" label={t('common.save')} onPress={save} />}
    >
      <FormText
        control={control}
        name="name"
        label={t('team.name')}
        hint={t('entrant.renameHint')}
        autoCapitalize="words"
      />
      <ColourPicker label={t('team.colour')} value={value} onChange={onChange} />
    </Sheet>
  );
}
