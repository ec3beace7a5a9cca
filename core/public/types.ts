import type { Pause } from '@/core/match/prompts';
import type { HistoryEntry } from '@/core/match/replay';
import type { Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import type { MatchFormat } from '@/core/schemas/format';
import type { TeamBadge } from '@/core/schemas/team';
import type { Court, Tournament } from '@/core/schemas/tournament';
import type { DivisionView, FixtureView, TournamentView } from '@/core/tournament/view/types';
import type { PublicDraft } from './draft';
import type { PublicStatistics } from './statistics';

export type PublicTeam = Pick<TeamBadge, 'name' | 'colour'>;

/** Team A's, then team B's. */
export type Pair<T> = [T, T];

/** Its times are milliseconds on the server's clock. */
export interface MatchBoard
  extends
    Pick<MatchState, 'phase' | 'set' | 'left' | 'winner' | 'ending'>,
    Pick<MatchFormat, 'discipline' | 'setsToWin' | 'fixedSets' | 'timeoutsPerSet'> {
  kind: 'match';
  teams: Pair<PublicTeam>;
  scores: Pair<number>;
  setsWon: Pair<number>;
  finishedSets: Pair<number>[];
  server: Side | null;
  servingPlayer: { number: number; name: string } | null;
  /** Shirt numbers: positions I to VI indoors, the service order on beach and snow. */
  rotations: Pair<number[]>;
  timeoutsUsed: Pair<number>;
  subsUsed: Pair<number>;
  atStake: Pair<'setPoint' | 'matchPoint' | null>;
  pause: (Pick<Pause, 'kind' | 'team' | 'seconds'> & { endsAt: number }) | null;
  /** Null unless the match is timed. While it is paused, `endsAt` is null and `remainingMs` is left. */
  clock: { remainingMs: number; endsAt: number | null } | null;
  endedAt: number | null;
}

export interface HeatBoard {
  kind: 'heat';
  target: number;
  /** Leaders first. */
  pairs: (PublicTeam & { points: number; role: 'holders' | 'challengers' | null })[];
  endedAt: number | null;
}

export type Board = (MatchBoard | HeatBoard) & {
  /** Two devices scored apart, and the board shows the last score that they agree on. */
  inConflict?: true;
};

export type HistoryLine = Pick<HistoryEntry, 'set' | 'action' | 'mark' | 'score' | 'effects'>;

/** All that spectators learn from a log. */
export interface Play {
  /** Null before the start. */
  board: Board | null;
  /** Oldest first, so that a point only adds to its end. */
  history: HistoryLine[];
  statistics: PublicStatistics | null;
}

export type PublicCourtLabel = Pick<Court, 'number' | 'name' | 'address' | 'isClosed'>;

export interface TournamentHeading extends Pick<Tournament, 'name' | 'discipline' | 'timeZone'> {
  courts: PublicCourtLabel[];
}

export interface PublicMatch extends Omit<Play, 'board'> {
  kind: 'match';
  court: string;
  /** Set for a match that was saved for later and has not started. */
  draft?: PublicDraft | null;
  /** Set where the match is seen through its tournament. */
  partOf: {
    tournament: TournamentHeading;
    fixture: FixtureView;
    divisions: Pick<DivisionView, 'id' | 'name'>[];
  } | null;
}

export interface PublicTournament extends TournamentHeading, TournamentView {
  kind: 'tournament';
}

export interface PublicCourt extends Pick<TournamentView, 'divisions'> {
  kind: 'court';
  tournament: TournamentHeading;
  court: PublicCourtLabel;
  /** The match in play, or else the last one. */
  fixture: FixtureView | null;
  next: FixtureView | null;
}

export type Details = PublicMatch | PublicTournament | PublicCourt;

export interface PublicView {
  /** Null before the start, and for a whole tournament. */
  state: Board | null;
  details: Details;
}
