import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useGuestData } from '@/store/accountHooks';
import { UploadButton } from './UploadButton';
import { getUploadMessage } from './uploadMessage';

/** `returnTo` began in an address, so it may lead to a screen of the app and nowhere else. */
const OWN_SCREEN = /^(\/[\w-]+)+$/;

/** Offers to upload the guest's records, if there are any, and goes back to where sign-in began. */
export function AfterSignIn({ returnTo = '' }: { returnTo?: string }) {
  const { t } = useWords();
  const guestData = useGuestData();
  const [declined, setDeclined] = useState(false);
  const isDone = declined || guestData.total === 0;

  useEffect(() => {
    if (isDone) router.dismissTo(OWN_SCREEN.test(returnTo) ? returnTo : '/');
  }, [isDone, returnTo]);

  if (isDone) return <Screen />;
  return (
    <Screen title={t('account.signedIn')} onBack={() => setDeclined(true)}>
      <EmptyState
        icon="cloud-upload-outline"
        title={t('account.upload.title')}
        message={getUploadMessage(t, guestData)}
      >
        <UploadButton />
        <Button label={t('account.upload.decline')} onPress={() => setDeclined(true)} />
      </EmptyState>
    </Screen>
  );
}
