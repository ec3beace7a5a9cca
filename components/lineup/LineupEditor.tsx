import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Column, MARK_INSET, NameText, Row, Segmented, TeamMark } from '@/components/ui';
import { MAX_WIDTH, SPACE } from '@/constants/layout';
import { needsNewLineup } from '@/core/match/lineup';
import { SIDES, type Side } from '@/core/match/sides';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { TeamLineup } from './TeamLineup';
import type { OpeningDraft } from './openingDraft';

/** The badge with the count of players, and its gap, at the largest text size. */
const COUNT_WIDTH = 72;

type Props = {
  draft: OpeningDraft;
  /** Shows the lineups side by side, instead of one tab for each. */
  showsBothTeams?: boolean;
};

/** Both layouts share one tree, so that rotating a tablet keeps the open sheet of the team last touched. */
export function LineupEditor({ draft, showsBothTeams }: Props) {
  const { t } = useWords();
  const [shown, setShown] = useState<Side>(
    draft.invalidSide ?? SIDES.find((side) => needsNewLineup(draft.state, side)) ?? 'A',
  );
  const { teams, format } = draft.state;
  if (format.scoreOnly) return null;
  const options = SIDES.map((side) => {
    const placed = draft.opening.lineups[side].positions.length;
    const label = dotted(teams[side].name, `${placed}/${format.playersOnCourt}`);
    return { value: side, label };
  });
  return (
    <>
      {!showsBothTeams && (
        <Segmented
          tabs
          label={t('tabs.teams')}
          options={options}
          value={shown}
          onChange={setShown}
        />
      )}
      <Row style={styles.columns}>
        {(showsBothTeams ? SIDES : [shown]).map((side) => (
          <Column
            key={side}
            grow
            role="region"
            aria-label={teams[side].name}
            onTouchStart={() => setShown(side)}
          >
            {showsBothTeams && <TeamHeading draft={draft} side={side} />}
            <TeamLineup draft={draft} side={side} />
          </Column>
        ))}
      </Row>
    </>
  );
}

function TeamHeading({ draft, side }: { draft: OpeningDraft; side: Side }) {
  const { teams, format } = draft.state;
  const playerCount = draft.opening.lineups[side].positions.length;
  const columnWidth = (useContentWidth(MAX_WIDTH.screen) - SPACE.xxl) / 2;
  return (
    <Row>
      <TeamMark colour={teams[side].colour} />
      <NameText
        role="heading"
        aria-level={2}
        variant="heading"
        grow
        width={columnWidth - MARK_INSET - COUNT_WIDTH}
        numberOfLines={2}
      >
        {teams[side].name}
      </NameText>
      <Badge
        label={`${playerCount}/${format.playersOnCourt}`}
        tone={playerCount < format.playersOnCourt ? 'accent' : 'fine'}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start', gap: SPACE.xxl } });
