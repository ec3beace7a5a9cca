import type { Entrant, Schedule, Tournament } from '@/core/schemas/tournament';
import { FORMATS } from './formats';
import { isSettled, knownTeams } from './queries';
import { placesReached } from './ranking';
import { findRetiredTeamIds } from './retiredTeams';
import { byMeasures, standings, tallyResults, type Result } from './standings';
import type { FixtureView, GroupTable, SummaryLookup, TableKind, TableLine } from './types';

export interface Group {
  kind: TableKind;
  group: number;
  teamIds: Set<string>;
  /** Filled as they are resolved. */
  fixtures: FixtureView[];
}

export function groupsOf(teams: Entrant[], schedule: Schedule): Map<number, Group> {
  const groups = new Map<number, Group>();
  const { openTable } = FORMATS[schedule.format];
  if (openTable) {
    const teamIds = new Set(teams.map(({ id }) => id));
    return groups.set(0, { kind: openTable, group: 0, teamIds, fixtures: [] });
  }
  for (const { stage, group, sides } of schedule.fixtures) {
    if (group === undefined) continue;
    const kind = stage === 'league' || stage === 'pool' || stage === 'heat' ? stage : 'group';
    if (!groups.has(group)) groups.set(group, { kind, group, teamIds: new Set(), fixtures: [] });
    for (const side of sides) if (side.kind === 'team') groups.get(group)?.teamIds.add(side.teamId);
  }
  return groups;
}

/** A result counts for the teams that its match recorded, even if they are not the fixture's. */
function resultOf({ stage, state, score, sides }: FixtureView): Result | null {
  if (stage === 'swiss' && state === 'bye') {
    return { teams: knownTeams(sides), sets: [], setsWon: [], setsToWin: 0, ranking: [0] };
  }
  return score?.ranking && (state === 'finished' || state === 'wrongTeams') ? score : null;
}

const rankedBy = (lines: TableLine[], ...measures: ((line: TableLine) => number)[]) =>
  lines.sort(byMeasures(measures)).map((line, index) => ({ ...line, place: index + 1 }));

/** The heat's own ranking once it has one, and points until then. */
function heatLines(teams: Entrant[], heat?: FixtureView): TableLine[] {
  const score = heat?.state === 'void' ? null : heat?.score;
  const totals = score?.sets[0] ?? [];
  const seatOf = ({ team }: TableLine) => score?.teams.findIndex(({ id }) => id === team.id) ?? -1;
  const lines = tallyResults(teams, []).map((line) => ({
    ...line,
    pointsWon: totals[seatOf(line)] ?? 0,
    // So that pairs of different heats compare by how near they came to their heat's winner.
    pointsLost: Math.max(0, ...totals),
  }));
  const fromLast = [...(score?.ranking ?? [])].reverse();
  return rankedBy(
    lines,
    (line) => fromLast.indexOf(seatOf(line)),
    ({ pointsWon }) => pointsWon,
  );
}

function linesOf({ teams, standingsRule }: Tournament, { kind, teamIds, fixtures }: Group) {
  const members = teams.filter(({ id }) => teamIds.has(id));
  if (kind === 'heat') return heatLines(members, fixtures[0]);

  const results = fixtures.map(resultOf).filter((result) => result !== null);
  if (kind !== 'pool') return standings(members, results, standingsRule);

  const reached = placesReached(fixtures);
  return rankedBy(
    tallyResults(members, results),
    // A team that has not played yet stands just above those that lost their first match.
    ({ team }) => -(reached.get(team.id) ?? 3),
    ({ losses }) => -losses,
  );
}

export function buildGroupTable(
  tournament: Tournament,
  schedule: Schedule,
  group: Group,
  getSummary: SummaryLookup,
): GroupTable {
  // Pools and heats never promote a team to replace a withdrawn one.
  const isRoundRobin = group.kind === 'league' || group.kind === 'group';
  return {
    kind: group.kind,
    group: group.group,
    rule: tournament.standingsRule,
    lines: linesOf(tournament, group),
    advancing: FORMATS[schedule.format].advancing?.(schedule.options) ?? 0,
    retired: isRoundRobin ? findRetiredTeamIds(schedule, group.fixtures, getSummary) : [],
    complete: group.fixtures.length > 0 && group.fixtures.every(isSettled),
  };
}
