import type { Ending, MatchSummary } from '@/core/schemas/match';
import type { TeamBadge } from '@/core/schemas/team';
import type { Entrant, Fixture, StandingsRule } from '@/core/schemas/tournament';

/** Finds a match's summary by the match's id. A match that has not begun has none. */
export type SummaryLookup = (matchId: string) => MatchSummary | null | undefined;

export type TableKind = 'league' | 'group' | 'pool' | 'heat' | 'swiss' | 'custom';

/** A team, or where it will come from. */
export type SideView =
  | { kind: 'team'; team: Entrant }
  | { kind: 'winner' | 'loser'; number: number }
  | { kind: 'place'; table: TableKind; group: number; place: number }
  | { kind: 'bye' | 'undecided' };

export type StageName =
  | { kind: 'round' | 'winnersRound' | 'losersRound'; round: number }
  | { kind: 'group' | 'pool'; group: number; round: number }
  | { kind: 'heat'; group: number }
  | { kind: 'roundOf'; teams: number }
  | { kind: 'places'; from: number; to: number }
  | { kind: 'forPlace'; place: number }
  | { kind: 'quarterFinal' | 'semiFinal' | 'thirdPlace' | 'final' | 'secondFinal' }
  | { kind: 'winnersFinal' | 'losersFinal' };

/** Why a match advances nobody until the organizer decides. */
export type Dispute = 'wrongTeams' | 'conflict' | 'noWinner';

export type FixtureState =
  'waiting' | 'ready' | 'live' | 'finished' | 'void' | 'bye' | 'notNeeded' | Dispute;

/** Each list of numbers follows `teams`, which follow the fixture's sides unless they are the wrong teams. */
export interface FixtureScore extends Pick<
  MatchSummary,
  'sets' | 'setsWon' | 'setsToWin' | 'serving' | 'ranking' | 'endedAt'
> {
  teams: TeamBadge[];
  /** A withdrawal is a default with no match behind it. */
  ending: Ending | 'withdrawal' | null;
  /** Null for a withdrawal. */
  startedAt: string | null;
}

export interface FixtureView extends Omit<Fixture, 'sides'> {
  matchId: string;
  /** Null for a bye in the draw. */
  number: number | null;
  name: StageName;
  sides: SideView[];
  /** The fixtures whose winners come here. */
  feeders: string[];
  state: FixtureState;
  score: FixtureScore | null;
  /** The index of the side that won, or passed by a bye. */
  winner: number | null;
}

export type TieBreak = 'matchPoints' | 'setRatio' | 'pointRatio' | 'headToHead' | 'seed';

export interface Tally {
  played: number;
  /** With a Swiss bye, which is not a match played. */
  wins: number;
  losses: number;
  matchPoints: number;
  setsWon: number;
  setsLost: number;
  pointsWon: number;
  pointsLost: number;
}

export interface TableLine extends Tally {
  team: Entrant;
  place: number;
  /** What puts it above the next team, when their wins are equal. */
  aheadBy: TieBreak | null;
}

export interface GroupTable {
  kind: TableKind;
  group: number;
  rule: StandingsRule;
  lines: TableLine[];
  /** How many of its teams go through. */
  advancing: number;
  /** The ids of teams that withdrew with group matches to play. The others go through before them. */
  retired: string[];
  complete: boolean;
}

export interface FinalPlace {
  /** Teams that went out together share one. */
  place: number;
  team: Entrant;
}

export type TournamentStatus = 'draft' | 'scheduled' | 'running' | 'finished';

/** All that a tournament's results imply. Plain JSON, with nothing private in it. */
export interface TournamentView {
  status: TournamentStatus;
  /** Matches and heats; byes are neither. */
  progress: { played: number; total: number };
  /** By time, then court; the draw's byes come last. */
  fixtures: FixtureView[];
  tables: GroupTable[];
  /** Null until the tournament is finished. */
  ranking: FinalPlace[] | null;
  /** The Swiss round that can be paired now. */
  roundToPair: number | null;
}
