import { heatRanking } from '@/core/heat/heat';
import { isHeat, replayHeat, type Heat } from '@/core/heat/replay';
import { isBareStart, replay, type Match } from '@/core/match/replay';
import { opponentOf, SIDES, type Score, type Side } from '@/core/match/sides';
import { setScores } from '@/core/match/state';
import type { MatchLog } from '@/core/schemas/event';
import type { MatchSummary } from '@/core/schemas/match';
import { findClosingSignature } from './closure';
import { getAgreedLog } from './agreedLog';
import { openConflict } from './conflict';
import { getDeviceTime } from './matchTime';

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

function getOutcome(log: MatchLog, inConflict: boolean): Outcome | null {
  if (isHeat(log)) {
    const { heat } = replayHeat(log);
    return heat && heatOutcome(heat);
  }
  const { match } = replay(log);
  return match && (inConflict || !isBareStart(match.history)) ? matchOutcome(match) : null;
}

/**
 * Null before the start, after a reset, and once a result with no play is undone. During a conflict
 * it gives the last agreed score.
 */
export function summarize(log: MatchLog): MatchSummary | null {
  const inConflict = openConflict(log) !== null;
  const outcome = getOutcome(getAgreedLog(log), inConflict);
  const last = log.at(-1);
  if (!outcome || !last) return null;
  const statusWhenOver = outcome.ranking || outcome.ending === 'draw' ? 'finished' : 'abandoned';
  return {
    ...outcome,
    status: outcome.ending ? statusWhenOver : 'live',
    ...(findClosingSignature(log) && { isClosed: true }),
    inConflict,
    lastEventAt: getDeviceTime(last),
    lastDeviceId: last.deviceId,
    eventCount: log.length,
  };
}
