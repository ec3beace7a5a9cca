import type { Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, PlayerDisc, Text } from '@/components/ui';
import { SPACE, TOUCH } from '@/constants/layout';
import { POSITION_NAMES } from '@/core/match/court';
import type { MatchFormat } from '@/core/schemas/format';
import type { MatchTeam } from '@/core/schemas/setup';
import { namedPerson } from '@/lib/i18n/playerWords';
import type { Translate } from '@/lib/i18n/translate';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import type { Positions } from './draft';
import { Draggable, type Point } from './Draggable';

/** IV, III, II at the net and V, VI, I behind, as on a coach's lineup sheet. */
const COURT_ROWS = [
  [3, 2, 1],
  [4, 5, 0],
];
const ORDER_ROWS = [
  [0, 1, 2],
  [3, 4, 5],
];

/** Under this height the screen closes up, so that the bench stays in view below the court. */
export const SHORT_SCREEN = 700;

const rowsOf = ({ rotates, playersOnCourt }: MatchFormat) =>
  (rotates ? COURT_ROWS : ORDER_ROWS)
    .map((row) => row.filter((index) => index < playersOnCourt))
    .filter((row) => row.length > 0);

/** The position of the grid that lies under a point, if any. */
export function positionAt(format: MatchFormat, grid: View, { x, y }: Point) {
  const box = grid.getBoundingClientRect();
  const rows = rowsOf(format);
  const row = rows[Math.floor(((y - box.y) / box.height) * rows.length)];
  return row?.[Math.floor(((x - box.x) / box.width) * row.length)];
}

const positionName = (t: Translate, { rotates }: MatchFormat, index: number) =>
  rotates
    ? t('lineup.position', { position: POSITION_NAMES[index] ?? '' })
    : t('lineup.server', { order: index + 1 });

type Props = {
  format: MatchFormat;
  team: MatchTeam;
  positions: Positions;
  /** The empty position that a tap on the bench fills. */
  next: number;
  gridRef: Ref<View>;
  onPress: (index: number) => void;
  onDrop: (player: number, at: Point) => void;
};

export function CourtPlaces({ format, team, positions, next, gridRef, onPress, onDrop }: Props) {
  const { t } = useWords();
  const palette = usePalette();
  const size = useWindowDimensions().height < SHORT_SCREEN ? TOUCH : 64;

  function place(index: number, across: number) {
    const player = positions[index] ?? null;
    const position = positionName(t, format, index);
    const who = player === null ? t('lineup.empty') : namedPerson(t, team, player);
    const name = team.players.find(({ number }) => number === player)?.name;
    const inOrder = name ? `${index + 1}. ${name}` : position;
    return (
      <Draggable
        key={index}
        aria-label={`${position}: ${who}`}
        onPress={() => onPress(index)}
        onDrop={player === null ? undefined : (at) => onDrop(player, at)}
        style={{ width: `${Math.floor(1000 / across) / 10}%` }}
        caption={
          <Text variant="caption" tone="muted" numberOfLines={1} style={styles.caption}>
            {format.rotates ? POSITION_NAMES[index] : inOrder}
          </Text>
        }
      >
        <PlayerDisc number={player} size={size} colour={team.colour} highlighted={index === next} />
      </Draggable>
    );
  }

  return (
    <Card style={styles.card}>
      <Text variant="caption" tone="muted" centred>
        {t(format.rotates ? 'lineup.net' : 'lineup.serviceOrder')}
      </Text>
      {format.rotates && <View style={[styles.net, { backgroundColor: palette.muted }]} />}
      <View ref={gridRef} collapsable={false} style={styles.grid}>
        {rowsOf(format).flatMap((row) => row.map((index) => place(index, row.length)))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: SPACE.sm, zIndex: 1 },
  net: { height: 3 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md, paddingTop: SPACE.md },
  caption: { maxWidth: '96%' },
});
