import { StyleSheet } from 'react-native';
import { Ball, Column, NameText, Row } from '@/components/ui';
import { inkOn } from '@/constants/colours';
import { RADIUS, SPACE } from '@/constants/layout';
import { opponentOf } from '@/core/match/sides';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { useWords } from '@/lib/i18n/useWords';
import { SideChoice } from './SideChoice';
import type { OpeningDraft } from './openingDraft';

/** Room for the overhang of an italic letter. */
const NAME_PADDING = 2;

export function TossFields({ draft }: { draft: OpeningDraft }) {
  const { t } = useWords();
  const { teams } = draft.state;
  const { firstServer, left } = draft.opening;
  const nameWidth = (useContentWidth() - SPACE.sm) / 2 - 2 * (SPACE.md + NAME_PADDING);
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
              <NameText
                width={nameWidth}
                variant="section"
                colour={inkOn(colour)}
                centred
                numberOfLines={2}
                style={styles.name}
              >
                {name}
              </NameText>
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
  name: { maxWidth: '100%', paddingHorizontal: NAME_PADDING },
});
