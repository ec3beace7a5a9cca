import * as z from 'zod';
import { Button, FormNumber, Sheet } from '@/components/ui';
import { shirtNumbers } from '@/core/match/roster';
import type { MatchTeam } from '@/core/schemas/setup';
import { shirtNumberSchema } from '@/core/schemas/team';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useWords } from '@/lib/i18n/useWords';

const formSchema = z.object({ number: shirtNumberSchema });

type Props = { team: MatchTeam; onAdd: (number: number) => void; onClose: () => void };

export function AddNumberSheet({ team, onAdd, onClose }: Props) {
  const { t } = useWords();
  const { control, handleSubmit, setError } = useSchemaForm(formSchema, {});

  const addNumber = handleSubmit(({ number }) => {
    if (shirtNumbers(team).includes(number)) {
      setError('number', { message: t('refusal.numberTaken', { player: number }) });
      return;
    }
    onAdd(number);
    onClose();
  });

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('lineup.addNumber')}
      subtitle={team.name}
      footer={<Button variant="primary" label={t('common.add')} onPress={addNumber} />}
    >
      <FormNumber
        control={control}
        name="number"
        label={t('match.latePlayer.number')}
        maxLength={2}
        autoFocus
        onSubmitEditing={() => addNumber()}
      />
    </Sheet>
  );
}
