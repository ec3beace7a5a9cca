import { useState, type ReactNode } from 'react';
import { PendingBadge } from '@/components/account/PendingBadge';
import { PublishSheet } from '@/components/publish/PublishSheet';
import { Header, IconButton } from '@/components/ui';
import { useElapsed } from '@/lib/hooks/useElapsed';
import { clockText } from '@/lib/i18n/clockText';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchItem } from '@/store/matchHooks';
import { useIsByPass } from '@/store/tournamentHooks';

const MINUTE_MS = 60_000;

type Props = { id: string; title: string; detail: string; startedAt: string; children?: ReactNode };

/** The title of a match or heat, with the hours and minutes since it began. Children are more actions. */
export function BoardHeader({ id, title, detail, startedAt, children }: Props) {
  const minutes = useElapsed(startedAt, MINUTE_MS);
  return (
    <Header
      title={title}
      subtitle={dotted(detail, clockText(minutes))}
      actions={
        <>
          <PendingBadge compact />
          <PublishAction id={id} />
          {children}
        </>
      }
    />
  );
}

export function PublishAction({ id }: { id: string }) {
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);
  if (useIsByPass(useMatchItem(id)?.record.tournamentId)) return null;
  return (
    <>
      <IconButton
        icon="share-social-outline"
        label={t('publish.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PublishSheet entity="match" id={id} onClose={() => setOpen(false)} />}
    </>
  );
}
