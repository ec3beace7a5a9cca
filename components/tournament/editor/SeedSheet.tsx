import { useController, useFormState } from 'react-hook-form';
import * as z from 'zod';
import { Button, ColourPicker, FormNumber, FormText, Row, Sheet } from '@/components/ui';
import { colourSchema } from '@/core/schemas/common';
import type { Entrant } from '@/core/schemas/tournament';
import { createEntrantNameSchema } from '@/core/tournament/entrants';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useWords } from '@/lib/i18n/useWords';

type Props = {
  team: Entrant;
  teams: Entrant[];
  /** A fixture made by hand names it. */
  isNeeded: boolean;
  onSave: (team: Entrant, index: number) => void;
  onRemove: () => void;
  onClose: () => void;
};

export function SeedSheet({ team, teams, isNeeded, onSave, onRemove, onClose }: Props) {
  const { t } = useWords();
  const seeds = { min: 1, max: teams.length };
  const schema = z.object({
    name: createEntrantNameSchema(team, teams),
    colour: colourSchema,
    seed: z.int().min(seeds.min).max(seeds.max),
  });
  const { control, handleSubmit } = useSchemaForm(schema, {
    name: team.name,
    colour: team.colour,
    seed: teams.findIndex(({ id }) => id === team.id) + 1,
  });
  const { isDirty } = useFormState({ control });
  const { value, onChange } = useController({ control, name: 'colour' }).field;

  const save = handleSubmit(({ seed, ...badge }) => {
    onSave({ ...team, ...badge }, seed - 1);
    onClose();
  });

  function remove() {
    onRemove();
    onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={isDirty}
      title={team.name}
      footer={
        <Row>
          <Button
            grow
            variant="danger"
            label={t('editor.remove')}
            disabledReason={isNeeded && t('editor.inFixture')}
            onPress={remove}
          />
          <Button grow variant="primary" label={t('common.done')} onPress={save} />
        </Row>
      }
    >
      <FormText control={control} name="name" label={t('team.name')} autoCapitalize="words" />
      <FormNumber control={control} name="seed" label={t('editor.seed')} stepper={seeds} />
      <ColourPicker label={t('team.colour')} value={value} onChange={onChange} />
    </Sheet>
  );
}
