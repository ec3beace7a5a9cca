import { useState } from 'react';
import { Button, Icon } from '@/components/ui';
import { openConflict } from '@/core/log/conflict';
import type { MatchLog } from '@/core/schemas/event';
import { useWords } from '@/lib/i18n/useWords';
import { ConflictSheet } from './ConflictSheet';

/** One line, since the scoreboard has no more to spare. Nothing without a conflict. */
export function ConflictBanner({ id, log }: { id: string; log: MatchLog }) {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const conflict = openConflict(log);
  if (!conflict && open) setOpen(false);
  if (!conflict) return null;
  return (
    <>
      <Button
        variant="danger"
        icon="git-compare-outline"
        label={t('conflict.banner')}
        onPress={() => setOpen(true)}
      >
        <Icon name="chevron-forward" size={18} tone="live" />
      </Button>
      {open && (
        <ConflictSheet id={id} log={log} conflict={conflict} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
