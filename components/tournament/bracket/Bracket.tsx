import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip, EmptyState } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { selectDivision } from '@/core/tournament/view/queries';
import { useWords } from '@/lib/i18n/useWords';
import { DivisionFilter } from '../DivisionFilter';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';
import { BracketWindow, roundScrollOffset } from './BracketWindow';
import { canvasOf } from './canvas';

type Props = { onPick?: (fixtureId: string) => void };

export function Bracket({ onPick }: Props) {
  const { divisionId } = useScope();
  return (
    <>
      <DivisionFilter />
      <DivisionBracket key={divisionId} onPick={onPick} />
    </>
  );
}

/** It scrolls both ways, and a chip for each round leads straight there. */
function DivisionBracket({ onPick }: Props) {
  const { t } = useWords();
  const { tournament, view, divisionId } = useScope();
  const { getRoundPath } = useFixtureWords();
  const canvas = canvasOf(
    selectDivision(view, divisionId),
    useWindowDimensions().width,
    tournament.planning,
  );
  const animated = !useReducedMotion();
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  const [left, setLeft] = useState(0);
  const [top, setTop] = useState(0);

  if (canvas.boxes.length === 0) {
    return (
      <EmptyState
        icon="git-network-outline"
        title={t('dashboard.noBracket')}
        message={t('dashboard.noBracketHint')}
      />
    );
  }

  function goTo({ x, y }: { x: number; y: number }) {
    across.current?.scrollTo({ x, animated });
    down.current?.scrollTo({ y, animated });
  }

  const losers = canvas.rounds.find(({ side }) => side.kind === 'losers');
  return (
    <>
      <ScrollView
        horizontal
        style={[styles.edgeToEdge, styles.rounds]}
        contentContainerStyle={styles.content}
      >
        {losers && (
          <Chip
            icon="arrow-down"
            label={getRoundPath({ ...losers, name: losers.side })}
            onPress={() => goTo(losers)}
          />
        )}
        {canvas.rounds.map((round) => (
          <Chip key={round.key} label={getRoundPath(round)} onPress={() => goTo(round)} />
        ))}
      </ScrollView>
      <ScrollView
        ref={across}
        horizontal
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setLeft(roundScrollOffset(nativeEvent.contentOffset.x))}
        style={styles.edgeToEdge}
        contentContainerStyle={styles.fill}
      >
        <ScrollView
          ref={down}
          nestedScrollEnabled
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => setTop(roundScrollOffset(nativeEvent.contentOffset.y))}
          contentContainerStyle={styles.content}
        >
          <BracketWindow canvas={canvas} left={left} top={top} onPick={onPick} />
        </ScrollView>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -SPACE.lg },
  fill: { flexGrow: 1 },
  rounds: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
