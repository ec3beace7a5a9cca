import { StyleSheet } from 'react-native';
import { Card, CARD_INSET, NameText, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { likelyOpening } from '@/core/match/lineup';
import { setRecords } from '@/core/match/setRecord';
import { needsToss } from '@/core/match/setRules';
import type { Side } from '@/core/match/sides';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { formatDuration } from '@/lib/i18n/format';
import { effectText } from '@/lib/i18n/matchWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useWholeMatch } from '../ScoreboardContext';
import { ONE_LINE } from './fit';
import { leftToRight } from './shown';

const TWO_LINES = { centred: true, numberOfLines: 2, maxFontSizeMultiplier: 1 };

/** Stands in the court's place through an interval: the set just played, and what comes next. */
export function SetSummary() {
  const { t } = useWords();
  const match = useWholeMatch();
  const width = useContentWidth() - CARD_INSET;
  const { state } = match;
  const { set, teams } = state;
  const last = setRecords(match).at(-1);
  const exceptional = last?.substitutions.filter((made) => made.exceptional) ?? [];
  const [left, right] = leftToRight(state);
  const owed = dotted(
    ...state.owedPoints.map((side) => t('effect.point', { team: teams[side].name })),
  );
  const next = needsToss(state)
    ? t('match.interval.tossNext', { set })
    : t('match.interval.servesNext', { team: teams[likelyOpening(state).firstServer].name });

  function tally(label: string, moments: readonly { team: Side }[]) {
    const countOf = (side: Side) => (
      <Text variant="strong" tabular {...ONE_LINE}>
        {moments.filter(({ team }) => team === side).length}
      </Text>
    );
    return (
      <Row style={styles.tally}>
        {countOf(left)}
        <Text variant="caption" tone="muted" centred grow {...ONE_LINE}>
          {label}
        </Text>
        {countOf(right)}
      </Row>
    );
  }

  return (
    <Card role="group" aria-label={t('match.interval.summary')} style={styles.card}>
      {last && (
        <>
          <NameText isSentence variant="heading" width={width} {...TWO_LINES}>
            {effectText(
              t,
              teams,
              last.winner
                ? { ...last, kind: 'setWon', team: last.winner }
                : { ...last, kind: 'setDrawn' },
            )}
          </NameText>
          {tally(t('match.timeouts'), last.timeouts)}
          {state.format.subsPerSet !== null &&
            tally(
              t('match.substitutions'),
              last.substitutions.filter((made) => !made.exceptional),
            )}
          {exceptional.length > 0 && tally(t('match.exceptionalSubstitutions'), exceptional)}
        </>
      )}
      <NameText isSentence variant="label" tone="accent" width={width} {...TWO_LINES}>
        {dotted(owed || (!!last?.durationMs && formatDuration(t, last.durationMs)), next)}
      </NameText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 146,
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACE.xs,
  },
  tally: { alignSelf: 'center', width: '100%', maxWidth: 220 },
});
