import { useState } from 'react';
import { PendingBadge } from '@/components/account/PendingBadge';
import { PublishSheet } from '@/components/publish/PublishSheet';
import { IconButton } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { CourtsSheet } from './CourtsSheet';
import { DashboardMenu, type ScheduleSheet } from './DashboardMenu';
import { PostponeDateSheet } from './PostponeDateSheet';
import { RunningLateSheet } from './RunningLateSheet';

/** The header's buttons, and the sheets that they lead to. */
export function DashboardActions({ id }: { id: string }) {
  const { t } = useWords();
  const [sheet, setSheet] = useState<'publish' | 'menu' | ScheduleSheet>();
  const close = () => setSheet(undefined);
  return (
    <>
      <PendingBadge compact />
      <IconButton
        icon="qr-code-outline"
        label={t('publish.title')}
        onPress={() => setSheet('publish')}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'publish' && <PublishSheet entity="tournament" id={id} onClose={close} />}
      {sheet === 'menu' && <DashboardMenu onOpenSheet={setSheet} onClose={close} />}
      {sheet === 'late' && <RunningLateSheet onClose={close} />}
      {sheet === 'courts' && <CourtsSheet onClose={close} />}
      {sheet === 'postponeDate' && <PostponeDateSheet onClose={close} />}
    </>
  );
}
