import { StyleSheet, View } from 'react-native';
import { PlayerDisc, Text, Touchable } from '@/components/ui';
import { SPACE, TOUCH } from '@/constants/layout';
import { createBenchAction } from '@/core/match/bench';
import { placesOf, POSITION_NAMES } from '@/core/match/court';
import type { Side } from '@/core/match/sides';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { getDisabledReason } from '../getDisabledReason';
import { useMatchSelector, useScoreboard } from '../ScoreboardContext';
import { useBenchSelection } from '../table/BenchSelection';
import { playerName } from './shown';

type Props = {
  /** A position on the court, or a turn in a service order that runs across or down. */
  layout: 'court' | 'across' | 'down';
  size: number;
  side: Side;
  index: number;
  showsName: boolean;
};

/** A tap opens the player's sheet or, while a bench player is selected, brings that player on here. */
export function Place({ layout, size, side, index, showsName }: Props) {
  const { t } = useWords();
  const { press, open } = useScoreboard();
  const { selection } = useBenchSelection();
  const playerIn = selection?.side === side ? selection.player : null;
  // `player` is undefined for the empty position of a short-handed team.
  const { player, name, isLibero, serves, stateForBenchAction } = useMatchSelector(({ state }) => {
    const place = placesOf(state, side)[index];
    const caption =
      place &&
      (place.player === place.regular
        ? playerName(state, side, place.player)
        : t('match.table.liberoFor', { player: place.regular }));
    return {
      player: place?.player,
      name: showsName ? caption : undefined,
      isLibero: place?.player !== place?.regular,
      serves: place?.serves,
      stateForBenchAction: playerIn === null ? null : state,
    };
  });
  const benchAction =
    stateForBenchAction &&
    playerIn !== null &&
    createBenchAction(stateForBenchAction, side, playerIn, index);

  function handlePress() {
    if (benchAction) void press(benchAction);
    else
      open(
        player === undefined ? { kind: 'emptyPosition', side } : { kind: 'player', side, player },
      );
  }

  const position = POSITION_NAMES[index] ?? '';
  const who =
    player === undefined
      ? t('lineup.empty')
      : dotted(isLibero ? t('common.liberoNumber', { number: player }) : String(player), name);
  return (
    <Touchable
      aria-label={t(layout === 'court' ? 'match.inPosition' : 'match.inOrder', { position, who })}
      disabledReason={benchAction && getDisabledReason(t, stateForBenchAction, benchAction)}
      onPress={handlePress}
      style={[styles.place, styles[layout]]}
    >
      <View
        style={[
          layout !== 'across' && styles.beside,
          layout === 'court' && showsName && styles.centredDisc,
        ]}
      >
        <Text
          variant="caption"
          tone="muted"
          centred
          allowFontScaling={false}
          style={styles.position}
        >
          {position}
        </Text>
        <PlayerDisc number={player} size={size} libero={isLibero} highlighted={serves} />
      </View>
      {showsName && (
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={layout === 'down' ? 2 : 1}
          allowFontScaling={false}
          grow={layout === 'down'}
          style={[styles.name, size > TOUCH && styles.largeName]}
        >
          {name}
        </Text>
      )}
    </Touchable>
  );
}

const POSITION_WIDTH = 15;

const styles = StyleSheet.create({
  place: { alignItems: 'center', justifyContent: 'center', paddingVertical: 3 },
  court: { width: '50%', paddingRight: SPACE.xs },
  across: {
    flexGrow: 1,
    flexBasis: '33%',
    justifyContent: 'flex-start',
    paddingHorizontal: 2,
    paddingBottom: SPACE.sm,
  },
  down: { width: '100%', flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.xs },
  beside: { flexDirection: 'row' },
  centredDisc: { paddingRight: POSITION_WIDTH },
  name: { fontSize: 12, minHeight: 18 },
  largeName: { fontSize: 14, paddingHorizontal: SPACE.xs },
  position: { minWidth: POSITION_WIDTH, fontSize: 11 },
});
