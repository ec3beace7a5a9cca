import { IconButton } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useTournamentItem } from '@/store/tournamentHooks';
import { useDeleteTournament } from '../useDeleteTournament';

/** Renders nothing until the draft with `id` has been saved. */
export function DeleteDraftButton({ id, onDeleted }: { id: string; onDeleted: () => void }) {
  const { t } = useWords();
  const draft = useTournamentItem(id)?.record;
  const deleteTournament = useDeleteTournament(onDeleted);
  if (!draft) return null;
  return (
    <IconButton
      icon="trash-outline"
      tone="live"
      label={t('dashboard.delete')}
      onPress={() => deleteTournament(draft)}
    />
  );
}
