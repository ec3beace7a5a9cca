import { useDeferredValue, useState } from 'react';
import { awaitedReplacement } from '@/core/match/eligibility';
import { opponentOf, type Side } from '@/core/match/sides';
import type { Match } from '@/core/match/replay';
import { useMatchPreferences } from '@/store/scorerHooks';
import { BoardFrame } from './board/BoardFrame';
import { CommonControls } from './board/CommonControls';
import { FreshScore } from './board/FreshPoints';
import { LineupButton, StartSetButton } from './board/IntervalControls';
import { MatchHeader } from './board/MatchHeader';
import { RotationGrid } from './board/RotationGrid';
import { ScoreAnnouncer } from './board/ScoreAnnouncer';
import { ScoreOnlyBoard } from './board/ScoreOnlyBoard';
import { SetSummary } from './board/SetSummary';
import { shownScore } from './board/shown';
import { StatusRow } from './board/StatusRow';
import { TapShield } from './board/TapShield';
import { TeamControls } from './board/TeamControls';
import { TeamHalf } from './board/TeamHalf';
import { useScoringKeys } from './board/useScoringKeys';
import type { SheetRequest } from './desk';
import { MatchSheet } from './sheets/MatchSheet';
import { ReplacementPrompt } from './sheets/ReplacementPrompt';
import { usePress } from './usePress';

type Props = { id: string; match: Match };

/** A new score is painted first, and the rest of the board straight after. */
export function Scoreboard({ id, match }: Props) {
  const following = useDeferredValue(match);
  return (
    <FreshScore value={shownScore(match.state)}>
      <Board id={id} match={following} />
    </FreshScore>
  );
}

function Board({ id, match }: Props) {
  const press = usePress(id);
  const [sheet, open] = useState<SheetRequest | null>(null);
  const hidesPlayers = useMatchPreferences(id)?.hidesPlayers;
  const { state, log } = match;
  const [left, right] = [state.left, opponentOf(state.left)];
  const inInterval = state.phase === 'beforeSet';
  const awaited = awaitedReplacement(state);
  const desk = { id, match, press, open, close: () => open(null) };

  const openHistory = () => open({ kind: 'history' });
  const givePoint = (team: Side) =>
    awaited
      ? open({ kind: 'substitution', side: awaited.team })
      : void press({ type: 'point', team });

  useScoringKeys({
    left: () => givePoint(left),
    right: () => givePoint(right),
    leftTimeout: () => press({ type: 'timeout', team: left }),
    rightTimeout: () => press({ type: 'timeout', team: right }),
    undo: () => press({ type: 'undo' }),
    history: openHistory,
  });

  const shield = (
    <>
      {!sheet && <TapShield />}
      {log.at(-1)?.type === 'setStart' && <TapShield />}
    </>
  );
  const overlays = (
    <>
      <ScoreAnnouncer state={state} />
      {sheet && <MatchSheet request={sheet} {...desk} />}
      {awaited && <ReplacementPrompt key={log.length} side={awaited.team} open={open} />}
    </>
  );
  if (state.format.scoreOnly || hidesPlayers) {
    return (
      <ScoreOnlyBoard {...desk} onPoint={givePoint} shield={shield}>
        {overlays}
      </ScoreOnlyBoard>
    );
  }

  const controlsOf = (side: Side) => (
    <TeamControls state={state} side={side} press={press} open={open} />
  );
  return (
    <BoardFrame
      id={id}
      log={log}
      header={<MatchHeader id={id} match={match} open={open} />}
      status={<StatusRow match={match} press={press} open={open} />}
      court={inInterval ? <SetSummary match={match} /> : <RotationGrid state={state} open={open} />}
      left={<TeamHalf state={state} side={left} onPoint={givePoint} />}
      right={<TeamHalf state={state} side={right} onPoint={givePoint} />}
      leftControls={inInterval ? <LineupButton id={id} /> : controlsOf(left)}
      rightControls={inInterval ? <StartSetButton {...desk} /> : controlsOf(right)}
      controls={<CommonControls match={match} press={press} open={open} />}
      shield={shield}
    >
      {overlays}
    </BoardFrame>
  );
}
