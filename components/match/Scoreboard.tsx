import { useState } from 'react';
import { awaitedReplacement } from '@/core/match/eligibility';
import { opponentOf, type Side } from '@/core/match/sides';
import { useMatchPreferences } from '@/store/scorerHooks';
import { PlayerBoard } from './board/PlayerBoard';
import { ReplacementPrompt } from './board/ReplacementPrompt';
import { ScoreAnnouncer } from './board/ScoreAnnouncer';
import { ScoreOnlyBoard } from './board/ScoreOnlyBoard';
import { TapShield } from './board/TapShield';
import { useScoringKeys } from './board/useScoringKeys';
import type { SheetRequest } from './desk';
import {
  ScoreboardContext,
  useMatchSelector,
  useScoreboard,
  useWholeMatch,
} from './ScoreboardContext';
import { MatchSheet } from './sheets/MatchSheet';
import { BenchSelectionProvider } from './table/BenchSelection';
import { usePress } from './usePress';

/** Each part selects what it shows from the match, so a point renders only the parts that it changes. */
export function Scoreboard({ id }: { id: string }) {
  const press = usePress(id);
  const [sheet, open] = useState<SheetRequest | null>(null);
  return (
    <ScoreboardContext value={{ id, press, open, close: () => open(null) }}>
      <BenchSelectionProvider>
        <Board sheet={sheet} />
      </BenchSelectionProvider>
    </ScoreboardContext>
  );
}

function Board({ sheet }: { sheet: SheetRequest | null }) {
  const { id, press, open } = useScoreboard();
  const hidesPlayers = useMatchPreferences(id)?.hidesPlayers;
  const { left, scoreOnly, replacingTeam } = useMatchSelector(({ state }) => ({
    left: state.left,
    scoreOnly: state.format.scoreOnly,
    replacingTeam: awaitedReplacement(state)?.team,
  }));
  const right = opponentOf(left);

  const givePoint = (team: Side) =>
    replacingTeam
      ? open({ kind: 'substitution', side: replacingTeam })
      : void press({ type: 'point', team });

  useScoringKeys({
    left: () => givePoint(left),
    right: () => givePoint(right),
    leftTimeout: () => press({ type: 'timeout', team: left }),
    rightTimeout: () => press({ type: 'timeout', team: right }),
    undo: () => press({ type: 'undo' }),
    history: () => open({ kind: 'history' }),
  });

  const Layout = scoreOnly || hidesPlayers ? ScoreOnlyBoard : PlayerBoard;
  const shield = (
    <>
      {!sheet && <TapShield />}
      <SetStartShield />
    </>
  );
  return (
    <Layout onPoint={givePoint} shield={shield}>
      <ScoreAnnouncer />
      {sheet && <OpenMatchSheet request={sheet} />}
      {replacingTeam && <ReplacementPrompt side={replacingTeam} />}
    </Layout>
  );
}

/** Covers the controls that have just replaced the Start button. */
function SetStartShield() {
  return useMatchSelector(({ log }) => log.at(-1)?.type === 'setStart') && <TapShield />;
}

function OpenMatchSheet({ request }: { request: SheetRequest }) {
  const scoreboard = useScoreboard();
  const match = useWholeMatch();
  return <MatchSheet request={request} {...scoreboard} match={match} />;
}
