import type { Fixture, Schedule, Tournament } from '@/core/schemas/tournament';
import { inDependencyOrder } from './dependencies';
import { resolveFixture } from './fixtureView';
import { hasBegun, isContest, isPendingSecondFinal, isSettled } from './queries';
import { finalRanking } from './ranking';
import { compareByTimeAndCourt } from './schedule';
import type { Known } from './sides';
import { buildGroupTable, groupsOf } from './tables';
import type { FixtureView, GroupTable, SummaryLookup, TournamentView } from './types';

const DRAFT: TournamentView = {
  status: 'draft',
  progress: { played: 0, total: 0 },
  fixtures: [],
  tables: [],
  ranking: null,
  roundToPair: null,
};

type Remembered = Map<Fixture, { summary: ReturnType<SummaryLookup>; view: FixtureView }>;

/** A fixture between named teams changes only with its own match, so one more result redoes only that one. */
const memories = new WeakMap<Tournament, Remembered>();

/** The fixtures come in dependency order. */
function resolveSchedule(tournament: Tournament, schedule: Schedule, summaryOf: SummaryLookup) {
  const groups = groupsOf(tournament.teams, schedule);
  const tables = new Map<number, GroupTable>();
  const known: Known = {
    teams: new Map(tournament.teams.map((team) => [team.id, team])),
    fixtures: new Map(),
    table(index) {
      const group = groups.get(index);
      if (group && !tables.has(index)) {
        tables.set(index, buildGroupTable(tournament, schedule, group, summaryOf));
      }
      return tables.get(index);
    },
  };

  // By their place in the record, so that a fixture keeps its number when it is moved.
  const numbers = new Map<Fixture, number>();
  for (const fixture of schedule.fixtures) if (fixture.time) numbers.set(fixture, numbers.size + 1);

  const memory: Remembered = memories.get(tournament) ?? new Map();
  memories.set(tournament, memory);

  const fixtures = inDependencyOrder(schedule.fixtures).map((fixture) => {
    let entry = memory.get(fixture);
    if (!entry || entry.summary !== summaryOf(entry.view.matchId)) {
      const view = resolveFixture(
        tournament,
        fixture,
        numbers.get(fixture) ?? null,
        known,
        summaryOf,
      );
      entry = { view, summary: summaryOf(view.matchId) };
      if (fixture.sides.every(({ kind }) => kind === 'team')) memory.set(fixture, entry);
    }
    const { view } = entry;
    known.fixtures.set(view.id, view);
    if (view.group !== undefined) groups.get(view.group)?.fixtures.push(view);
    return view;
  });
  const indexes = [...groups.keys()].sort((a, b) => a - b);
  return { fixtures, tables: indexes.flatMap((index) => known.table(index) ?? []) };
}

function roundToPair(fixtures: FixtureView[]): number | null {
  const next = fixtures.find((fixture) => fixture.stage === 'swiss' && !isSettled(fixture));
  return next?.sides.some(({ kind }) => kind === 'undecided') ? next.round : null;
}

/** Derives everything from the fixtures and their matches' summaries. It never throws. */
export function resolveTournament(
  tournament: Tournament,
  summaryOf: SummaryLookup,
): TournamentView {
  if (!tournament.schedule) return DRAFT;
  const { fixtures, tables } = resolveSchedule(tournament, tournament.schedule, summaryOf);
  const counted = fixtures.filter(
    (fixture) => isContest(fixture) && !isPendingSecondFinal(fixture),
  );
  const finished = counted.length > 0 && fixtures.every(isSettled);
  return {
    status: finished ? 'finished' : fixtures.some(hasBegun) ? 'running' : 'scheduled',
    progress: { played: counted.filter(isSettled).length, total: counted.length },
    fixtures: [...fixtures].sort(compareByTimeAndCourt),
    tables,
    ranking: finished ? finalRanking(tournament.teams, fixtures, tables) : null,
    roundToPair: roundToPair(fixtures),
  };
}
