import { pointAtStake } from '@/core/match/prompts';
import { getMaxSetsWon } from '@/core/match/setRules';
import type { Side } from '@/core/match/sides';
import { getServeText } from '@/lib/i18n/playerWords';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchSelector } from '../ScoreboardContext';
import { Half } from './Half';
import { shownScore } from './shown';

type Props = { side: Side; onPoint: (side: Side) => void; scale?: number };

export function TeamHalf({ side, onPoint, scale }: Props) {
  const { t } = useWords();
  const half = useMatchSelector(({ state }) => {
    const stake = state.winner === side ? 'winner' : pointAtStake(state, side);
    return {
      name: state.teams[side].name,
      colour: state.teams[side].colour,
      points: shownScore(state)[side],
      setsWon: state.setsWon[side],
      setsToWin: getMaxSetsWon(state.format),
      stake: stake && t(`match.${stake}`),
      serve: state.phase === 'playing' && state.serving === side ? getServeText(t, state) : null,
    };
  });
  return (
    <Half {...half} action={t('eventType.point')} scale={scale} onPress={() => onPoint(side)} />
  );
}
