import type { Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, PlayerDisc, Text } from '@/components/ui';
import { SPACE, TOUCH } from '@/constants/layout';
import { POSITION_NAMES } from '@/core/match/court';
import type { MatchFormat } from '@/core/schemas/format';
import type { MatchTeam } from '@/core/schemas/setup';
import { namedPerson } from '@/lib/i18n/playerWords';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import type { Positions } from './draft';
import { Draggable, type Point } from './Draggable';
import { getPositionName, getPositionRows } from './positionGrid';

/** Under this height the screen closes up, so that the bench stays in view below the court. */
export const SHORT_SCREEN = 700;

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
    const position = getPositionName(t, format, index);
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
        {getPositionRows(format).flatMap((row) => row.map((index) => place(index, row.length)))}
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
