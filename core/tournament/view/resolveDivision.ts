import type { Stage } from '@/core/schemas/stage';
import type { Division } from '@/core/schemas/tournament';
import { STAGE_MODULES } from '../stages';
import { buildFinalRanking, type StageResults } from '../standings/finalRanking';
import { hasBegun, isCertainContest, isSettled, sortInQualifyingOrder } from './queries';
import { resolveFixture, type StageContext } from './resolveFixture';
import { getStageLabel, resolveTables } from './resolveTables';
import { resolveSource, type ResolvedParts } from './sides';
import type {
  DivisionView,
  FinalPlace,
  FixtureView,
  GroupTable,
  Progress,
  SummaryLookup,
  TeamView,
} from './types';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

type ResolvedStage = StageResults & { stage: Stage };

/** A to Z, then AA, AB and so on. */
export const getGroupLetter = (index: number) =>
  LETTERS.charAt(Math.floor(index / LETTERS.length) - 1) + LETTERS.charAt(index % LETTERS.length);

export function getProgress(fixtures: FixtureView[], isDrawn: boolean): Progress {
  const counted = fixtures.filter(isCertainContest);
  const progress = { played: counted.filter(isSettled).length, total: counted.length };
  if (!isDrawn) return { status: 'draft', progress };
  if (counted.length > 0 && fixtures.every(isSettled)) return { status: 'finished', progress };
  return { status: fixtures.some(hasBegun) ? 'running' : 'scheduled', progress };
}

/** Sets `duty` in the views of the fixtures of `stage`. A team that has withdrawn is on duty nowhere. */
function resolveDuties(stage: Stage, parts: ResolvedParts) {
  for (const { id, duty } of stage.fixtures) {
    const view = duty && parts.fixtures.get(id);
    if (!view?.time || !duty) continue;
    const side = resolveSource(duty, parts);
    const isAbsent =
      side.kind === 'team'
        ? side.team.withdrawnAt
        : side.kind === 'bye' || side.kind === 'undecided';
    view.duty = isAbsent ? null : side;
  }
}

/** The stages in which teams finish come first, and then those that feed them, the latest first. */
function sortByRank(stages: ResolvedStage[]): ResolvedStage[] {
  const entries = stages.flatMap(({ stage }) => stage.entries.flat());
  const feederIds = new Set(entries.flatMap((entry) => ('stageId' in entry ? entry.stageId : [])));
  const isFeeder = ({ stage }: ResolvedStage) => feederIds.has(stage.id);
  return [...stages.filter((each) => !isFeeder(each)), ...stages.filter(isFeeder).reverse()];
}

function listWinners(
  [first, second]: FinalPlace[],
  finalTables: GroupTable[],
): DivisionView['winners'] {
  if (finalTables.length < 2)
    return first && first.place !== second?.place ? [{ team: first.team, letter: null }] : [];
  return finalTables.flatMap((table) =>
    sortInQualifyingOrder(table)
      .slice(0, 1)
      .map(({ team }) => ({ team, letter: table.letter })),
  );
}

function rankDivision(teams: TeamView[], stages: ResolvedStage[], fixtures: FixtureView[]) {
  const rankedStages = sortByRank(stages);
  const places = rankedStages.flatMap((each) =>
    STAGE_MODULES[each.stage.kind].listFinalPlaces(each),
  );
  const ranking = buildFinalRanking(teams, places, fixtures);
  return { ranking, winners: listWinners(ranking, rankedStages[0]?.tables ?? []) };
}

/** Its `fixtures` are in dependency order. */
export function resolveDivision(division: Division, isDrawn: boolean, getSummary: SummaryLookup) {
  const teams = division.teams.map(({ id, name, colour, withdrawnAt }) => ({
    id,
    name,
    colour,
    withdrawnAt,
  }));
  const parts: ResolvedParts = {
    teams: new Map(teams.map((team) => [team.id, team])),
    fixtures: new Map(),
    tablesByStage: new Map(),
  };
  const stages: Stage[] = isDrawn ? division.stages : [];
  const allTables: GroupTable[] = [];

  const resolvedStages = stages.map((stage, stageIndex) => {
    const context: StageContext = {
      divisionId: division.id,
      stage,
      stageLabel: getStageLabel(stage),
      letters: stage.entries.map((_, group) => getGroupLetter(allTables.length + group)),
      bracketFixtures: new Set(STAGE_MODULES[stage.kind].listBracketFixtures?.(stage)),
      parts,
      getSummary,
    };
    const fixtures = stage.fixtures.map((fixture) => {
      const view = resolveFixture(fixture, context);
      parts.fixtures.set(view.id, view);
      return view;
    });
    const tables = resolveTables(context, fixtures, stages.slice(stageIndex + 1));
    parts.tablesByStage.set(stage.id, tables);
    allTables.push(...tables);
    return { stage, teams, fixtures, tables };
  });
  for (const stage of stages) resolveDuties(stage, parts);

  const fixtures = [...parts.fixtures.values()];
  const progress = getProgress(fixtures, isDrawn);
  const view: DivisionView = {
    id: division.id,
    name: division.name,
    format: division.format,
    stageIds: division.stages.map(({ id }) => id),
    teams,
    ...progress,
    ...(progress.status === 'finished'
      ? rankDivision(teams, resolvedStages, fixtures)
      : { ranking: null, winners: [] }),
  };
  return { view, fixtures, tables: allTables };
}
