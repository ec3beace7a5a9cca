import { setStringAsync } from 'expo-clipboard';
import { toast } from '@/components/ui';
import type { Translate } from '@/lib/i18n/translate';

export async function copyLink(t: Translate, link: string) {
  if (await setStringAsync(link)) toast(t('publish.copied'), 'success');
  else toast(t('publish.notCopied'), 'error');
}
