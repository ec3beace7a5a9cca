import { StyleSheet } from 'react-native';
import { TeamMark, Text } from '@/components/ui';
import { scaleType } from '@/constants/type';
import type { Match } from '@/core/match/replay';
import { scoreText } from '@/core/match/sides';
import { entryText, teamNamedBy } from '@/lib/i18n/matchWords';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchSelector } from '../ScoreboardContext';
import { MatchValue } from './MatchValue';

const findLastEntry = ({ history }: Match) => history.findLast(({ mark }) => mark !== 'struck');

function selectScore(match: Match) {
  const entry = findLastEntry(match);
  return entry && scoreText(entry.score, match.state.left);
}

function selectColour(match: Match) {
  const entry = findLastEntry(match);
  const side = entry && teamNamedBy(entry.action);
  return side ? match.state.teams[side].colour : undefined;
}

/** The last entry of the history, as the items of a row. */
export function LastAction({ scale }: { scale: number }) {
  const { t } = useWords();

  function selectText(match: Match) {
    const entry = findLastEntry(match);
    return entry && entryText(t, match.state.teams, entry);
  }

  return (
    <>
      <LastTeamMark />
      <Text
        variant="strong"
        tabular
        maxFontSizeMultiplier={1.3}
        style={[styles.score, scaleType('strong', scale)]}
      >
        <MatchValue select={selectScore} />
      </Text>
      <Text
        variant="caption"
        tone="muted"
        grow
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={scaleType('caption', scale)}
      >
        <MatchValue select={selectText} />
      </Text>
    </>
  );
}

function LastTeamMark() {
  return <TeamMark colour={useMatchSelector(selectColour)} />;
}

const styles = StyleSheet.create({ score: { flexShrink: 0 } });
