import { StyleSheet } from 'react-native';
import { getFullTextProps, MARK_INSET, TeamMark, Text, useSentenceFitter } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { scaleType } from '@/constants/type';
import type { Match } from '@/core/match/replay';
import { scoreText } from '@/core/match/sides';
import { entryText, teamNamedBy } from '@/lib/i18n/matchWords';
import { useWords } from '@/lib/i18n/useWords';
import { useFontScale } from '@/lib/theme/fontScale';
import { useMatchSelector } from '../ScoreboardContext';
import { MatchValue } from './MatchValue';

/** The width of a score such as "24–24". */
const SCORE_WIDTH = 48;
const MAX_SCORE_FONT_SCALE = 1.3;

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
export function LastAction({ width, scale }: { width: number; scale: number }) {
  const { t } = useWords();
  const textProps = {
    variant: 'caption',
    tone: 'muted',
    grow: true,
    numberOfLines: 2,
    maxFontSizeMultiplier: 1.2,
    style: scaleType('caption', scale),
  } as const;
  const smallTextProps = {
    ...textProps,
    numberOfLines: 3,
    maxFontSizeMultiplier: 1,
    style: { fontSize: 11 * scale, lineHeight: 13 * scale },
  };
  const scoreWidth = SCORE_WIDTH * scale * Math.min(useFontScale(), MAX_SCORE_FONT_SCALE);
  const textWidth = width - MARK_INSET - scoreWidth - SPACE.sm;
  const fitSentence = useSentenceFitter(
    { ...textProps, width: textWidth },
    { ...smallTextProps, width: textWidth },
  );

  function selectFullText(match: Match) {
    const entry = findLastEntry(match);
    return entry && entryText(t, match.state.teams, entry);
  }
  const selectFitted = (match: Match) => fitSentence(selectFullText(match) ?? '');
  const selectText = (match: Match) => selectFitted(match).text;
  const isSmall = useMatchSelector((match) => selectFitted(match).isSmall);
  // Undefined while no name is shortened, so that a point then renders only `MatchValue`.
  const fullText = useMatchSelector((match) => {
    const text = selectFullText(match);
    return text && fitSentence(text).text !== text ? text : undefined;
  });

  return (
    <>
      <LastTeamMark />
      <Text
        variant="strong"
        tabular
        maxFontSizeMultiplier={MAX_SCORE_FONT_SCALE}
        style={[styles.score, scaleType('strong', scale)]}
      >
        <MatchValue select={selectScore} />
      </Text>
      <Text
        {...(isSmall ? smallTextProps : textProps)}
        {...(fullText && getFullTextProps(fullText))}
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
