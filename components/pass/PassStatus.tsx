import { SyncStatusRow } from '@/components/account/SyncStatusRow';
import { Notice } from '@/components/ui';
import type { Pass } from '@/core/schemas/pass';
import { useWords } from '@/lib/i18n/useWords';
import { getPassRole } from '@/store/owners';
import { useEndedSecrets } from '@/store/passHooks';
import { useSyncStatus } from '@/store/syncHooks';

export function PassStatus({ pass, warningsOnly }: { pass: Pass; warningsOnly?: boolean }) {
  const { t } = useWords();
  const status = useSyncStatus(getPassRole(pass.tournamentId));
  const hasEnded = useEndedSecrets().includes(pass.secret);
  if (!status) return null;
  if (hasEnded) return <Notice kind="warning" message={t('unsent.passEnded.message')} />;
  if (status.uncoveredEvents > 0) {
    const textKey = pass.kind === 'court' ? 'pass.moved' : 'pass.uncovered';
    return <Notice kind="warning" message={t(textKey)} />;
  }
  return !warningsOnly && <SyncStatusRow status={status} />;
}
