import { VERDICT_COLUMNS } from '@/core/tournament/view/tableResults';
import type { MatchVerdict } from '@/core/tournament/view/types';
import { usePage } from '../pageContext';

/** `verdicts` are oldest first. */
export function RecentForm({ verdicts }: { verdicts?: MatchVerdict[] }) {
  const { t } = usePage();
  if (!verdicts) return null;
  const names = verdicts.map((verdict) => t(`tournament.column.${VERDICT_COLUMNS[verdict]}`));
  return (
    <p className="form" role="img" aria-label={`${t('dashboard.form')}: ${names.join(', ')}`}>
      {verdicts.map((verdict, index) => (
        <i
          key={index}
          data-verdict={verdict}
          data-letter={t(`tournament.columnShort.${VERDICT_COLUMNS[verdict]}`)}
        />
      ))}
    </p>
  );
}
