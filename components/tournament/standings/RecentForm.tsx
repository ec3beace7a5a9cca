import { Icon, Row, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/colours';
import { VERDICT_COLUMNS } from '@/core/tournament/view/tableResults';
import type { MatchVerdict } from '@/core/tournament/view/types';
import { useWords } from '@/lib/i18n/useWords';

export const VERDICT_LOOKS: Record<MatchVerdict, { icon: IconName; tone: Tone }> = {
  win: { icon: 'checkmark-circle', tone: 'fine' },
  draw: { icon: 'remove-circle', tone: 'muted' },
  loss: { icon: 'close-circle', tone: 'live' },
};

/** `verdicts` are oldest first. */
export function RecentForm({ verdicts }: { verdicts: MatchVerdict[] }) {
  const { t } = useWords();
  const looks = verdicts.map((verdict) => VERDICT_LOOKS[verdict]);
  const names = verdicts.map((verdict) => t(`tournament.column.${VERDICT_COLUMNS[verdict]}`));
  return (
    <Row accessible role="img" aria-label={`${t('dashboard.form')}: ${names.join(', ')}`} gap="xs">
      {looks.map(({ icon, tone }, index) => (
        <Icon key={index} name={icon} tone={tone} size={16} />
      ))}
    </Row>
  );
}
