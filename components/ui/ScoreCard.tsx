import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { getMainScore, type Scores } from '@/core/log/mainScore';
import type { MatchSummary } from '@/core/schemas/match';
import { useWords } from '@/lib/i18n/useWords';
import { useIsTextVeryLarge } from '@/lib/theme/fontScale';
import { Badge } from './Badge';
import { Card } from './Card';
import { Row } from './Row';
import { TeamLine } from './TeamLine';
import { TeamNamesContext, TeamNamesProvider } from './TeamNames';
import { Text } from './Text';
import type { TouchableProps } from './Touchable';

type RankedScores = Scores & Pick<MatchSummary, 'ranking'> & { inConflict?: boolean };

type Props = Pick<TouchableProps, 'onPress'> & {
  /** Once there is one, it gives the teams and their score. */
  summary?: RankedScores | null;
  /** Who will play. A side without a colour is not known yet. */
  sides?: readonly { name: string; colour?: string }[];
  /** The line above the teams. */
  header?: ReactNode;
  /** What stands below them. */
  children?: ReactNode;
};

/** A match or fixture in a list. */
export function ScoreCard({ summary, sides = [], header, children, ...rest }: Props) {
  const isTextVeryLarge = useIsTextVeryLarge();
  const winner = summary?.ranking?.[0];
  const teams = summary?.teams ?? sides;
  const hasProvidedNames = use(TeamNamesContext).length > 0;
  const lines = teams.map(({ name, colour }, index) => {
    const muted = !colour || (winner !== undefined && winner !== index);
    return (
      <TeamLine key={index} name={name} colour={colour} muted={muted}>
        {summary && <Score summary={summary} index={index} muted={muted} />}
      </TeamLine>
    );
  });
  return (
    <Card {...rest} style={styles.card}>
      {!!header && (
        <Row wrap={isTextVeryLarge} style={styles.header}>
          {header}
        </Row>
      )}
      {hasProvidedNames ? lines : <TeamNamesProvider teams={teams}>{lines}</TeamNamesProvider>}
      {summary?.inConflict && <ConflictMark />}
      {children}
    </Card>
  );
}

function ConflictMark() {
  const { t } = useWords();
  return (
    <Row wrap>
      <Badge icon="git-compare-outline" tone="live" label={t('conflict.banner')} />
      <Text variant="caption" tone="muted">
        {t('spectator.lastAgreed')}
      </Text>
    </Row>
  );
}

function Score({
  summary,
  index,
  muted,
}: {
  summary: RankedScores;
  index: number;
  muted: boolean;
}) {
  const isLive = summary.status === 'live';
  return (
    <>
      {isLive && summary.kind === 'match' && (
        <Text variant="caption" tone="muted" tabular>
          {summary.setsWon[index]}
        </Text>
      )}
      <Text
        variant="score"
        tone={muted ? 'muted' : 'text'}
        style={[styles.score, isLive && styles.live]}
      >
        {getMainScore(summary)[index]}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  header: { minHeight: 24, rowGap: 0 },
  score: { minWidth: 28, paddingRight: 2, textAlign: 'right' },
  live: { minWidth: 32, fontSize: 28 },
});
