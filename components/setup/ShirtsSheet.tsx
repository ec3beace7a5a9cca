import { useFormState } from 'react-hook-form';
import * as z from 'zod';
import { Button, Sheet, Text } from '@/components/ui';
import { shirtNumberSchema } from '@/core/schemas/team';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { personText } from '@/lib/i18n/matchWords';
import { useWords } from '@/lib/i18n/useWords';
import { NumberRow } from './NumberRow';
import type { TeamEntry } from './setupForm';

const shirtsSchema = z.object({
  shirts: z.array(shirtNumberSchema.nullable()).superRefine((shirts, context) => {
    for (const [index, player] of shirts.entries()) {
      if (player === null || shirts.indexOf(player) === index) continue;
      const params = { text: 'refusal.numberTaken', player };
      context.addIssue({ code: 'custom', path: [index], params });
    }
  }),
});

type Props = { team: TeamEntry; onChange: (team: TeamEntry) => void; onClose: () => void };

/** Who plays today and in which shirt. It needs no right to edit the saved team. */
export function ShirtsSheet({ team, onChange, onClose }: Props) {
  const { t } = useWords();
  const before = team.players.map(({ number }) => number);
  const { control, handleSubmit } = useSchemaForm(shirtsSchema, { shirts: before });
  const { isDirty } = useFormState({ control });

  const save = handleSubmit(({ shirts }) => {
    const players = team.players.flatMap((player, index) => {
      const number = shirts[index] ?? null;
      return number === null ? [] : { ...player, number };
    });
    const captain = shirts[before.findIndex((number) => number === team.captain)] ?? null;
    onChange({ ...team, players, captain });
    onClose();
  });

  return (
    <Sheet
      open
      dirty={isDirty}
      onClose={onClose}
      title={t('setup.shirts')}
      subtitle={team.name}
      footer={<Button variant="primary" label={t('common.done')} onPress={save} />}
    >
      <Text tone="muted">{t('setup.shirtsHint')}</Text>
      {team.players.map(({ id, name, number }, index) => (
        <NumberRow
          key={id}
          control={control}
          name={`shirts.${index}`}
          label={name || personText(t, number)}
        />
      ))}
    </Sheet>
  );
}
