import { Button, Icon, IconButton, ListRow, Notice } from '@/components/ui';
import { formatTime } from '@/lib/i18n/format';
import { useWords } from '@/lib/i18n/useWords';
import type { SyncStatus } from '@/lib/sync/status';
import { useStores } from '@/store/StoresProvider';

const PHASES = {
  synced: { name: 'cloud-done-outline', tone: 'fine' },
  syncing: { name: 'cloud-upload-outline', tone: 'violet' },
  retrying: { name: 'cloud-offline-outline', tone: 'accent' },
  offline: { name: 'cloud-offline-outline', tone: 'muted' },
  paused: { name: 'pause-circle-outline', tone: 'live' },
} as const;

export function SyncStatusRow({ status }: { status: SyncStatus }) {
  const { t, language } = useWords();
  const { sync } = useStores();
  const { phase, pendingEvents, pendingRecords, lastSyncedAt, rejected } = status;
  const title = t(`sync.phase.${phase}`);

  return (
    <>
      <ListRow
        leading={<Icon size={22} {...PHASES[phase]} />}
        title={title}
        subtitle={[
          t('sync.pendingEvents', { count: pendingEvents }),
          pendingRecords > 0 && t('sync.pendingRecords', { count: pendingRecords }),
          lastSyncedAt && t('sync.lastSynced', { time: formatTime(language, lastSyncedAt) }),
        ]
          .filter(Boolean)
          .join('\n')}
        trailing={
          <IconButton
            icon="refresh"
            label={t('sync.now')}
            disabledReason={(phase === 'offline' || phase === 'paused') && title}
            onPress={sync.syncNow}
          />
        }
      />
      {rejected.length > 0 && (
        <Notice
          kind="warning"
          title={t('sync.setAsideTitle')}
          message={t('sync.setAside', { names: rejected.map(({ name }) => name).join(', ') })}
        >
          <Button label={t('common.retry')} onPress={sync.retryRejected} />
        </Notice>
      )}
    </>
  );
}
