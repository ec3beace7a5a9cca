import type { Source } from '@/core/schemas/fixture';
import { BYE } from '../sources';
import { compareAcrossGroups } from '../standings/measures';
import { isSettled, sortInQualifyingOrder } from './queries';
import type { FixtureView, GroupTable, SideView, TeamView } from './types';

const UNDECIDED: SideView = { kind: 'undecided' };

/** What has been resolved of a division so far, by id. `teams` are in seeding order. */
export interface ResolvedParts {
  teams: Map<string, TeamView>;
  fixtures: Map<string, FixtureView>;
  tablesByStage: Map<string, GroupTable[]>;
}

type SourceOfKind<K extends Source['kind']> = Extract<Source, { kind: K }>;

const toTeamSide = (team?: TeamView): SideView => (team ? { kind: 'team', team } : BYE);

function resolveOutcome(source: SourceOfKind<'winner' | 'loser'>, parts: ResolvedParts): SideView {
  const fixture = parts.fixtures.get(source.fixtureId);
  if (!fixture) return UNDECIDED;
  const { number, winner, sides } = fixture;
  // A new fixture has no number until it has been planned.
  if (!isSettled(fixture)) return { ...source, number: number ?? 0 };
  if (winner === null) return BYE;
  return sides[source.kind === 'winner' ? winner : 1 - winner] ?? BYE;
}

function resolvePlace(source: SourceOfKind<'place'>, parts: ResolvedParts): SideView {
  const table = parts.tablesByStage.get(source.stageId)?.[source.group];
  if (!table) return UNDECIDED;
  if (table.complete) return toTeamSide(sortInQualifyingOrder(table)[source.place - 1]?.team);
  return { ...source, table: table.kind, letter: table.letter };
}

function resolveBest(source: SourceOfKind<'best'>, parts: ResolvedParts): SideView {
  const tables = parts.tablesByStage.get(source.stageId);
  if (!tables) return UNDECIDED;
  if (!tables.every(({ complete }) => complete)) return source;

  const seeding = [...parts.teams.values()];
  const isRetired = ({ id }: TeamView) => tables.some(({ retired }) => retired.includes(id));
  const candidates = tables
    .flatMap((table) => sortInQualifyingOrder(table)[source.place - 1] ?? [])
    .sort(
      (a, b) =>
        Number(isRetired(a.team)) - Number(isRetired(b.team)) ||
        compareAcrossGroups(a, b) ||
        seeding.indexOf(a.team) - seeding.indexOf(b.team),
    );
  return toTeamSide(candidates[source.rank - 1]?.team);
}

export function resolveSource(source: Source, parts: ResolvedParts): SideView {
  switch (source.kind) {
    case 'team':
      return toTeamSide(parts.teams.get(source.teamId));
    case 'winner':
    case 'loser':
      return resolveOutcome(source, parts);
    case 'place':
      return resolvePlace(source, parts);
    case 'best':
      return resolveBest(source, parts);
    case 'bye':
      return BYE;
    case 'unpaired':
      return UNDECIDED;
  }
}

export function resolveSides(sources: Source[], parts: ResolvedParts): SideView[] {
  const sides = sources.map((source) => resolveSource(source, parts));
  const [first, second] = sides;
  // Both sources of a custom fixture can resolve to the same team.
  const meetsItself =
    first?.kind === 'team' && second?.kind === 'team' && first.team === second.team;
  return meetsItself ? [first, BYE] : sides;
}

/** The source that resolves to `side`. */
export function toSource(side: SideView): Source {
  switch (side.kind) {
    case 'team':
      return { kind: 'team', teamId: side.team.id };
    case 'winner':
    case 'loser':
      return { kind: side.kind, fixtureId: side.fixtureId };
    case 'place':
      return { kind: 'place', stageId: side.stageId, group: side.group, place: side.place };
    case 'best':
      return side;
    case 'bye':
      return BYE;
    case 'undecided':
      return { kind: 'unpaired' };
  }
}
