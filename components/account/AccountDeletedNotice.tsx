import { attempt, Button, Notice } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useDeletionNotice } from '@/store/accountHooks';
import { useStores } from '@/store/StoresProvider';

/** Says that another device deleted the account, until dismissed. */
export function AccountDeletedNotice() {
  const { t } = useWords();
  const { account } = useStores();
  const notice = useDeletionNotice();
  if (!notice) return null;
  const lines = [t('account.deletedElsewhere.message')];
  const count = notice.keptMatchCount;
  if (count > 0) lines.push(t('account.deletedElsewhere.kept', { count }));
  return (
    <Notice kind="warning" title={t('account.deletedElsewhere.title')} message={lines.join(' ')}>
      <Button
        label={t('sync.dismiss')}
        onPress={() => attempt(t, account.dismissDeletionNotice())}
      />
    </Notice>
  );
}
