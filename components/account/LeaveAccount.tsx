import { useTransition } from 'react';
import { attempt, Button, confirm, Row, toast } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { useIsOnline } from '@/store/syncHooks';
import { offerProviderSignOut } from './offerProviderSignOut';

export function LeaveAccount({ hasUnsent }: { hasUnsent: boolean }) {
  const { t } = useWords();
  const { account, serverUrl } = useStores();
  const online = useIsOnline();
  const [deleting, run] = useTransition();

  async function signOut() {
    const agreed = await confirm({
      title: t('account.signOutTitle'),
      message: t(hasUnsent ? 'account.signOutUnsent' : 'account.signOutMessage'),
      confirmLabel: t('account.signOut'),
    });
    if (agreed && (await attempt(t, account.signOut()))) await offerProviderSignOut(t, serverUrl);
  }

  async function deleteAccount() {
    const agreed = await confirm({
      title: t('account.deleteTitle'),
      message: t('account.deleteMessage'),
      confirmLabel: t('account.delete'),
      destructive: true,
    });
    if (!agreed) return;
    run(async () => {
      if (!(await attempt(t, account.deleteAccount()))) return;
      toast(t('account.deleted'), 'success');
      void offerProviderSignOut(t, serverUrl);
    });
  }

  return (
    <Row wrap>
      <Button grow icon="log-out-outline" label={t('account.signOut')} onPress={signOut} />
      <Button
        grow
        variant="danger"
        label={t('account.delete')}
        busy={deleting}
        disabledReason={!online && t('failure.unreachable')}
        onPress={deleteAccount}
      />
    </Row>
  );
}
