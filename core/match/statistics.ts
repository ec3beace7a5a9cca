import type { Misconduct } from '@/core/schemas/playAction';
import type { RosterEntry } from '@/core/schemas/setup';
import { getClockDuration, getPlayStart } from './duration';
import type { Match } from './replay';
import { setRecords, type SetRecord } from './setRecord';
import { bySide, type Side, type Sides } from './sides';
import type { GivenSanction, MatchState } from './state';

export interface PlayerStatistics extends RosterEntry {
  captain: boolean;
  serves: number;
  pointsOnServe: number;
  sanctions: Misconduct[];
}

export interface TeamStatistics {
  /** In the order of their shirt numbers. */
  players: PlayerStatistics[];
  /** The share of the opponent's serves that the team won; null if it received none. */
  sideOutRate: number | null;
  /** The most points in a row within one set. */
  longestRun: number;
}

export interface MatchStatistics {
  /** Null for a match that is not over, or in which no set was played. */
  durationMs: number | null;
  sets: SetRecord[];
  teams: Sides<TeamStatistics>;
  sanctions: readonly GivenSanction[];
}

function longestRunIn({ points }: SetRecord, side: Side): number {
  let run = 0;
  return Math.max(0, ...points.map(({ team }) => (run = team === side ? run + 1 : 0)));
}

function teamStatistics(state: MatchState, sets: SetRecord[], side: Side): TeamStatistics {
  const points = sets.flatMap((set) => set.points);
  const wonOf = (rallies: typeof points) => rallies.filter(({ team }) => team === side).length;
  const received = points.filter(({ serve }) => serve && serve.team !== side);
  const served = points.filter(({ serve }) => serve?.team === side);
  const liberos = [
    ...state.courts[side].liberos,
    ...sets.flatMap(({ opening }) => opening?.lineups[side].liberos ?? []),
  ];

  return {
    players: state.teams[side].players.map(({ number, name }) => {
      const serves = served.filter(({ serve }) => serve?.player === number);
      return {
        number,
        name,
        libero: liberos.includes(number),
        captain: state.teams[side].captain === number,
        serves: serves.length,
        pointsOnServe: wonOf(serves),
        sanctions: state.sanctions.flatMap((given) =>
          given.team === side && 'person' in given && given.person === number ? [given.kind] : [],
        ),
      };
    }),
    sideOutRate: received.length > 0 ? wonOf(received) / received.length : null,
    longestRun: Math.max(0, ...sets.map((set) => longestRunIn(set, side))),
  };
}

/** The figures of the Results screen, the report and the public page. */
export function statisticsOf(match: Match): MatchStatistics {
  const { state, endedAt } = match;
  const sets = setRecords(match);
  const wasPlayed = sets.some(({ opening }) => opening);
  return {
    durationMs: endedAt && wasPlayed ? getClockDuration(getPlayStart(match), endedAt) : null,
    sets,
    teams: bySide((side) => teamStatistics(state, sets, side)),
    sanctions: state.sanctions,
  };
}
