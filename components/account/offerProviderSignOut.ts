import { confirm } from '@/components/ui';
import { keepsProviderSession, openProviderSignOut } from '@/lib/account/signInBrowser';
import type { Translate } from '@/lib/i18n/translate';

/** Asks first, because ending the provider's session also signs the browser out of its other services. */
export async function offerProviderSignOut(t: Translate, serverUrl: string | null) {
  if (!keepsProviderSession || !serverUrl) return;
  const isSharedDevice = await confirm({
    title: t('account.sharedDevice.title'),
    message: t('account.sharedDevice.message'),
    confirmLabel: t('account.sharedDevice.confirm'),
    cancelLabel: t('account.sharedDevice.cancel'),
  });
  if (isSharedDevice) await openProviderSignOut(serverUrl);
}
