import { router, useFocusEffect } from 'expo-router';
import { LineupScreen } from '@/components/lineup/LineupScreen';
import { useOpeningDraft } from '@/components/lineup/useOpeningDraft';
import { confirmDiscard, Row, useLeaveGuard } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { currentPause } from '@/core/match/prompts';
import { replay, type Match } from '@/core/match/replay';
import { wouldUndoReopenSet } from '@/core/match/undoPreview';
import type { MatchLog } from '@/core/schemas/event';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { Countdown } from './board/Countdown';
import { UndoButton } from './UndoButton';
import { usePress } from './usePress';

const returnToScoreboard = (matchId: string) => router.dismissTo(`/match/${matchId}`);

/** The Lineup screen during an interval. Once that is over, or undone, it returns to the scoreboard. */
export function NextSetLineups({ id, log }: { id: string; log: MatchLog }) {
  const { match } = replay(log);
  const inInterval = match?.state.phase === 'beforeSet';

  // The editor and its leave guard are unmounted before this navigates.
  useFocusEffect(() => {
    if (!inInterval) returnToScoreboard(id);
  });

  if (!inInterval) return null;
  return <NextSetEditor key={match.state.set} matchId={id} match={match} />;
}

function NextSetEditor({ matchId, match }: { matchId: string; match: Match }) {
  const { t } = useWords();
  const palette = usePalette();
  const press = usePress(matchId);
  const draft = useOpeningDraft(match.state);
  const pause = currentPause(match);
  useLeaveGuard(draft.isDirty);

  async function undoLastAction() {
    const discardsDraft = draft.isDirty && wouldUndoReopenSet(match.log);
    if (discardsDraft && !(await confirmDiscard(t))) return;
    await press({ type: 'undo' });
  }

  return (
    <LineupScreen
      draft={draft}
      onStart={(payload) => press({ type: 'setStart', payload })}
      onBack={() => returnToScoreboard(matchId)}
      actions={
        <Row style={{ paddingRight: SPACE.md }}>
          {pause && <Countdown {...pause} colour={palette.accent} />}
        </Row>
      }
    >
      <UndoButton grow log={match.log} onPress={undoLastAction} />
    </LineupScreen>
  );
}
