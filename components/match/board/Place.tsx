import { StyleSheet, View } from 'react-native';
import { PlayerDisc, Text, Touchable } from '@/components/ui';
import { SPACE, TOUCH } from '@/constants/layout';
import { createBenchAction } from '@/core/match/bench';
import { placesOf, POSITION_NAMES } from '@/core/match/court';
import type { Match } from '@/core/match/replay';
import type { Side } from '@/core/match/sides';
import { useWords } from '@/lib/i18n/useWords';
import { getDisabledReason } from '../getDisabledReason';
import { useMatchGetter, useMatchSelector, useScoreboard } from '../ScoreboardContext';
import { useBenchSelection } from '../table/BenchSelection';
import { MatchValue } from './MatchValue';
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
  const getMatch = useMatchGetter();
  const { isEmpty, stateForBenchAction } = useMatchSelector(({ state }) => ({
    isEmpty: !placesOf(state, side)[index],
    stateForBenchAction: playerIn === null ? null : state,
  }));
  const benchAction =
    stateForBenchAction &&
    playerIn !== null &&
    createBenchAction(stateForBenchAction, side, playerIn, index);

  function handlePress() {
    if (benchAction) return press(benchAction);
    const place = placesOf(getMatch().state, side)[index];
    open(place ? { kind: 'player', side, player: place.player } : { kind: 'emptyPosition', side });
  }

  function selectCaption({ state }: Match) {
    const place = placesOf(state, side)[index];
    if (!place) return '';
    return place.player === place.regular
      ? playerName(state, side, place.player)
      : t('match.table.liberoFor', { player: place.regular });
  }

  const position = POSITION_NAMES[index] ?? '';
  const positionLabel = t(layout === 'court' ? 'match.inPosition' : 'match.inOrder', {
    position,
    who: isEmpty ? t('lineup.empty') : '',
  });
  // The button takes its accessible name from its content, so a rotation does not render it.
  return (
    <Touchable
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
          aria-label={positionLabel}
          variant="caption"
          tone="muted"
          centred
          allowFontScaling={false}
          style={styles.position}
        >
          {position}
        </Text>
        <PlaceDisc side={side} index={index} size={size} />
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
          <MatchValue select={selectCaption} />
        </Text>
      )}
    </Touchable>
  );
}

/** A rotation renders only the discs of the server and the libero. The others change their text. */
function PlaceDisc({ side, index, size }: Pick<Props, 'side' | 'index' | 'size'>) {
  const selectPlace = ({ state }: Match) => placesOf(state, side)[index];
  const { isEmpty, liberoNumber, serves } = useMatchSelector((match) => {
    const place = selectPlace(match);
    const isLibero = place && place.player !== place.regular;
    return { isEmpty: !place, liberoNumber: isLibero ? place.player : null, serves: place?.serves };
  });
  const regularNumber = <MatchValue select={(match) => selectPlace(match)?.player} />;
  return (
    <PlayerDisc
      number={isEmpty ? null : (liberoNumber ?? regularNumber)}
      size={size}
      libero={liberoNumber !== null}
      highlighted={serves}
    />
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
