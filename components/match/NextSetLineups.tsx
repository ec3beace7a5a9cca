import { router, useFocusEffect } from 'expo-router';
import { LineupScreen } from '@/components/lineup/LineupScreen';
import { Row } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { currentPause } from '@/core/match/prompts';
import { replay } from '@/core/match/replay';
import type { MatchLog } from '@/core/schemas/event';
import { usePalette } from '@/lib/theme/usePalette';
import { Countdown } from './board/Countdown';
import { UndoButton } from './UndoButton';
import { usePress } from './usePress';

/** The Lineup screen during an interval. Once that is over, or undone, it returns to the scoreboard. */
export function NextSetLineups({ id, log }: { id: string; log: MatchLog }) {
  const palette = usePalette();
  const press = usePress(id);
  const { match } = replay(log);
  const inInterval = match?.state.phase === 'beforeSet';
  const toScoreboard = () => router.dismissTo(`/match/${id}`);

  useFocusEffect(() => {
    if (!inInterval) toScoreboard();
  });

  if (!inInterval) return null;
  const pause = currentPause(match);
  return (
    <LineupScreen
      key={match.state.set}
      state={match.state}
      onStart={(payload) => press({ type: 'setStart', payload })}
      onBack={toScoreboard}
      actions={
        <Row style={{ paddingRight: SPACE.md }}>
          {pause && <Countdown {...pause} colour={palette.accent} />}
        </Row>
      }
    >
      <UndoButton grow log={log} onPress={() => press({ type: 'undo' })} />
    </LineupScreen>
  );
}
