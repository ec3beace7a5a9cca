import type { Entrant, Source } from '@/core/schemas/tournament';
import { inQualifyingOrder, isSettled } from './queries';
import type { FixtureView, GroupTable, SideView } from './types';

const BYE: SideView = { kind: 'bye' };
const UNDECIDED: SideView = { kind: 'undecided' };

/** What has been resolved so far. After a merge, any of these may find nothing. */
export interface Known {
  teams: Map<string, Entrant>;
  fixtures: Map<string, FixtureView>;
  table(group: number): GroupTable | undefined;
}

const teamOrBye = (team?: Entrant): SideView => (team ? { kind: 'team', team } : BYE);

function sideFromFixture(kind: 'winner' | 'loser', fixture?: FixtureView): SideView {
  if (!fixture) return UNDECIDED;
  const { number, winner, sides } = fixture;
  if (!isSettled(fixture)) return number === null ? UNDECIDED : { kind, number };
  if (winner === null) return BYE;
  return sides[kind === 'winner' ? winner : 1 - winner] ?? BYE;
}

function sideFromTable(place: number, table?: GroupTable): SideView {
  if (!table) return UNDECIDED;
  if (table.complete) return teamOrBye(inQualifyingOrder(table)[place - 1]?.team);
  return { kind: 'place', table: table.kind, group: table.group, place };
}

function resolveSide(source: Source, known: Known): SideView {
  switch (source.kind) {
    case 'team':
      return teamOrBye(known.teams.get(source.teamId));
    case 'winner':
    case 'loser':
      return sideFromFixture(source.kind, known.fixtures.get(source.fixtureId));
    case 'place':
      return sideFromTable(source.place, known.table(source.group));
    case 'bye':
      return BYE;
    case 'unpaired':
      return UNDECIDED;
  }
}

export function resolveSides(sources: Source[], known: Known): SideView[] {
  const sides = sources.map((source) => resolveSide(source, known));
  const [one, other] = sides;
  // Fixtures made by hand can bring one team in by both doors.
  const meetsItself = one?.kind === 'team' && other?.kind === 'team' && one.team === other.team;
  return meetsItself ? [one, BYE] : sides;
}
