import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { Side } from '@/core/match/sides';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { useMatchSelector } from '../ScoreboardContext';
import { useBoardLayout } from './boardLayout';
import { TABLE_SIZES, useFit } from './fit';
import { Place } from './Place';

/** The left court from above, row by row: V and IV, VI and III, I and II. The right is its half turn. */
const LEFT_COURT_ROWS = [
  [4, 3],
  [5, 2],
  [0, 1],
];

/** Who stands where indoors, and the service order on beach and snow. */
export function RotationGrid() {
  const palette = usePalette();
  const { hasTable } = useFit();
  const { left, right } = useBoardLayout();
  const playersOnCourt = useMatchSelector(({ state }) => state.format.playersOnCourt);
  const leftOrder = LEFT_COURT_ROWS.filter((row) => Math.min(...row) < playersOnCourt).flat();
  return (
    <Card style={[styles.card, hasTable && styles.padded]}>
      <TeamCourt side={left} order={leftOrder} />
      <View style={[styles.net, { backgroundColor: palette.muted }]} />
      <TeamCourt side={right} order={[...leftOrder].reverse()} />
    </Card>
  );
}

function TeamCourt({ side, order }: { side: Side; order: number[] }) {
  const { t } = useWords();
  const { rotates, playersOnCourt } = useMatchSelector(({ state }) => state.format);
  const teams = useMatchSelector(({ state }) => state.teams);
  const { sideways, disc, hasTable } = useFit();
  const serviceOrder = sideways && !hasTable && playersOnCourt <= 3 ? 'down' : 'across';
  const showsNames = rotates ? hasTable : teams[side].players.some(({ name }) => name);
  return (
    <View
      role="group"
      aria-label={t('match.courtOf', { team: teams[side].name })}
      style={styles.court}
    >
      {(rotates ? order : [...Array(playersOnCourt).keys()]).map((index) =>
        index < playersOnCourt ? (
          <Place
            key={index}
            side={side}
            index={index}
            layout={rotates ? 'court' : serviceOrder}
            size={hasTable ? TABLE_SIZES.disc : disc}
            showsName={showsNames}
          />
        ) : (
          <View key={index} style={styles.unused} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', gap: 0, paddingHorizontal: 2, paddingVertical: 0 },
  padded: { paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  unused: { width: '50%' },
  net: { width: 3, marginVertical: SPACE.sm, borderRadius: 2 },
  court: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'space-evenly' },
});
