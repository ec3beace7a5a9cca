import { attempt, Button, Icon, IconButton, ListRow, Notice } from '@/components/ui';
import { formatTime } from '@/lib/i18n/format';
import { useWords } from '@/lib/i18n/useWords';
import type { SyncStatus } from '@/lib/sync/status';
import { useStores } from '@/store/StoresProvider';
import { BLOCKER_TEXTS } from './SyncBlockerNotice';

const PHASE_ICONS = {
  synced: { name: 'cloud-done-outline', tone: 'fine' },
  syncing: { name: 'cloud-upload-outline', tone: 'violet' },
  retrying: { name: 'cloud-offline-outline', tone: 'accent' },
  offline: { name: 'cloud-offline-outline', tone: 'muted' },
  paused: { name: 'pause-circle-outline', tone: 'live' },
} as const;

const BLOCKER_ICON = { name: 'alert-circle-outline', tone: 'accent' } as const;

export function SyncStatusRow({ status }: { status: SyncStatus }) {
  const { t, language } = useWords();
  const { sync } = useStores();
  const { phase, blocker, hasEvicted, pendingEvents, pendingRecords, lastSyncedAt, rejected } =
    status;

  return (
    <>
      <ListRow
        leading={<Icon size={22} {...(blocker ? BLOCKER_ICON : PHASE_ICONS[phase])} />}
        title={t(`sync.phase.${blocker ?? phase}`)}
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
            onPress={() => attempt(t, sync.forceSync())}
          />
        }
      />
      {blocker && <Notice kind="warning" message={t(BLOCKER_TEXTS[blocker])} />}
      {hasEvicted && blocker !== 'storageFull' && (
        <Notice title={t('sync.phase.storageFull')} message={t('sync.evicted')} />
      )}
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
