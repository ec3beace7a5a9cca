import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { attempt, confirm, Divider, ListRow, Sheet } from '@/components/ui';
import type { Pass } from '@/core/schemas/pass';
import { passLinkForApp } from '@/lib/account/passLink';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { PassStatus } from './PassStatus';

export function RemovePassRow({ pass }: { pass: Pass }) {
  const { t } = useWords();
  const { passes } = useStores();

  async function removePass() {
    const isConfirmed = await confirm({
      title: t('pass.remove'),
      message: t('pass.removeMessage'),
      confirmLabel: t('pass.remove'),
    });
    if (!isConfirmed) return;
    // First, or this screen would show the next pass in between.
    router.dismissTo('/');
    await attempt(t, passes.remove(pass.secret));
  }

  return (
    <ListRow icon="log-out-outline" tone="live" title={t('pass.remove')} onPress={removePass} />
  );
}

export function PassMenu({ pass, onClose }: { pass: Pass; onClose: () => void }) {
  const { t } = useWords();
  return (
    <Sheet open onClose={onClose} title={t(`pass.kind.${pass.kind}`)}>
      <PassStatus pass={pass} />
      <Divider />
      {Platform.OS === 'web' && (
        <ListRow
          icon="phone-portrait-outline"
          title={t('pass.openInApp')}
          onPress={() => openURL(passLinkForApp(pass.secret))}
        />
      )}
      <RemovePassRow pass={pass} />
    </Sheet>
  );
}
