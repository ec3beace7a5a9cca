import type { Entrant, StandingsRule } from '@/core/schemas/tournament';
import type { FixtureScore, TableLine, Tally, TieBreak } from './types';

/** A finished match. A Swiss bye is one with a single team and no sets. */
export type Result = Pick<FixtureScore, 'teams' | 'sets' | 'setsWon' | 'setsToWin' | 'ranking'>;

/** Nothing lost is the best ratio, but nothing played is not. */
export const ratio = (won: number, lost: number) => (won === 0 ? 0 : won / lost);

export const MEASURES = {
  wins: (tally: Tally) => tally.wins,
  matchPoints: (tally: Tally) => tally.matchPoints,
  setRatio: (tally: Tally) => ratio(tally.setsWon, tally.setsLost),
  pointRatio: (tally: Tally) => ratio(tally.pointsWon, tally.pointsLost),
};

const CRITERIA: Record<StandingsRule, (keyof typeof MEASURES)[]> = {
  spec: ['wins', 'setRatio', 'pointRatio'],
  fivb: ['wins', 'matchPoints', 'setRatio', 'pointRatio'],
};

/** Orders by the first measure that differs, higher first. */
export const byMeasures =
  <T>(measures: ((item: T) => number)[]) =>
  (a: T, b: T) => {
    const deciding = measures.find((measure) => measure(a) !== measure(b));
    return deciding ? Math.sign(deciding(b) - deciding(a)) : 0;
  };

function addResult(
  tally: Tally,
  { teams, sets, setsWon, setsToWin, ranking }: Result,
  own: number,
) {
  const won = ranking?.[0] === own;
  const ownSets = setsWon[own] ?? 0;
  const otherSets = setsWon[1 - own] ?? 0;
  const tookDecidingSet = setsToWin > 1 && (won ? otherSets : ownSets) === setsToWin - 1;
  tally.played += teams.length - 1;
  tally.wins += Number(won);
  tally.losses += Number(!won);
  tally.matchPoints += won ? 3 - Number(tookDecidingSet) : Number(tookDecidingSet);
  tally.setsWon += ownSets;
  tally.setsLost += otherSets;
  for (const set of sets) {
    tally.pointsWon += set[own] ?? 0;
    tally.pointsLost += set[1 - own] ?? 0;
  }
}

/** A line for each team, in the order given and with no place yet. */
export function tallyResults(teams: Entrant[], results: Result[]): TableLine[] {
  const lines = teams.map((team) => ({
    team,
    place: 0,
    aheadBy: null,
    played: 0,
    wins: 0,
    losses: 0,
    matchPoints: 0,
    setsWon: 0,
    setsLost: 0,
    pointsWon: 0,
    pointsLost: 0,
  }));
  const byTeam = new Map(lines.map((line) => [line.team.id, line]));
  for (const result of results) {
    result.teams.forEach(({ id }, own) => {
      const line = byTeam.get(id);
      if (line) addResult(line, result, own);
    });
  }
  return lines;
}

/** The table of `teams`, given in seeding order. */
export function standings(teams: Entrant[], results: Result[], rule: StandingsRule): TableLine[] {
  const compare = byMeasures(CRITERIA[rule].map((name) => MEASURES[name]));
  const lines = tallyResults(teams, results).sort(compare);

  // Teams that are level on every measure share a tier, whose own matches make the head-to-head table.
  const tiers = new Map<string, TableLine>();
  let top: TableLine | undefined;
  for (const line of lines) {
    if (!top || compare(top, line) !== 0) top = line;
    tiers.set(line.team.id, top);
  }
  const mutual = results.filter(
    ({ teams: [a, b] }) => a && b && tiers.get(a.id) === tiers.get(b.id),
  );
  const amongEquals = new Map(tallyResults(teams, mutual).map((line) => [line.team, line]));
  const headToHead = (a: TableLine, b: TableLine) =>
    compare(amongEquals.get(a.team) ?? a, amongEquals.get(b.team) ?? b);
  lines.sort((a, b) => compare(a, b) || headToHead(a, b));

  function separatedBy(line: TableLine, next?: TableLine): TieBreak | null {
    if (!next || line.played + next.played === 0) return null;
    const name = CRITERIA[rule].find((each) => MEASURES[each](line) !== MEASURES[each](next));
    if (name) return name === 'wins' ? null : name;
    return headToHead(line, next) ? 'headToHead' : 'seed';
  }
  return lines.map((line, index) => ({
    ...line,
    place: index + 1,
    aheadBy: separatedBy(line, lines[index + 1]),
  }));
}
