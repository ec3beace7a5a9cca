import { SyncStatusRow } from '@/components/account/SyncStatusRow';
import { Notice } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useSyncStatus } from '@/store/syncHooks';

export function PassStatus({ onlyTrouble }: { onlyTrouble?: boolean }) {
  const { t } = useWords();
  const status = useSyncStatus('pass');
  if (!status) return null;
  if (status.phase === 'paused') return <Notice kind="warning" message={t('sync.paused.pass')} />;
  if (status.uncoveredEvents > 0) return <Notice kind="warning" message={t('pass.moved')} />;
  return !onlyTrouble && <SyncStatusRow status={status} />;
}
