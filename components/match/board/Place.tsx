import { StyleSheet, View } from 'react-native';
import { PlayerDisc, Text, Touchable } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { POSITION_NAMES } from '@/core/match/court';
import type { Side } from '@/core/match/sides';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import type { OpenSheet } from '../desk';

type Props = {
  /** A position on the court, or a turn in a service order that runs across or down. */
  layout: 'court' | 'across' | 'down';
  size: number;
  side: Side;
  index: number;
  /** Null for the empty position of a short-handed team. */
  player: number | null;
  name: string;
  isLibero: boolean;
  serves: boolean;
  open: OpenSheet;
};

export function Place({ layout, size, side, index, player, name, isLibero, serves, open }: Props) {
  const { t } = useWords();
  const position = POSITION_NAMES[index] ?? '';
  const who =
    player === null
      ? t('lineup.empty')
      : dotted(isLibero ? t('common.liberoNumber', { number: player }) : String(player), name);
  return (
    <Touchable
      aria-label={t(layout === 'court' ? 'match.inPosition' : 'match.inOrder', { position, who })}
      onPress={() =>
        open(player === null ? { kind: 'emptyPosition', side } : { kind: 'player', side, player })
      }
      style={[styles.place, styles[layout]]}
    >
      <View style={layout !== 'across' && styles.beside}>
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
      {!!name && (
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={layout === 'down' ? 2 : 1}
          allowFontScaling={false}
          grow={layout === 'down'}
          style={styles.name}
        >
          {name}
        </Text>
      )}
    </Touchable>
  );
}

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
  name: { fontSize: 12 },
  position: { minWidth: 15, fontSize: 11 },
});
