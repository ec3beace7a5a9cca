import { router, useFocusEffect } from 'expo-router';
import { LineupScreen } from '@/components/lineup/LineupScreen';
import { Row } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { currentPause } from '@/core/match/prompts';
import { replay, type Match } from '@/core/match/replay';
import type { MatchLog } from '@/core/schemas/event';
import { usePalette } from '@/lib/theme/usePalette';
import { Countdown } from './board/Countdown';
import { UndoButton } from './UndoButton';
import { useNextSetDraft } from './useNextSetDraft';
import { usePress } from './usePress';

const returnToScoreboard = (matchId: string) => router.dismissTo(`/match/${matchId}`);

/** The Lineup screen during an interval. Once that is over, or undone, it returns to the scoreboard. */
export function NextSetLineups({ id, log }: { id: string; log: MatchLog }) {
  const { match } = replay(log);
  const inInterval = match?.state.phase === 'beforeSet';

  useFocusEffect(() => {
    if (!inInterval) returnToScoreboard(id);
  });

  if (!inInterval) return null;
  return <NextSetEditor key={match.state.set} matchId={id} match={match} />;
}

function NextSetEditor({ matchId, match }: { matchId: string; match: Match }) {
  const palette = usePalette();
  const press = usePress(matchId);
  const { draft, startActions } = useNextSetDraft(matchId, match.state);
  const pause = currentPause(match);

  return (
    <LineupScreen
      draft={draft}
      onStart={() => press(startActions)}
      onBack={() => returnToScoreboard(matchId)}
      actions={
        <Row style={{ paddingRight: SPACE.md }}>
          {pause && <Countdown {...pause} colour={palette.accent} />}
        </Row>
      }
    >
      <UndoButton grow log={match.log} onPress={() => press({ type: 'undo' })} />
    </LineupScreen>
  );
}
