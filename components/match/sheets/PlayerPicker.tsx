import { StyleSheet, View } from 'react-native';
import { PlayerDisc, SectionTitle, Text, Touchable } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import { namedPerson } from '@/lib/i18n/playerWords';
import { useWords } from '@/lib/i18n/useWords';
import { useFontScale } from '@/lib/theme/fontScale';
import { playerName } from '../board/shown';

const MAX_COLUMN_COUNT = 6;

type Props = {
  label: string;
  state: MatchState;
  side: Side;
  players: readonly number[];
  value: unknown;
  onChange: (player: number) => void;
  whyNot?: (player: number) => string | null;
};

/** Each line is cut short by itself, where wrapping would break a name in mid-word. */
function inTwoLines(name: string) {
  const [first, ...others] = name.split(' ');
  return [first, others.join(' ')].filter(Boolean);
}

/** Shirt numbers to choose from, with those in the rotation in the team's colour. */
export function PlayerPicker({ label, state, side, players, value, onChange, whyNot }: Props) {
  const { t } = useWords();
  const columnCount = Math.floor(MAX_COLUMN_COUNT / Math.max(1, useFontScale()));
  const team = state.teams[side];
  const { slots, liberos } = state.courts[side];
  const choices = players.map((player) => ({ player, reason: whyNot?.(player) }));
  const reasons = new Set(choices.flatMap(({ reason }) => reason ?? []));
  if (players.length === 0) reasons.add(t('match.emptyBench'));
  return (
    <>
      <SectionTitle title={label} />
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {choices.map(({ player, reason }) => (
          <Touchable
            key={player}
            role="radio"
            aria-checked={player === value}
            aria-label={liberos.includes(player) ? undefined : namedPerson(t, team, player)}
            disabledReason={reason}
            onPress={() => onChange(player)}
            style={[styles.choice, { width: `${99.9 / columnCount}%` }]}
          >
            <PlayerDisc
              number={player}
              size={44}
              colour={slots.includes(player) ? team.colour : undefined}
              libero={liberos.includes(player)}
              highlighted={player === value}
            />
            {inTwoLines(playerName(state, side, player)).map((line, index) => (
              <Text
                key={index}
                variant="caption"
                tone="muted"
                centred
                numberOfLines={1}
                style={styles.name}
              >
                {line}
              </Text>
            ))}
          </Touchable>
        ))}
      </View>
      {reasons.size > 0 && (
        <Text variant="caption" tone="muted">
          {[...reasons].join(' ')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.xs },
  choice: { alignItems: 'center', padding: 2, gap: 1 },
  name: { alignSelf: 'stretch', fontSize: 11, lineHeight: 14 },
});
