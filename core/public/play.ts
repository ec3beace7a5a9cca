import { heatRanking } from '@/core/heat/heat';
import { isHeat, replayHeat, type Heat } from '@/core/heat/replay';
import { getAgreedLog } from '@/core/log/agreedLog';
import { getClock } from '@/core/match/clock';
import { placesOf, serverOf } from '@/core/match/court';
import { currentPause, pointAtStake, type Pause } from '@/core/match/prompts';
import { isBareStart, replay, type Match } from '@/core/match/replay';
import type { Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import { statisticsOf } from '@/core/match/statistics';
import type { MatchLog } from '@/core/schemas/event';
import type { TeamBadge } from '@/core/schemas/team';
import { toPublicHistory } from './history';
import { pickFields } from './pickFields';
import { toPublicStatistics } from './statistics';
import type { HeatBoard, MatchBoard, Pair, Play } from './types';

export const NO_PLAY: Play = { board: null, history: [], statistics: null };

const PUBLIC_PAUSE_KINDS: readonly Pause['kind'][] = ['timeout', 'technicalTimeout', 'interval'];

/** From an event's `createdAt` to milliseconds on the server's clock. */
type ServerTime = (createdAt: string) => number;

/** The name that spectators see for a team of the log. */
export type TeamNameLookup = (team: Pick<TeamBadge, 'id' | 'name'>) => string;

interface Presentation {
  showNames: boolean;
  serverTime: ServerTime;
  getTeamName: TeamNameLookup;
}

const pair = <T>(valueOf: (side: Side) => T): Pair<T> => [valueOf('A'), valueOf('B')];

function getServingPlayer(state: MatchState, showNames: boolean): MatchBoard['servingPlayer'] {
  const number = serverOf(state);
  if (number === null) return null;
  const player = state.teams[state.serving].players.find((other) => other.number === number);
  return { number, name: showNames && player ? player.name : '' };
}

function runningPause(match: Match, serverTime: ServerTime): MatchBoard['pause'] {
  const pause = currentPause(match);
  if (!pause || !PUBLIC_PAUSE_KINDS.includes(pause.kind)) return null;
  return {
    ...pickFields(pause, ['kind', 'team', 'seconds']),
    endsAt: serverTime(pause.since) + pause.seconds * 1000,
  };
}

function getPublicClock(match: Match, serverTime: ServerTime): MatchBoard['clock'] {
  const clock = getClock(match);
  if (!clock) return null;
  const { remainingMs, runningSince } = clock;
  return { remainingMs, endsAt: runningSince ? serverTime(runningSince) + remainingMs : null };
}

function matchBoard(
  match: Match,
  { showNames, serverTime, getTeamName }: Presentation,
): MatchBoard {
  const { state, endedAt } = match;
  const { phase, set, teams, courts, left, winner, ending, format } = state;
  return {
    kind: 'match',
    discipline: format.discipline,
    setsToWin: format.setsToWin,
    ...(format.fixedSets && { fixedSets: format.fixedSets }),
    timeoutsPerSet: format.timeoutsPerSet,
    teams: pair((side) => ({ name: getTeamName(teams[side]), colour: teams[side].colour })),
    phase,
    set,
    scores: pair((side) => state.score[side]),
    setsWon: pair((side) => state.setsWon[side]),
    finishedSets: state.finishedSets.map((score) => pair((side) => score[side])),
    server: phase === 'playing' ? state.serving : null,
    servingPlayer: phase === 'playing' ? getServingPlayer(state, showNames) : null,
    rotations: pair((side) => placesOf(state, side).map(({ player }) => player)),
    timeoutsUsed: pair((side) => courts[side].timeouts),
    subsUsed: pair((side) => courts[side].substitutions.length),
    atStake: pair((side) => pointAtStake(state, side)),
    left,
    pause: runningPause(match, serverTime),
    clock: getPublicClock(match, serverTime),
    winner,
    ending,
    endedAt: endedAt ? serverTime(endedAt) : null,
  };
}

function heatBoard({ state, endedAt }: Heat, { serverTime, getTeamName }: Presentation): HeatBoard {
  const roleOf = (seed: number) => {
    if (state.ending) return null;
    if (seed === state.holder) return 'holders';
    return seed === state.queue[0] ? 'challengers' : null;
  };
  return {
    kind: 'heat',
    target: state.target,
    pairs: heatRanking(state).map(({ team, points, seed }) => ({
      name: getTeamName(team),
      colour: team.colour,
      points,
      role: roleOf(seed),
    })),
    endedAt: endedAt ? serverTime(endedAt) : null,
  };
}

function createPlay(log: MatchLog, presentation: Presentation): Play {
  if (isHeat(log)) {
    const { heat } = replayHeat(log);
    return { ...NO_PLAY, board: heat && heatBoard(heat, presentation) };
  }
  const { match } = replay(log);
  if (!match || isBareStart(match.history)) return NO_PLAY;
  return {
    board: matchBoard(match, presentation),
    history: toPublicHistory(match.history),
    statistics: toPublicStatistics(statisticsOf(match), presentation.showNames),
  };
}

/** The log of a match or a heat as spectators may see it. */
export function publicPlay(
  log: MatchLog,
  showNames: boolean,
  serverTime: ServerTime,
  getTeamName: TeamNameLookup = ({ name }) => name,
): Play {
  const agreedLog = getAgreedLog(log);
  const play = createPlay(agreedLog, { showNames, serverTime, getTeamName });
  if (agreedLog === log || !play.board) return play;
  return { ...play, board: { ...play.board, inConflict: true } };
}
