import { Button, Notice } from '@/components/ui';
import type { RestoreReport } from '@/lib/backup/backup';
import { useWords } from '@/lib/i18n/useWords';

const KINDS = ['teams', 'matches', 'ruleSets'] as const;
const MAX_LISTED_CONFLICTS = 10;

type Props = { report: RestoreReport; onOverwrite: () => void };

export function RestoreReportNotice({ report: { added, updated, conflicts }, onOverwrite }: Props) {
  const { t } = useWords();
  const lines = KINDS.filter((kind) => added[kind] + updated[kind] > 0).map((kind) =>
    t(`backup.report.${kind}`, { added: added[kind], updated: updated[kind] }),
  );
  const names = conflicts.slice(0, MAX_LISTED_CONFLICTS);
  if (conflicts.length > names.length) names.push(`+${conflicts.length - names.length}`);

  if (lines.length + conflicts.length === 0) {
    return <Notice kind="success" message={t('backup.nothingNew')} />;
  }
  return (
    <>
      {lines.length > 0 && (
        <Notice kind="success" title={t('backup.report.title')} message={lines.join('\n')} />
      )}
      {conflicts.length > 0 && (
        <Notice kind="warning" message={t('backup.conflicts', { names: names.join(', ') })}>
          <Button label={t('backup.overwrite')} onPress={onOverwrite} />
        </Notice>
      )}
    </>
  );
}
