import { SignInPrompt } from '@/components/account/SignInPrompt';
import { Sheet } from '@/components/ui';
import type { Publishable } from '@/lib/api/syncApi';
import { useWords } from '@/lib/i18n/useWords';
import { useSyncStatus } from '@/store/syncHooks';
import { PublishControls } from './PublishControls';

type Props = { entity: Publishable; id: string; onClose: () => void };

/** Open while mounted. */
export function PublishSheet({ entity, id, onClose }: Props) {
  const { t } = useWords();
  const sync = useSyncStatus('account');
  return (
    <Sheet open onClose={onClose} title={t('publish.title')}>
      {sync && sync.phase !== 'paused' ? (
        <PublishControls entity={entity} id={id} />
      ) : (
        <SignInPrompt
          message={t(sync ? 'sync.paused.account' : 'publish.guest')}
          onLeave={onClose}
        />
      )}
    </Sheet>
  );
}
