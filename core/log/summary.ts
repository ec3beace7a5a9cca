import { heatRanking } from '@/core/heat/heat';
import { isHeat, replayHeat, type Heat } from '@/core/heat/replay';
import { isBareStart, replay, type Match } from '@/core/match/replay';
import { opponentOf, SIDES, type Score, type Side } from '@/core/match/sides';
import { setScores } from '@/core/match/state';
import type { MatchLog } from '@/core/schemas/event';
import type { MatchSummary } from '@/core/schemas/match';
import { findClosingSignature } from './closure';
import { openConflict } from './conflict';

type Outcome = Omit<
  MatchSummary,
  'status' | 'inConflict' | 'lastEventAt' | 'lastDeviceId' | 'eventCount'
>;

const indexOf = (side: Side) => SIDES.indexOf(side);
const asList = ({ A, B }: Score) => [A, B];

const matchOutcome = ({ state, startedAt, endedAt }: Match): Outcome => ({
  kind: 'match',
  discipline: state.format.discipline,
  teams: SIDES.map((side) => state.teams[side]).map(({ id, name, colour }) => ({
    id,
    name,
    colour,
  })),
  ending: state.ending,
  sets: setScores(state).map(asList),
  setsWon: asList(state.setsWon),
  setsToWin: state.format.setsToWin,
  ...(state.format.fixedSets && { fixedSets: state.format.fixedSets }),
  serving: state.phase === 'playing' ? indexOf(state.serving) : null,
  ranking: state.winner && [state.winner, opponentOf(state.winner)].map(indexOf),
  startedAt,
  endedAt,
});

const heatOutcome = ({ state, startedAt, endedAt }: Heat): Outcome => ({
  kind: 'heat',
  discipline: 'beach',
  teams: state.pairs.map(({ team }) => team),
  ending: state.ending,
  sets: [state.pairs.map(({ points }) => points)],
  setsWon: state.pairs.map(() => 0),
  setsToWin: 1,
  serving: state.ending ? null : (state.queue[0] ?? null),
  ranking: state.ending && heatRanking(state).map(({ seed }) => seed),
  startedAt,
  endedAt,
});

function outcomeOf(log: MatchLog): Outcome | null {
  if (isHeat(log)) {
    const { heat } = replayHeat(log);
    return heat && heatOutcome(heat);
  }
  const { match } = replay(log);
  return match && !isBareStart(match.history) ? matchOutcome(match) : null;
}

/** Null before the start, after a reset, and once a result with no play is undone. */
export function summarize(log: MatchLog): MatchSummary | null {
  const outcome = outcomeOf(log);
  const last = log.at(-1);
  if (!outcome || !last) return null;
  const statusWhenOver = outcome.ranking || outcome.ending === 'draw' ? 'finished' : 'abandoned';
  return {
    ...outcome,
    status: outcome.ending ? statusWhenOver : 'live',
    inConflict: openConflict(log) !== null,
    ...(findClosingSignature(log) && { isClosed: true }),
    lastEventAt: last.createdAt,
    lastDeviceId: last.deviceId,
    eventCount: log.length,
  };
}
