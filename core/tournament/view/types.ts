import type { Fixture } from '@/core/schemas/fixture';
import type { Ending, MatchSummary } from '@/core/schemas/match';
import type { RankingMeasure } from '@/core/schemas/rankingRule';
import type { Deduction, Stage } from '@/core/schemas/stage';
import type { TeamBadge } from '@/core/schemas/team';
import type { Division, Entrant } from '@/core/schemas/tournament';

/** Finds a match's summary by the match's id. A match that has not begun has none. */
export type SummaryLookup = (matchId: string) => MatchSummary | null | undefined;

export type TeamView = Pick<Entrant, 'id' | 'name' | 'colour' | 'withdrawnAt'>;

export type TableKind = 'league' | 'group' | 'pool' | 'heat' | 'swiss' | 'custom';

/** What a stage is called: `name` if it is not empty, else the translation of `title`, else nothing. */
export type StageLabel = Pick<Stage, 'name' | 'title'>;

/** A team, or where it will come from. */
export type SideView =
  | { kind: 'team'; team: TeamView }
  | { kind: 'winner' | 'loser'; fixtureId: string; number: number }
  | {
      kind: 'place';
      stageId: string;
      table: TableKind;
      group: number;
      letter: string;
      place: number;
    }
  | { kind: 'best'; stageId: string; place: number; rank: number }
  | { kind: 'bye' | 'undecided' };

export type RoundName =
  | { kind: 'round' | 'winnersRound' | 'losersRound'; round: number }
  | { kind: 'group' | 'pool' | 'heat'; letter: string }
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
  'sets' | 'setsWon' | 'setsToWin' | 'fixedSets' | 'serving' | 'ranking' | 'endedAt' | 'isClosed'
> {
  teams: TeamBadge[];
  /** A withdrawal is a default with no match behind it. */
  ending: Ending | 'withdrawal' | null;
  /** Null for a withdrawal. */
  startedAt: string | null;
  /** Null unless the match is in play. */
  lastEventAt: string | null;
}

export interface FixtureView extends Pick<
  Fixture,
  'id' | 'matchId' | 'number' | 'round' | 'group' | 'leg' | 'section' | 'places'
> {
  kind: MatchSummary['kind'];
  divisionId: string;
  stageId: string;
  /** Null if its stage has neither a name nor a title. */
  stageLabel: StageLabel | null;
  name: RoundName;
  /** `court` and `time` are null for a bye, a walkover and a fixture that is not placed. */
  court: number | null;
  time: string | null;
  minutes: number;
  isPinned: boolean;
  /** In a season the first side is the home team. */
  sides: SideView[];
  duty: SideView | null;
  isInBracket: boolean;
  /** The fixtures whose winners come here. */
  feeders: string[];
  state: FixtureState;
  score: FixtureScore | null;
  /** The index of the side that won, or passed by a bye. Null after a draw or a default of both. */
  winner: number | null;
}

export type TieBreak = RankingMeasure | 'organizer' | 'seed';

export type MatchVerdict = 'win' | 'draw' | 'loss';

export interface Tally {
  played: number;
  /** With a Swiss bye, which is not a match played. */
  wins: number;
  draws: number;
  losses: number;
  /** The table points, less deductions. */
  matchPoints: number;
  setsWon: number;
  setsLost: number;
  pointsWon: number;
  pointsLost: number;
}

export interface TableLine extends Tally {
  team: TeamView;
  place: number;
  /** What puts it above the next team, when they are level on the rule's first criterion. */
  aheadBy: TieBreak | null;
  /** Whether `aheadBy` counted only the matches among the tied teams. */
  isAmongTied: boolean;
}

export type TableColumn =
  'played' | 'wins' | 'draws' | 'losses' | 'matchPoints' | 'sets' | 'points';

export interface GroupTable {
  kind: TableKind;
  divisionId: string;
  stageId: string;
  stageLabel: StageLabel | null;
  group: number;
  /** Letters continue through a division's stages. */
  letter: string;
  /** The figures that its ranking rule uses. */
  columns: TableColumn[];
  lines: TableLine[];
  /** The entries whose teams are not known yet. */
  pending: SideView[];
  deductions: Deduction[];
  /** How many of its teams go through to the next stage for certain. */
  advancing: number;
  /** By index in qualifying order, the label of the stage that the place leads to, if it has one. */
  destinations: (StageLabel | null)[];
  /** The ids of teams that withdrew with group matches to play. The others go through before them. */
  retired: string[];
  complete: boolean;
}

export interface FinalPlace {
  /** Teams that went out together share one. */
  place: number;
  team: TeamView;
}

export type TournamentStatus = 'draft' | 'scheduled' | 'running' | 'finished';

export interface Progress {
  status: TournamentStatus;
  /** Matches and heats; byes are neither. */
  progress: { played: number; total: number };
}

export interface DivisionView extends Progress, Pick<Division, 'id' | 'name' | 'format'> {
  stageIds: string[];
  /** In seeding order. */
  teams: TeamView[];
  /** Null until the division is finished. */
  ranking: FinalPlace[] | null;
  /**
   * The champion, or each group's winner with the group's `letter` if play ends in several groups.
   * Empty until the division is finished, and after a void final.
   */
  winners: { team: TeamView; letter: string | null }[];
}

/** All that a tournament's results imply. Plain JSON, with nothing private in it. */
export interface TournamentView extends Progress {
  divisions: DivisionView[];
  /** By time, then court; those without a time come last. */
  fixtures: FixtureView[];
  tables: GroupTable[];
}
