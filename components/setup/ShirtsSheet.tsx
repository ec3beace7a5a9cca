import { useFormState } from 'react-hook-form';
import { Button, Sheet, Text } from '@/components/ui';
import type { TeamEntry } from '@/core/schemas/matchDraft';
import { applyShirtNumbers, matchShirtsSchema } from '@/core/team/shirtNumbers';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { personText } from '@/lib/i18n/matchWords';
import { useWords } from '@/lib/i18n/useWords';
import { NumberRow } from './NumberRow';

type Props = { team: TeamEntry; onChange: (team: TeamEntry) => void; onClose: () => void };

/** Edits the shirt numbers of `team` for one match. The saved team is not modified. */
export function ShirtsSheet({ team, onChange, onClose }: Props) {
  const { t } = useWords();
  const { control, handleSubmit } = useSchemaForm(matchShirtsSchema, {
    shirts: team.players.map(({ number }) => number),
  });
  const { isDirty } = useFormState({ control });

  const saveShirts = handleSubmit(({ shirts }) => {
    if (isDirty) onChange({ ...team, ...applyShirtNumbers(team, shirts), hasOwnRoster: true });
    onClose();
  });

  return (
    <Sheet
      open
      dirty={isDirty}
      onClose={onClose}
      title={t('setup.shirts')}
      subtitle={team.name}
      footer={<Button variant="primary" label={t('common.done')} onPress={saveShirts} />}
    >
      <Text tone="muted">{t('setup.shirtsHint')}</Text>
      {team.players.map(({ id, name, number }, index) => (
        <NumberRow
          key={id}
          control={control}
          name={`shirts.${index}`}
          deps="shirts"
          label={name || personText(t, number)}
        />
      ))}
    </Sheet>
  );
}
