import { StyleSheet } from 'react-native';
import { Card, Row, TeamMark, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { heatRanking, type HeatState } from '@/core/heat/heat';
import { useWords } from '@/lib/i18n/useWords';

/** The ranking: tight while it shares the screen with the board, roomy once the heat is over. */
export function HeatTable({ state }: { state: HeatState }) {
  const { t } = useWords();
  const isFinal = state.ending !== null;
  const hasRuns = state.ending !== 'typed';
  const fit = isFinal ? { numberOfLines: 2 } : { numberOfLines: 1, allowFontScaling: false };
  const heading = { role: 'columnheader', variant: 'caption', tone: 'muted', ...fit } as const;
  return (
    <Card
      role="table"
      aria-label={t('tournament.standings')}
      style={isFinal ? styles.final : styles.tight}
    >
      <Row role="row">
        <Text {...heading} grow>
          {t('heat.pair')}
        </Text>
        {hasRuns && <Text {...heading}>{t('stats.longestRun')}</Text>}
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
            <Text variant={isFinal ? 'strong' : 'label'} grow {...fit}>
              {team.name}
            </Text>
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
  place: { flexShrink: 0 },
  points: { minWidth: 48, textAlign: 'right' },
});
