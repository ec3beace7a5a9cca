import { pointAtStake } from '@/core/match/prompts';
import { getMaxSetsWon } from '@/core/match/setRules';
import type { Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import { getServeText } from '@/lib/i18n/playerWords';
import { useWords } from '@/lib/i18n/useWords';
import { FreshPoints } from './FreshPoints';
import { Half } from './Half';
import { shownScore } from './shown';

type Props = { state: MatchState; side: Side; onPoint: (side: Side) => void; scale?: number };

export function TeamHalf({ state, side, onPoint, scale }: Props) {
  const { t } = useWords();
  const { name, colour } = state.teams[side];
  const stake = state.winner === side ? 'winner' : pointAtStake(state, side);
  const serves = state.phase === 'playing' && state.serving === side;
  return (
    <Half
      action={t('eventType.point')}
      name={name}
      scale={scale}
      colour={colour}
      points={shownScore(state)[side]}
      onPress={() => onPoint(side)}
      setsWon={state.setsWon[side]}
      setsToWin={getMaxSetsWon(state.format)}
      stake={stake && t(`match.${stake}`)}
      serve={serves ? getServeText(t, state) : null}
    >
      <FreshPoints side={side} />
    </Half>
  );
}
