import type { Pause } from '@/core/match/prompts';
import type { HistoryEntry } from '@/core/match/replay';
import type { Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import type { MatchFormat } from '@/core/schemas/format';
import type { TeamBadge } from '@/core/schemas/team';
import type { Court, Tournament } from '@/core/schemas/tournament';
import type { CrossTableEntry } from '@/core/tournament/view/tableResults';
import type { TeamOutlook } from '@/core/tournament/view/teamSchedule';
import type {
  DivisionView,
  FixtureView,
  GroupTable,
  MatchVerdict,
  TournamentView,
} from '@/core/tournament/view/types';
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

export type Tab = 'schedule' | 'standings' | 'bracket';

export interface ScheduleRange {
  /** yyyy-MM-dd. If it has no match, the next date with one to play is shown, or else the last. */
  date?: string;
  /** The index of the first fixture shown. Defaults to that of the first unsettled one. */
  start?: number;
  count?: number;
}

/** What a reader has chosen to see of a tournament. `division` and `team` are ids. */
export interface Selection extends ScheduleRange {
  panel: Tab | 'venue';
  division?: string;
  team?: string;
}

/** The fixtures from index `start` to before `end`, in a list of `total`. */
export interface ScheduleWindow {
  /** Empty for a team's schedule, which lists every date. */
  dates: string[];
  date: string | null;
  start: number;
  end: number;
  total: number;
}

export interface CourtFixture {
  court: number;
  /** The match in play, or else the next, or else the last. */
  fixture: FixtureView | null;
}

export interface FollowedTeam {
  /** Its live or next fixture, or why it has none. */
  next: FixtureView | TeamOutlook;
  duty: FixtureView | null;
}

export interface Standing {
  table: GroupTable;
  formByTeamId: Record<string, MatchVerdict[]>;
  /** By row, column and leg. Rows and columns follow `table.lines`. */
  crossTable: Omit<CrossTableEntry, 'fixture'>[][][] | null;
}

/** What a page shows of a tournament for one selection. `divisions` and their teams are complete. */
export interface TournamentExcerpt extends Omit<PublicTournament, 'fixtures' | 'tables'> {
  selection: Selection;
  hasFixtures: boolean;
  courtFixtures: CourtFixture[];
  /** The time of the next match. Null while one is in play. */
  resumesAt: string | null;
  followed: FollowedTeam | null;
  tabs: Tab[];
  /** Those of the panel: the schedule's window, the bracket, or the venue screen's coming matches. */
  fixtures: FixtureView[];
  /** Set on the schedule tab, which also replaces a tab without content. */
  schedule?: ScheduleWindow;
  /** Set on the standings tab. */
  standings?: Standing[];
  /** Set on the venue screen: the most that a court's card will have to hold. */
  tallestCard?: { sideCount: number; hasDuty: boolean };
}

export interface PublicCourt extends Pick<TournamentView, 'divisions'> {
  kind: 'court';
  tournament: TournamentHeading;
  court: PublicCourtLabel;
  /** The match in play, or else the last one. */
  fixture: FixtureView | null;
  next: FixtureView | null;
}

export type Details = PublicMatch | PublicTournament | TournamentExcerpt | PublicCourt;

export interface PublicView {
  /** Null before the start, and for a whole tournament. */
  state: Board | null;
  details: Details;
}

export interface VersionedView extends PublicView {
  /** A hash of the view, so it is the same in every server process and after a restart. */
  version: string;
}
