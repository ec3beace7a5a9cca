import { StyleSheet, View } from 'react-native';
import { Cards } from '@/components/match/Cards';
import { Card, Column, Row, SectionTitle, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { TeamStatistics } from '@/core/match/statistics';
import { useIsNarrow } from '@/lib/hooks/useIsNarrow';
import { personText } from '@/lib/i18n/matchWords';
import { playerFigures, rolesText, TEAM_FIGURES, teamFigures } from '@/lib/i18n/statisticsWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';

const COLUMNS = ['player', 'serves', 'pointsOnServe', 'sanctions'] as const;

type Props = { name: string; team: TeamStatistics; maxRowCount?: number };

export function TeamStatisticsCard({ name, team, maxRowCount }: Props) {
  const { t, language } = useWords();
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const totals = teamFigures(language, team);
  const line = [styles.line, { borderColor: palette.line }];

  const rows = [...team.players]
    .sort((a, b) => b.serves - a.serves)
    .slice(0, maxRowCount)
    .map((player) => {
      const figures = playerFigures(t, player);
      const shirt = personText(t, player.number);
      const about = dotted(player.name, rolesText(t, player));
      return (
        <Row key={player.number} role="row" wrap gap="xs" style={line}>
          <Text role="rowheader" aria-label={dotted(shirt, about)} variant="strong" grow>
            {shirt}
          </Text>
          <Text role="cell" tabular style={styles.serves}>
            {figures.serves}
          </Text>
          <Text role="cell" tabular style={styles.pointsOnServe}>
            {figures.pointsOnServe}
          </Text>
          <View role="cell" accessible aria-label={figures.sanctions} style={styles.sanctions}>
            {player.sanctions.map((kind, index) => (
              <Cards key={index} kind={kind} />
            ))}
            {player.sanctions.length === 0 && <Text>{figures.sanctions}</Text>}
          </View>
          {!!about && (
            <Text aria-hidden variant="caption" tone="muted" style={styles.about}>
              {about}
            </Text>
          )}
        </Row>
      );
    });

  return (
    <>
      <SectionTitle title={name} />
      <Card>
        <Row style={styles.totals}>
          {TEAM_FIGURES.map((figure) => (
            <Column key={figure} gap="xs" grow>
              <Text variant="score">{totals[figure]}</Text>
              <Text variant="label" tone="muted">
                {t(`stats.${figure}`)}
              </Text>
            </Column>
          ))}
        </Row>
        {rows.length > 0 && (
          <View role="table" aria-label={name}>
            <Row role="row" gap="xs" style={line}>
              {COLUMNS.map((column) => (
                <Text
                  key={column}
                  role="columnheader"
                  variant={isNarrow ? 'caption' : 'label'}
                  tone="muted"
                  maxFontSizeMultiplier={1.1}
                  style={[styles.heading, isNarrow && styles.smaller, styles[column]]}
                >
                  {t(`stats.${column}`)}
                </Text>
              ))}
            </Row>
            {rows}
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { alignItems: 'flex-start' },
  line: { columnGap: 0, paddingVertical: SPACE.sm, borderTopWidth: 1 },
  heading: { fontSize: 12, lineHeight: 15 },
  smaller: { fontSize: 11 },
  about: { width: '100%', marginTop: -SPACE.xs },
  player: { flex: 1 },
  serves: { width: '25%', textAlign: 'center' },
  pointsOnServe: { width: '28%', textAlign: 'center' },
  sanctions: { width: '25%', textAlign: 'center', alignItems: 'center' },
});
