import { Notice } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useSyncBlocker } from '@/store/syncHooks';

export const BLOCKER_TEXTS = {
  storageFull: 'sync.storageFull',
  quotaExceeded: 'failure.quotaExceeded',
  updateRequired: 'sync.updateRequired',
} as const;

/** Says what the user must do for sync to finish. */
export function SyncBlockerNotice() {
  const { t } = useWords();
  const blocker = useSyncBlocker();
  if (!blocker) return null;
  return (
    <Notice kind="warning" title={t(`sync.phase.${blocker}`)} message={t(BLOCKER_TEXTS[blocker])} />
  );
}
