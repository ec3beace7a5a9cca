import { Half } from '@/components/match/board/Half';
import type { HeatPair } from '@/core/heat/heat';
import { useWords } from '@/lib/i18n/useWords';

type Props = { pair: HeatPair; holds: boolean; onPress: () => void };

export function PairHalf({ pair: { team, points }, holds, onPress }: Props) {
  const { t } = useWords();
  return (
    <Half
      action={t('heat.rally')}
      name={team.name}
      colour={team.colour}
      points={points}
      onPress={onPress}
      part={t(holds ? 'heat.holders' : 'heat.challengers')}
      serve={holds ? null : t('heat.serving')}
    />
  );
}
