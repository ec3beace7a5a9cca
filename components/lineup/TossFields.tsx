import { StyleSheet } from 'react-native';
import { Ball, Column, Row, Text } from '@/components/ui';
import { inkOn } from '@/constants/colours';
import { RADIUS, SPACE } from '@/constants/layout';
import { opponentOf } from '@/core/match/sides';
import { useWords } from '@/lib/i18n/useWords';
import { SideChoice } from './SideChoice';
import type { OpeningDraft } from './openingDraft';

export function TossFields({ draft }: { draft: OpeningDraft }) {
  const { t } = useWords();
  const { teams } = draft.state;
  const { firstServer, left } = draft.opening;
  return (
    <>
      <SideChoice
        label={t('toss.firstServe')}
        teams={teams}
        value={firstServer}
        onChange={(side) => draft.editToss({ firstServer: side })}
      />
      <SideChoice
        label={t('toss.left')}
        teams={teams}
        value={left}
        onChange={(side) => draft.editToss({ left: side })}
      />
      <Row aria-hidden>
        {[left, opponentOf(left)].map((side) => {
          const { name, colour } = teams[side];
          return (
            <Column key={side} grow gap="xs" style={[styles.half, { backgroundColor: colour }]}>
              <Text
                variant="section"
                colour={inkOn(colour)}
                centred
                numberOfLines={1}
                style={styles.name}
              >
                {name}
              </Text>
              {side === firstServer && <Ball size={24} colour={inkOn(colour)} />}
            </Column>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  half: {
    alignItems: 'center',
    alignSelf: 'stretch',
    padding: SPACE.md,
    borderRadius: RADIUS.card,
  },
  name: { maxWidth: '100%', paddingHorizontal: 2 },
});
