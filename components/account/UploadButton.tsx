import { useTransition } from 'react';
import { attempt, Button } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';

export function UploadButton() {
  const { t } = useWords();
  const { account } = useStores();
  const [busy, run] = useTransition();
  return (
    <Button
      variant="primary"
      label={t('account.upload.accept')}
      busy={busy}
      onPress={() => run(async () => void (await attempt(t, account.attachGuestData())))}
    />
  );
}
