import { ListRow } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';

export function CloseGapsRow({ onApplied }: { onApplied: () => void }) {
  const { t } = useWords();
  const { confirmEdits } = useTournamentEdit(useScope().tournament.id);
  const title = t('dashboard.closeGaps');

  async function closeGaps() {
    const question = {
      title,
      message: t('dashboard.closeGapsHint'),
      confirmLabel: t('common.continue'),
    };
    if (await confirmEdits([{ type: 'closeGaps' }], question)) onApplied();
  }

  return <ListRow icon="contract-outline" title={title} trailing={null} onPress={closeGaps} />;
}
