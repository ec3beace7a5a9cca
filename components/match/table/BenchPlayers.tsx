import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, PlayerDisc, Row, Touchable } from '@/components/ui';
import { SPACE, TOUCH } from '@/constants/layout';
import { listPlayersOffCourt } from '@/core/match/bench';
import { whyIneligible } from '@/core/match/eligibility';
import type { Side } from '@/core/match/sides';
import { getViolationText } from '@/lib/i18n/matchWords';
import { namedPerson } from '@/lib/i18n/playerWords';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchSelector, useScoreboard } from '../ScoreboardContext';
import { useBenchSelection } from './BenchSelection';

const MAX_ROW_COUNT = 2;

/** A bench that needs more than `MAX_ROW_COUNT` rows ends in a button for the substitution sheet. */
export function BenchPlayers({ side }: { side: Side }) {
  const { t } = useWords();
  const { open } = useScoreboard();
  const players = useMatchSelector(({ state }) => listPlayersOffCourt(state, side));
  const [width, setWidth] = useState(Infinity);
  const capacity = MAX_ROW_COUNT * Math.max(1, Math.floor((width + SPACE.xs) / (TOUCH + SPACE.xs)));
  const overflows = players.length > capacity;
  return (
    <Row wrap gap="xs" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {(overflows ? players.slice(0, capacity - 1) : players).map((player) => (
        <BenchPlayer key={player} side={side} player={player} />
      ))}
      {overflows && (
        <IconButton
          filled
          icon="ellipsis-horizontal"
          label={t('eventType.substitution')}
          onPress={() => open({ kind: 'substitution', side })}
          style={styles.round}
        />
      )}
    </Row>
  );
}

function BenchPlayer({ side, player }: { side: Side; player: number }) {
  const { t } = useWords();
  const { selection, setSelection } = useBenchSelection();
  const { label, isLibero, disabledReason } = useMatchSelector(({ state }) => {
    const violation =
      state.phase === 'beforeSet'
        ? ({ code: 'betweenSets' } as const)
        : whyIneligible(state, side, player);
    return {
      label: namedPerson(t, state.teams[side], player),
      isLibero: state.courts[side].liberos.includes(player),
      disabledReason: violation && getViolationText(t, violation),
    };
  });
  const isSelected = selection?.side === side && selection.player === player;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={isLibero ? undefined : label}
      disabledReason={disabledReason}
      onPress={() => setSelection(isSelected ? null : { side, player })}
    >
      <PlayerDisc number={player} libero={isLibero} highlighted={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ round: { borderRadius: TOUCH / 2 } });
