import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { attempt, confirm, Divider, ListRow, Sheet } from '@/components/ui';
import { passLinkForApp } from '@/lib/account/passLink';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { PassStatus } from './PassStatus';

export function CourtMenu({ secret, onClose }: { secret: string; onClose: () => void }) {
  const { t } = useWords();
  const { passes } = useStores();

  async function leave() {
    const agreed = await confirm({
      title: t('pass.leave'),
      message: t('pass.leaveMessage'),
      confirmLabel: t('pass.leave'),
    });
    if (agreed && (await attempt(t, passes.leave()))) router.dismissTo('/');
  }

  return (
    <Sheet open onClose={onClose} title={t('pass.single')}>
      <PassStatus />
      <Divider />
      {Platform.OS === 'web' && (
        <ListRow
          icon="phone-portrait-outline"
          title={t('pass.openInApp')}
          onPress={() => openURL(passLinkForApp(secret))}
        />
      )}
      <ListRow icon="log-out-outline" tone="live" title={t('pass.leave')} onPress={leave} />
    </Sheet>
  );
}
