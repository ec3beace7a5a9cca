import { addTo } from '../lists';
import { getVerdict } from '../standings/tally';
import { isContest, listKnownTeams } from './queries';
import { getDisplayedScore } from './score';
import type { FixtureView, GroupTable, MatchVerdict, TableColumn, TeamView } from './types';

const FORM_LENGTH = 5;

/** Every cell is rendered at once, so a larger table has no cross table. */
const MAX_CROSS_TABLE_TEAMS = 32;

/** The table column that counts each verdict. */
export const VERDICT_COLUMNS: Record<MatchVerdict, TableColumn> = {
  win: 'wins',
  draw: 'draws',
  loss: 'losses',
};

export const hasCrossTable = ({ kind, lines }: GroupTable) =>
  kind !== 'heat' && lines.length > 2 && lines.length <= MAX_CROSS_TABLE_TEAMS;

export interface CrossTableEntry<F = FixtureView> {
  fixture: F;
  /** The row's team first. `score` and `verdict` are null until the match is finished. */
  score: [number, number] | null;
  verdict: MatchVerdict | null;
}

export interface CrossTableRow<F = FixtureView> {
  team: TeamView;
  /** One for each row's team, with an entry for each leg. The team's own cell is empty. */
  cells: CrossTableEntry<F>[][];
}

const listTableMatches = <F extends FixtureView>(table: GroupTable, fixtures: F[]) =>
  fixtures.filter(
    (fixture) =>
      fixture.stageId === table.stageId &&
      fixture.group === table.group &&
      fixture.kind === 'match' &&
      isContest(fixture),
  );

/** A walkover has no time, and dates from the withdrawal. */
const getResultTime = ({ time, score, sides }: FixtureView) =>
  time ??
  score?.endedAt ??
  listKnownTeams(sides).find((team) => team.withdrawnAt)?.withdrawnAt ??
  '';

/** By team id, the verdicts of its last `FORM_LENGTH` matches in `table`, oldest first. */
export function getRecentForm(
  table: GroupTable,
  fixtures: FixtureView[],
): Map<string, MatchVerdict[]> {
  const finished = listTableMatches(table, fixtures)
    .filter(({ state }) => state === 'finished')
    .map((fixture) => ({ score: fixture.score, timestamp: Date.parse(getResultTime(fixture)) }))
    .sort((a, b) => a.timestamp - b.timestamp);
  const verdicts = new Map<string, MatchVerdict[]>();
  for (const { score } of finished) {
    score?.teams.forEach(({ id }, index) => addTo(verdicts, id, getVerdict(score, index)));
  }
  return new Map([...verdicts].map(([teamId, list]) => [teamId, list.slice(-FORM_LENGTH)]));
}

function toEntry<F extends FixtureView>(fixture: F, teamIndex: number): CrossTableEntry<F> {
  const figures = fixture.state === 'finished' && getDisplayedScore(fixture);
  if (!figures || !fixture.score) return { fixture, score: null, verdict: null };
  return {
    fixture,
    score: [figures[teamIndex] ?? 0, figures[1 - teamIndex] ?? 0],
    verdict: getVerdict(fixture.score, teamIndex),
  };
}

/** Every team of `table` against every other. Rows and columns follow `table.lines`. */
export function buildCrossTable<F extends FixtureView>(
  table: GroupTable,
  fixtures: F[],
): CrossTableRow<F>[] {
  const entriesByPair = new Map<string, CrossTableEntry<F>[]>();
  for (const fixture of listTableMatches(table, fixtures)) {
    const [first, second] = listKnownTeams(fixture.sides);
    if (!first || !second) continue;
    addTo(entriesByPair, `${first.id}/${second.id}`, toEntry(fixture, 0));
    addTo(entriesByPair, `${second.id}/${first.id}`, toEntry(fixture, 1));
  }
  return table.lines.map(({ team }) => ({
    team,
    cells: table.lines.map((opponent) => entriesByPair.get(`${team.id}/${opponent.team.id}`) ?? []),
  }));
}
