import { useState } from 'react';
import { Button, Icon, Notice, Sheet, Text, useAnnouncement } from '@/components/ui';
import { MAX_HEADER_FONT_SCALE } from '@/constants/type';
import { useWords } from '@/lib/i18n/useWords';
import { useHasUnsentChanges } from '@/store/matchHooks';
import { SignInPrompt } from './SignInPrompt';
import { useUploadBlocker, type UploadBlocker } from './useUploadBlocker';

/** Says why the result of match `id` does not go up, with the way on. */
export function UploadBlockerNotice({ id }: { id: string }) {
  const { t } = useWords();
  const blocker = useUploadBlocker(id);
  const hasUnsent = useHasUnsentChanges(id);
  if (!blocker || (blocker.kind !== 'redrawn' && !hasUnsent)) return null;
  return (
    <Notice
      kind="error"
      title={t(`unsent.${blocker.kind}.title`)}
      message={t(`unsent.${blocker.kind}.message`, blocker)}
    >
      {blocker.kind === 'signedOut' && <SignInPrompt />}
    </Notice>
  );
}

/** One line for a scoreboard. A tap gives the reason and the way on. */
export function UploadBlockerBanner({ blocker }: { blocker: UploadBlocker }) {
  const { t } = useWords();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`unsent.${blocker.kind}.title`);
  const closeSheet = () => setIsOpen(false);
  useAnnouncement(title);
  return (
    <>
      <Button
        variant="danger"
        icon="alert-circle"
        label={title}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="chevron-forward" size={18} tone="live" />
      </Button>
      <Sheet open={isOpen} onClose={closeSheet} title={title}>
        <Text>{t(`unsent.${blocker.kind}.message`, blocker)}</Text>
        {blocker.kind === 'signedOut' && <SignInPrompt onLeave={closeSheet} />}
        <Button label={t('sync.dismiss')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
