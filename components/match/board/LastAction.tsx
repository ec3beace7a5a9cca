import { StyleSheet } from 'react-native';
import { TeamMark, Text } from '@/components/ui';
import { scaleType } from '@/constants/type';
import { scoreText } from '@/core/match/sides';
import { entryText, teamNamedBy } from '@/lib/i18n/matchWords';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchSelector } from '../ScoreboardContext';

/** The last entry of the history, as the items of a row. */
export function LastAction({ scale }: { scale: number }) {
  const { t } = useWords();
  const { colour, score, text } = useMatchSelector(({ history, state: { teams, left } }) => {
    const entry = history.findLast(({ mark }) => mark !== 'struck');
    const side = entry && teamNamedBy(entry.action);
    return {
      colour: side ? teams[side].colour : undefined,
      score: entry && scoreText(entry.score, left),
      text: entry && entryText(t, teams, entry),
    };
  });
  return (
    <>
      <TeamMark colour={colour} />
      <Text
        variant="strong"
        tabular
        maxFontSizeMultiplier={1.3}
        style={[styles.score, scaleType('strong', scale)]}
      >
        {score}
      </Text>
      <Text
        variant="caption"
        tone="muted"
        grow
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={scaleType('caption', scale)}
      >
        {text}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ score: { flexShrink: 0 } });
