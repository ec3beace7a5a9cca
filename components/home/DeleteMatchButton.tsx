import { useDeleteMatch } from '@/components/match/useDeleteMatch';
import { IconButton } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';

export function DeleteMatchButton({ id }: { id: string }) {
  const { t } = useWords();
  const { teams, disabledReason, remove } = useDeleteMatch(id);
  return (
    <IconButton
      icon="trash-outline"
      tone="muted"
      label={t('home.deleteMatch', { teams })}
      disabledReason={disabledReason}
      onPress={remove}
    />
  );
}
