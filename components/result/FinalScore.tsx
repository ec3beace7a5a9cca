import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge, Card, CARD_INSET, Divider, MARK_INSET, Row, TeamLine, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { Match } from '@/core/match/replay';
import type { SetRecord } from '@/core/match/setRecord';
import { scoreText, SIDES } from '@/core/match/sides';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { formatDateTime, formatDuration } from '@/lib/i18n/format';
import { EMPTY } from '@/lib/i18n/statisticsWords';
import { useWords } from '@/lib/i18n/useWords';
import { useFontScale } from '@/lib/theme/fontScale';

const SET_WIDTH = 20;
const SETS_WON_WIDTH = 30;
/** A name, the sets won and the margins. */
const ROOM_BESIDE_SETS = 240;

export function FinalScore({ match, sets }: { match: Match; sets: SetRecord[] }) {
  const { t, language } = useWords();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const { teams, setsWon, winner, ending } = match.state;
  const setsFit = width / fontScale >= ROOM_BESIDE_SETS + sets.length * (SET_WIDTH + SPACE.sm);
  const below = sets.filter(({ durationMs }) => durationMs !== null || !setsFit);
  const setsWidth = setsFit ? sets.length * (SET_WIDTH * fontScale + SPACE.sm) : 0;
  const figuresWidth = setsWidth + SETS_WON_WIDTH * fontScale + SPACE.sm;
  const nameWidth = useContentWidth() - CARD_INSET - MARK_INSET - figuresWidth;

  return (
    <Card role="group" aria-label={t('result.finalScore')}>
      <Row wrap>
        {ending && ending !== 'played' && <Badge label={t(`ending.${ending}`)} tone="violet" />}
        <Text variant="caption" tone="muted">
          {formatDateTime(language, match.startedAt)}
        </Text>
      </Row>
      {SIDES.map((side) => {
        const muted = !!winner && winner !== side;
        const tone = muted ? 'muted' : 'text';
        return (
          <TeamLine
            key={side}
            name={teams[side].name}
            colour={teams[side].colour}
            muted={muted}
            nameWidth={nameWidth}
          >
            {setsFit &&
              sets.map(({ set, score, winner: setWinner }) => (
                <Text
                  key={set}
                  variant={setWinner === side ? 'strong' : 'body'}
                  tone={tone}
                  tabular
                  style={styles.points}
                >
                  {score[side]}
                </Text>
              ))}
            <Text variant="score" tone={tone} style={styles.sets}>
              {setsWon[side]}
            </Text>
          </TeamLine>
        );
      })}
      {below.length > 0 && <Divider />}
      <Row wrap gap="xs">
        {below.map(({ set, score, durationMs }) => (
          <View key={set} style={styles.set}>
            <Text variant="label">{setsFit ? t('stats.set', { set }) : scoreText(score)}</Text>
            <Text variant="caption" tone="muted">
              {durationMs === null ? EMPTY : formatDuration(t, durationMs)}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  set: { flexGrow: 1 },
  points: { minWidth: SET_WIDTH, flexShrink: 0, textAlign: 'right' },
  sets: { minWidth: SETS_WON_WIDTH, paddingRight: 2, fontSize: 40, textAlign: 'right' },
});
