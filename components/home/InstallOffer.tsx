import { useState } from 'react';
import { BackupSection } from '@/components/settings/BackupSection';
import { Card, ListRow, Notice, Sheet } from '@/components/ui';
import { isIosBrowserTab } from '@/lib/browserStorage';
import { useWords } from '@/lib/i18n/useWords';
import { useAccount, useGuestData } from '@/store/accountHooks';
import { useHeldPasses } from '@/store/passHooks';

const STEPS = [
  ['share', 'share-outline'],
  ['add', 'add-circle-outline'],
  ['open', 'apps-outline'],
] as const;

/** Leads a guest in Safari to the Home Screen. An account's or a pass's matches are on the server. */
export function InstallOffer() {
  const { t } = useWords();
  const account = useAccount();
  const hasPass = useHeldPasses().length > 0;
  const { teams, matches } = useGuestData();
  const [isOpen, setIsOpen] = useState(false);
  if (account || hasPass || !isIosBrowserTab()) return null;

  return (
    <>
      <Card>
        <ListRow
          icon="phone-portrait-outline"
          title={t('install.title')}
          subtitle={t('install.reason')}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      <Sheet open={isOpen} onClose={() => setIsOpen(false)} title={t('install.title')}>
        {STEPS.map(([step, icon]) => (
          <ListRow key={step} icon={icon} title={t(`install.steps.${step}`)} />
        ))}
        {teams + matches > 0 && (
          <>
            <Notice message={t('install.moveData')} />
            <BackupSection />
          </>
        )}
      </Sheet>
    </>
  );
}
