import { useState } from 'react';
import { Button, Icon } from '@/components/ui';
import { MAX_HEADER_FONT_SCALE } from '@/constants/type';
import type { MatchLog } from '@/core/schemas/event';
import { useWords } from '@/lib/i18n/useWords';
import { ConflictSheet } from './ConflictSheet';
import { useConflictNotice } from './useConflictNotice';

/** One line, since the scoreboard has no more to spare. Nothing without a conflict. */
export function ConflictBanner({ id, log }: { id: string; log: MatchLog }) {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const notice = useConflictNotice(log);
  if (!notice && open) setOpen(false);
  if (!notice) return null;
  return (
    <>
      <Button
        variant="danger"
        icon="git-compare-outline"
        label={t(notice.acceptOverrule ? 'conflict.overruled' : 'conflict.banner')}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        onPress={() => setOpen(true)}
      >
        <Icon name="chevron-forward" size={18} tone="live" />
      </Button>
      {open && <ConflictSheet id={id} log={log} {...notice} onClose={() => setOpen(false)} />}
    </>
  );
}
