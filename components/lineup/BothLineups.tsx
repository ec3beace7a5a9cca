import { StyleSheet } from 'react-native';
import { Badge, Column, Row, TeamMark, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { SIDES } from '@/core/match/sides';
import type { OpeningDraft } from './openingDraft';
import { TeamLineup } from './TeamLineup';

/** The lineups of both teams side by side, for a tablet. */
export function BothLineups({ draft }: { draft: OpeningDraft }) {
  const { teams, format } = draft.state;
  return (
    <Row style={styles.columns}>
      {SIDES.map((side) => {
        const { name, colour } = teams[side];
        const playerCount = draft.opening.lineups[side].positions.length;
        return (
          <Column key={side} grow role="region" aria-label={name}>
            <Row>
              <TeamMark colour={colour} />
              <Text role="heading" aria-level={2} variant="heading" grow numberOfLines={2}>
                {name}
              </Text>
              <Badge
                label={`${playerCount}/${format.playersOnCourt}`}
                tone={playerCount < format.playersOnCourt ? 'accent' : 'fine'}
              />
            </Row>
            <TeamLineup draft={draft} side={side} />
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start', gap: SPACE.xxl } });
