import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Icon, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { listPlayersOffCourt } from '@/core/match/bench';
import type { Side } from '@/core/match/sides';
import { getCardsText, getSubstitutionsText } from '@/lib/i18n/benchWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { ONE_LINE } from '../board/fit';
import { Cards } from '../Cards';
import { useMatchSelector } from '../ScoreboardContext';
import { BenchPlayers } from './BenchPlayers';

type Props = {
  side: Side;
  /** The least height of the content. */
  minHeight: number;
  /** Reports the height that the content needs. */
  onHeight: (height: number) => void;
};

/** One team's bench, its substitutions in this set and its cards in this match. */
export function BenchCard({ side, minHeight, onHeight }: Props) {
  const { t } = useWords();
  const { teamName, hasBench, substitutions, cards } = useMatchSelector((match) => ({
    teamName: match.state.teams[side].name,
    hasBench:
      match.state.format.subsPerSet !== null && listPlayersOffCourt(match.state, side).length > 0,
    substitutions: getSubstitutionsText(t, match, side),
    cards: getCardsText(t, match.state, side),
  }));
  return (
    <Card role="region" aria-label={dotted(t('lineup.bench'), teamName)} style={styles.card}>
      <View style={{ minHeight }}>
        <Column gap="sm" onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>
          {hasBench && (
            <>
              <Text variant="section" tone="muted" {...ONE_LINE}>
                {t('lineup.bench')}
              </Text>
              <BenchPlayers side={side} />
              <SummaryLine
                icon={<Icon name="repeat" size={18} tone="muted" />}
                text={substitutions}
              />
            </>
          )}
          <SummaryLine icon={<Cards kind="expulsion" height={16} />} text={cards} />
        </Column>
      </View>
    </Card>
  );
}

function SummaryLine({ icon, text }: { icon: ReactNode; text: string }) {
  return (
    <Row gap="xs" style={styles.line}>
      <View style={styles.icon}>{icon}</View>
      <Text variant="caption" tone="muted" grow {...ONE_LINE} numberOfLines={3}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.md },
  line: { alignItems: 'flex-start' },
  icon: { width: 26, height: 18, alignItems: 'center', justifyContent: 'center' },
});
