import { Icon, Row, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/colours';
import type { MatchVerdict, TableColumn } from '@/core/tournament/view/types';
import { useWords } from '@/lib/i18n/useWords';

export const VERDICT_LOOKS: Record<
  MatchVerdict,
  { icon: IconName; tone: Tone; column: TableColumn }
> = {
  win: { icon: 'checkmark-circle', tone: 'fine', column: 'wins' },
  draw: { icon: 'remove-circle', tone: 'muted', column: 'draws' },
  loss: { icon: 'close-circle', tone: 'live', column: 'losses' },
};

/** `verdicts` are oldest first. */
export function RecentForm({ verdicts }: { verdicts: MatchVerdict[] }) {
  const { t } = useWords();
  const looks = verdicts.map((verdict) => VERDICT_LOOKS[verdict]);
  const names = looks.map(({ column }) => t(`tournament.column.${column}`));
  return (
    <Row accessible role="img" aria-label={`${t('dashboard.form')}: ${names.join(', ')}`} gap="xs">
      {looks.map(({ icon, tone }, index) => (
        <Icon key={index} name={icon} tone={tone} size={16} />
      ))}
    </Row>
  );
}
