import { attempt, Button, confirm, Notice } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { useDevice } from '@/store/useDevice';

export function UnreadableNotice() {
  const { t } = useWords();
  const { device } = useStores();
  const count = useDevice().unreadableCount;
  if (count === 0) return null;

  async function discard() {
    const agreed = await confirm({
      title: t('settings.discardUnreadable'),
      message: t('settings.discardUnreadableMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) await attempt(t, device.discardUnreadable());
  }

  return (
    <Notice kind="warning" message={t('settings.unreadable', { count })}>
      <Button label={t('settings.discardUnreadable')} onPress={discard} />
    </Notice>
  );
}
