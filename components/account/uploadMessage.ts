import type { Translate } from '@/lib/i18n/translate';
import type { useGuestData } from '@/store/accountHooks';

/** Counts the guest's records, and says what uploading them does. */
export function getUploadMessage(t: Translate, guestData: ReturnType<typeof useGuestData>) {
  const message = t('account.upload.message', guestData);
  return guestData.ruleSets > 0 ? `${t('account.upload.ruleSets', guestData)} ${message}` : message;
}
