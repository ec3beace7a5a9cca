import type { Fixture, Source } from '@/core/schemas/fixture';
import type { MatchSummary } from '@/core/schemas/match';
import type { Stage } from '@/core/schemas/stage';
import type { StageResults } from '../standings/finalRanking';
import type { FixtureView, GroupTable, RoundName, TeamView } from '../view/types';
import type { FixtureBuilder } from './fixtureBuilder';

export interface DrawContext {
  /** Whether the entries were dealt afresh, so that no pairing of `stage.fixtures` is continued. */
  isReseeded: boolean;
  /** The number of the division's teams that have not withdrawn. */
  activeTeamCount: number;
}

export interface GroupResults {
  stage: Stage;
  /** The group's known teams, in seeding order. */
  teams: TeamView[];
  fixtures: FixtureView[];
  /** Returns when each begun match of the division's later stages started. */
  listLaterStarts(): string[];
}

export type TableContent = Pick<GroupTable, 'kind' | 'columns' | 'lines' | 'retired'>;

/** All that differs between the kinds of stage. */
export interface StageModule {
  contestKind: MatchSummary['kind'];
  allowsDraws: boolean;
  /** Whether `rankingRule`, `deductions` and `tieOrders` decide its tables. */
  usesRankingRule: boolean;
  /** Who names the sides: the draw, the organizer round by round, or the organizer by hand. */
  pairing: 'drawn' | 'byRound' | 'byHand';
  /** The fewest entries of a group. Undefined if teams cannot move between its groups. */
  minGroupSize?: number;
  /** Adds every fixture that `stage` owes its entries, each after those that it depends on. */
  draw(builder: FixtureBuilder, stage: Stage, context: DrawContext): void;
  /** The number of fixtures that `draw` adds. Defined where it can far exceed `MAX_FIXTURES`. */
  countFixtures?(stage: Stage): number;
  /**
   * Each way to add `entry` without changing a pairing, best first. `fixtures` are the stage's
   * resolved fixtures.
   */
  listLateEntries(stage: Stage, entry: Source, fixtures: FixtureView[]): Stage[];
  /** Undefined for a stage without tables. */
  buildTable?(group: GroupResults): TableContent;
  /** Best first. Each list holds the teams that share a place. */
  listFinalPlaces(results: StageResults): TeamView[][];
  /** `letter` is that of the fixture's group. */
  getRoundName(fixture: Fixture, stage: Stage, letter: string): RoundName;
  /** Undefined for a stage without a bracket. */
  listBracketFixtures?(stage: Stage): Fixture[];
}
