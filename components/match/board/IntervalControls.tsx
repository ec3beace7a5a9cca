import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui';
import { SPACE, TOUCH } from '@/constants/layout';
import { needsNewLineups } from '@/core/match/lineup';
import { needsToss } from '@/core/match/setRules';
import { useWords } from '@/lib/i18n/useWords';
import { useScoreboard, useWholeMatch } from '../ScoreboardContext';
import { useNextSetDraft } from '../useNextSetDraft';

/** Each button has half of the scoreboard's width, and a fixed height. */
const MAX_FONT_SCALE = 1.1;

const openLineups = (id: string) => router.push(`/match/${id}/lineup`);

export function LineupButton({ id }: { id: string }) {
  const { t } = useWords();
  return (
    <Button
      grow
      icon="people-outline"
      label={t('lineup.title')}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onPress={() => openLineups(id)}
    />
  );
}

/** Starts the next set with the lineups as entered or as before, unless one has a gap or there is a toss to make. */
export function StartSetButton() {
  const { t } = useWords();
  const { id, press, open } = useScoreboard();
  const { state } = useWholeMatch();
  const { draft, startActions } = useNextSetDraft(id, state);
  const needsReview = needsNewLineups(state) && !draft.hasLineupEdits;

  function start() {
    if (draft.validationError || needsReview) openLineups(id);
    else if (needsToss(state)) open({ kind: 'toss' });
    else void press(startActions);
  }

  return (
    <Button
      grow
      variant="primary"
      label={t('lineup.start', { set: state.set })}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onPress={start}
      style={styles.start}
    />
  );
}

const styles = StyleSheet.create({
  start: { minHeight: TOUCH, paddingHorizontal: SPACE.xs, paddingVertical: 0 },
});
