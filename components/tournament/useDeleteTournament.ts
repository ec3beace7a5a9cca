import { attempt, confirm } from '@/components/ui';
import type { Tournament } from '@/core/schemas/tournament';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';

/** Returns a function that asks for confirmation, deletes a tournament and then calls `onDeleted`. */
export function useDeleteTournament(onDeleted: () => void) {
  const { t } = useWords();
  const { tournaments } = useStores();

  return async ({ id, name, isDrawn }: Tournament) => {
    const confirmed = await confirm({
      title: t('dashboard.deleteTitle', { name }),
      message: t(isDrawn ? 'dashboard.deleteMessage' : 'editor.deleteDraftMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed && (await attempt(t, tournaments.remove(id)))) onDeleted();
  };
}
