import { useController, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod';
import { ColourPicker, ControlRow, FormNumber, FormText, Select, Sheet } from '@/components/ui';
import { colourSchema, idSchema } from '@/core/schemas/common';
import type { Entrant } from '@/core/schemas/tournament';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { listTransferEdits } from '@/core/tournament/draft/divisions';
import { createEntrantNameSchema } from '@/core/tournament/entrants';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useWords } from '@/lib/i18n/useWords';
import { SchedulingRows } from '../teams/SchedulingRows';
import { moveItem } from './listEdits';
import { SheetActions } from './SheetActions';
import { useDraft } from './useDraft';

export function SeedSheet({ team, onClose }: { team: Entrant; onClose: () => void }) {
  const { t } = useWords();
  const { draft, division, applyEdits } = useDraft();
  const teamIds = division.teams.map(({ id }) => id);
  const seedIndex = teamIds.indexOf(team.id);
  const seeds = { min: 1, max: teamIds.length };
  const schema = z.object({
    name: createEntrantNameSchema(team, division.teams),
    colour: colourSchema,
    seed: z.int().min(seeds.min).max(seeds.max),
    divisionId: idSchema,
  });
  const { control, handleSubmit } = useSchemaForm(schema, {
    name: team.name,
    colour: team.colour,
    seed: seedIndex + 1,
    divisionId: division.id,
  });
  const { isDirty } = useFormState({ control });
  const colourField = useController({ control, name: 'colour' }).field;
  const divisionField = useController({ control, name: 'divisionId' }).field;
  const applyAndClose = (...edits: TournamentEdit[]) => applyEdits(...edits) && onClose();

  const save = handleSubmit(({ seed, divisionId, ...fields }) =>
    divisionId === division.id
      ? applyAndClose(
          { type: 'editTeam', teamId: team.id, fields },
          { type: 'setSeeding', divisionId, teamIds: moveItem(teamIds, seedIndex, seed - 1) },
        )
      : applyAndClose(...listTransferEdits({ ...team, ...fields }, divisionId)),
  );

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={isDirty}
      title={team.name}
      footer={
        <SheetActions
          onDone={save}
          onRemove={() => applyAndClose({ type: 'removeTeam', teamId: team.id })}
        />
      }
    >
      <FormText control={control} name="name" label={t('team.name')} autoCapitalize="words" />
      <ControlRow>
        {divisionField.value === division.id && (
          <FormNumber grow control={control} name="seed" label={t('editor.seed')} stepper={seeds} />
        )}
        {draft.divisions.length > 1 && (
          <Select
            grow
            label={t('dashboard.division')}
            options={draft.divisions.map(({ id, name }) => ({ value: id, label: name }))}
            value={divisionField.value}
            onChange={divisionField.onChange}
          />
        )}
      </ControlRow>
      <View>
        <SchedulingRows tournament={draft} team={team} onSave={(edits) => applyEdits(...edits)} />
      </View>
      <ColourPicker
        label={t('team.colour')}
        value={colourField.value}
        onChange={colourField.onChange}
      />
    </Sheet>
  );
}
