import { Segmented } from '@/components/ui';
import type { Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import { useWords } from '@/lib/i18n/useWords';
import { leftToRight } from '../board/shown';

type Props = { state: MatchState; value: Side; onChange: (side: Side) => void };

/** The two teams, each on the side where it stands. */
export function TeamChoice({ state, value, onChange }: Props) {
  const { t } = useWords();
  const options = leftToRight(state).map((side) => ({
    value: side,
    label: state.teams[side].name,
  }));
  return (
    <Segmented
      label={t('tournament.column.team')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
