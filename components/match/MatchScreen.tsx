import { HeatScreen } from '@/components/heat/HeatScreen';
import { NotFound } from '@/components/ui';
import { replayHeat } from '@/core/heat/replay';
import { replay } from '@/core/match/replay';
import type { MatchLog } from '@/core/schemas/event';
import { useMatchItem, useMatchOnScreen } from '@/store/matchHooks';
import { ClearedMatch } from './ClearedMatch';
import { Scoreboard } from './Scoreboard';
import { UntilResult } from './UntilResult';

/** Scores whichever the log holds: a match or a side-out heat. */
export function MatchScreen({ id, log }: { id: string; log: MatchLog }) {
  useMatchOnScreen(id);
  const tournamentId = useMatchItem(id)?.record.tournamentId;
  const { match } = replay(log);
  if (match) {
    return (
      <UntilResult id={id} isOver={match.state.phase === 'over'}>
        <Scoreboard id={id} />
      </UntilResult>
    );
  }
  const { heat } = replayHeat(log);
  if (heat) return <HeatScreen id={id} heat={heat} />;
  return tournamentId ? (
    <ClearedMatch id={id} tournamentId={tournamentId} log={log} />
  ) : (
    <NotFound />
  );
}
