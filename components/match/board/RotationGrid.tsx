import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { placesOf } from '@/core/match/court';
import type { Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import type { OpenSheet } from '../desk';
import { useFit } from './fit';
import { Place } from './Place';
import { leftToRight, playerName } from './shown';

/** The left court from above, row by row: V and IV, VI and III, I and II. The right is its half turn. */
const LEFT_COURT_ROWS = [
  [4, 3],
  [5, 2],
  [0, 1],
];

type Props = { state: MatchState; open: OpenSheet };

/** Who stands where indoors, and the service order on beach and snow. */
export function RotationGrid({ state, open }: Props) {
  const palette = usePalette();
  const [left, right] = leftToRight(state);
  const leftOrder = LEFT_COURT_ROWS.filter(
    (row) => Math.min(...row) < state.format.playersOnCourt,
  ).flat();
  return (
    <Card style={styles.card}>
      <TeamCourt state={state} side={left} order={leftOrder} open={open} />
      <View style={[styles.net, { backgroundColor: palette.muted }]} />
      <TeamCourt state={state} side={right} order={[...leftOrder].reverse()} open={open} />
    </Card>
  );
}

function TeamCourt({ state, side, order, open }: Props & { side: Side; order: number[] }) {
  const { t } = useWords();
  const { rotates, playersOnCourt } = state.format;
  const places = placesOf(state, side);
  const { sideways, disc } = useFit();
  const serviceOrder = sideways && playersOnCourt <= 3 ? 'down' : 'across';
  const label = t('match.courtOf', { team: state.teams[side].name });
  return (
    <View role="group" aria-label={label} style={styles.court}>
      {(rotates ? order : [...Array(playersOnCourt).keys()]).map((index) => {
        if (index >= playersOnCourt) return <View key={index} style={styles.unused} />;
        const place = places[index];
        return (
          <Place
            key={index}
            side={side}
            index={index}
            layout={rotates ? 'court' : serviceOrder}
            size={disc}
            player={place?.player ?? null}
            name={rotates || !place ? '' : playerName(state, side, place.player)}
            isLibero={place?.player !== place?.regular}
            serves={!!place?.serves}
            open={open}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', gap: 0, paddingHorizontal: 2, paddingVertical: 0 },
  unused: { width: '50%' },
  net: { width: 3, marginVertical: SPACE.sm, borderRadius: 2 },
  court: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'space-evenly' },
});
