import type { Criterion, RankingRule } from '@/core/schemas/rankingRule';
import type { Stage } from '@/core/schemas/stage';
import { sum } from '../lists';
import type { TableLine, Tally, TeamView } from '../view/types';
import { compareByMeasures, MEASURES } from './measures';
import { tallyResults, type MatchResult } from './tally';

export type TableSettings = Pick<Stage, 'rankingRule' | 'deductions' | 'tieOrders'>;

/** Teams that the criteria applied so far have not separated, and their matches against each other. */
interface Tie {
  lines: TableLine[];
  results: MatchResult[];
}

const appliesToTie = ({ tieSize }: Criterion, { lines }: Tie) =>
  tieSize === 'any' || (tieSize === 'two') === (lines.length === 2);

/** 1 if `team` won all its matches in `tie` and met every other team, -1 if it lost them all. */
function getSweep({ team, played, wins, losses }: TableLine, { lines, results }: Tie) {
  const ownResults = results.filter(({ teams }) => teams.some(({ id }) => id === team.id));
  const metTeamIds = new Set(ownResults.flatMap(({ teams }) => teams.map(({ id }) => id)));
  if (metTeamIds.size < lines.length) return 0;
  return Number(wins === played) - Number(losses === played);
}

/** Head-to-head repeats the measures that precede it in `rule`, and then compares wins. */
function listHeadToHeadMeasures(criterion: Criterion, { criteria }: RankingRule) {
  const earlierMeasures = criteria
    .slice(0, criteria.indexOf(criterion))
    .flatMap(({ measure }) =>
      measure === 'headToHead' || measure === 'sweep' ? [] : MEASURES[measure],
    );
  return [...earlierMeasures, MEASURES.wins];
}

function createComparator(criterion: Criterion, tie: Tie, rule: RankingRule) {
  function compareAmongTied(measures: ((line: TableLine) => number)[]) {
    const teams = tie.lines.map(({ team }) => team);
    const tallies = new Map(
      tallyResults(teams, tie.results, rule.points).map((line) => [line.team, line]),
    );
    const compare = compareByMeasures(measures);
    return (a: TableLine, b: TableLine) =>
      compare(tallies.get(a.team) ?? a, tallies.get(b.team) ?? b);
  }
  const { measure, isAmongTied } = criterion;
  if (measure === 'headToHead') return compareAmongTied(listHeadToHeadMeasures(criterion, rule));
  if (measure === 'sweep') return compareAmongTied([(line) => getSweep(line, tie)]);
  return isAmongTied
    ? compareAmongTied([MEASURES[measure]])
    : compareByMeasures<Tally>([MEASURES[measure]]);
}

/** Sorts `tie` by `criterion` into the smaller ties that remain, best first. */
function splitTie(tie: Tie, criterion: Criterion, rule: RankingRule): Tie[] {
  const compare = createComparator(criterion, tie, rule);
  const ties: Tie[] = [];
  const tiesByTeamId = new Map<string, Tie>();
  for (const line of [...tie.lines].sort(compare)) {
    let current = ties.at(-1);
    if (!current?.lines[0] || compare(current.lines[0], line) !== 0) {
      current = { lines: [], results: [] };
      ties.push(current);
    }
    current.lines.push(line);
    tiesByTeamId.set(line.team.id, current);
  }
  for (const result of tie.results) {
    const [first, second] = result.teams.map(({ id }) => tiesByTeamId.get(id));
    if (first === second) first?.results.push(result);
  }
  return ties;
}

/**
 * Orders `tie` by the first of `criteria` that applies to its size. One that is skipped for a larger
 * tie applies once two teams remain, and `sweep` applies again for as long as it separates teams.
 */
function breakTie(tie: Tie, criteria: Criterion[], rule: RankingRule): TableLine[] {
  const criterion = tie.lines.length > 1 && criteria.find((each) => appliesToTie(each, tie));
  if (!criterion) return tie.lines.map((line) => ({ ...line, aheadBy: 'seed' }));

  const ties = splitTie(tie, criterion, rule);
  const isRepeated = criterion.measure === 'sweep' && ties.length > 1;
  const remaining = isRepeated ? criteria : criteria.filter((other) => other !== criterion);
  const aheadBy = criterion === rule.criteria[0] ? null : criterion.measure;
  return ties.flatMap((smallerTie) =>
    breakTie(smallerTie, remaining, rule).map((line, index, lines) =>
      index === lines.length - 1 ? { ...line, aheadBy, isAmongTied: criterion.isAmongTied } : line,
    ),
  );
}

/** Cuts `lines` into runs of teams that are level on the rule's first criterion. */
export function listLevelRuns(lines: TableLine[]): TableLine[][] {
  const runs: TableLine[][] = [];
  lines.forEach((line, index) => {
    if (lines[index - 1]?.aheadBy) runs.at(-1)?.push(line);
    else runs.push([line]);
  });
  return runs;
}

/** Rearranges the teams of `run` that `teamIds` lists, within the indexes that they hold. */
function applyTieOrder(run: TableLine[], teamIds: string[]): TableLine[] {
  const isListed = (line?: TableLine) => line !== undefined && teamIds.includes(line.team.id);
  const ordered = teamIds.flatMap((id) => run.filter(({ team }) => team.id === id));
  if (ordered.length < 2) return run;
  return run.map((line, index) => {
    const nextLine = run[index + 1];
    if (!isListed(line) && !isListed(nextLine)) return line;
    const placedLine = (isListed(line) && ordered.shift()) || line;
    return { ...placedLine, aheadBy: nextLine ? 'organizer' : null, isAmongTied: false };
  });
}

/** The table of `teams`, which are in seeding order. */
export function rankTeams(
  teams: TeamView[],
  results: MatchResult[],
  settings: TableSettings,
): TableLine[] {
  const { rankingRule, deductions, tieOrders } = settings;
  const tallies = tallyResults(teams, results, rankingRule.points);
  for (const line of tallies) {
    const ownDeductions = deductions.filter(({ teamId }) => teamId === line.team.id);
    line.matchPoints -= sum(ownDeductions.map(({ points }) => points));
  }
  const ranked = breakTie({ lines: tallies, results }, rankingRule.criteria, rankingRule);
  return listLevelRuns(ranked)
    .flatMap((run) => tieOrders.reduce(applyTieOrder, run))
    .map((line, index, lines) => {
      const nextLine = lines[index + 1];
      const hasTieBreak = nextLine && line.played + nextLine.played > 0;
      return { ...line, place: index + 1, aheadBy: hasTieBreak ? line.aheadBy : null };
    });
}
