import { Card, Divider, ListRow, Notice, SectionTitle, Text } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useAccount, useGuestData } from '@/store/accountHooks';
import { useSyncStatus } from '@/store/syncHooks';
import { AccountDeletedNotice } from './AccountDeletedNotice';
import { LeaveAccount } from './LeaveAccount';
import { SignInPrompt } from './SignInPrompt';
import { SyncStatusRow } from './SyncStatusRow';
import { UploadButton } from './UploadButton';
import { getUploadMessage } from './uploadMessage';

export function AccountSection() {
  const { t } = useWords();
  const account = useAccount();
  const status = useSyncStatus('account');
  const guestData = useGuestData();
  const [title = t('account.signedIn'), subtitle] = [account?.name, account?.email].flatMap(
    (line) => line || [],
  );

  return (
    <>
      <SectionTitle title={t('account.title')} />
      <AccountDeletedNotice />
      {account && status ? (
        <Card>
          <ListRow icon="person-circle-outline" title={title} subtitle={subtitle} />
          <Divider />
          <SyncStatusRow status={status} />
          {status.phase === 'paused' && <SignInPrompt message={t('sync.paused.account')} />}
          {guestData.total > 0 && (
            <Notice title={t('account.upload.title')} message={getUploadMessage(t, guestData)}>
              <UploadButton />
            </Notice>
          )}
          <LeaveAccount hasUnsent={status.hasUnsent} />
        </Card>
      ) : (
        <Card>
          <Text tone="muted">{t('account.guestHint')}</Text>
          <SignInPrompt />
        </Card>
      )}
    </>
  );
}
