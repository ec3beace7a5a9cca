import { StyleSheet } from 'react-native';
import { Card, CARD_INSET, MARK_INSET, NameText, Row, TeamMark, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { heatRanking, type HeatState } from '@/core/heat/heat';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { useWords } from '@/lib/i18n/useWords';
import { useFontScale, useIsTextVeryLarge } from '@/lib/theme/fontScale';

const POINTS_WIDTH = 48;
const PLACE_AND_RUN_WIDTH = 26;

/** The ranking: tight while it shares the screen with the board, roomy once the heat is over. */
export function HeatTable({ state }: { state: HeatState }) {
  const { t } = useWords();
  const isFinal = state.ending !== null;
  const hasRuns = state.ending !== 'typed';
  const fit = isFinal ? { numberOfLines: 2 } : { numberOfLines: 1, allowFontScaling: false };
  const heading = { role: 'columnheader', variant: 'caption', tone: 'muted', ...fit } as const;
  const fontScale = useFontScale();
  const wrapsHeadings = useIsTextVeryLarge() && isFinal;
  const figuresWidth =
    POINTS_WIDTH + 3 * SPACE.sm + PLACE_AND_RUN_WIDTH * (isFinal ? fontScale : 1);
  const nameWidth = useContentWidth() - CARD_INSET - MARK_INSET - figuresWidth;
  return (
    <Card
      role="table"
      aria-label={t('tournament.standings')}
      style={isFinal ? styles.final : styles.tight}
    >
      <Row role="row" wrap={wrapsHeadings} style={styles.headings}>
        <Text {...heading} grow style={wrapsHeadings && styles.fullWidth}>
          {t('heat.pair')}
        </Text>
        {hasRuns && (
          <Text {...heading} grow={wrapsHeadings} style={styles.run}>
            {t('stats.longestRun')}
          </Text>
        )}
        <Text {...heading} style={styles.points}>
          {t('tournament.column.points')}
        </Text>
      </Row>
      {heatRanking(state).map(({ team, seed, points, longestRun }, index) => (
        <Row key={seed} role="row">
          <Row role="cell" grow>
            <Text
              variant="label"
              tone={index === 0 ? 'accent' : 'muted'}
              tabular
              {...fit}
              style={styles.place}
            >
              {index + 1}
            </Text>
            <TeamMark colour={team.colour} />
            <NameText variant={isFinal ? 'strong' : 'label'} grow width={nameWidth} {...fit}>
              {team.name}
            </NameText>
          </Row>
          {hasRuns && (
            <Text role="cell" variant="caption" tone="muted" tabular {...fit}>
              {longestRun}
            </Text>
          )}
          <Text
            role="cell"
            variant={isFinal ? 'score' : 'strong'}
            tabular
            {...fit}
            style={styles.points}
          >
            {points}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tight: {
    flexGrow: 1,
    minHeight: 146,
    justifyContent: 'space-evenly',
    gap: 0,
    paddingHorizontal: SPACE.md,
    paddingVertical: 2,
  },
  final: { gap: SPACE.lg },
  headings: { rowGap: 0 },
  fullWidth: { minWidth: '100%' },
  run: { textAlign: 'right' },
  place: { flexShrink: 0 },
  points: { minWidth: POINTS_WIDTH, textAlign: 'right' },
});
