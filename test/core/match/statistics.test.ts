import { expect, test } from 'vitest';
import { statisticsOf } from '@/core/match/statistics';
import { fiveSetMatch, start } from '@/test/support/table';

test("serves, side-outs and runs are counted, and a penalty is no one's serve", () => {
  const { teams } = statisticsOf(start().play('AABAAAB').card('penalty', 'B', 3).play('B').match);
  const figures = (side) =>
    teams[side].players.slice(0, 3).map(({ serves, pointsOnServe }) => [serves, pointsOnServe]);
  expect(figures('A')).toEqual([
    [3, 2],
    [3, 2],
    [1, 0],
  ]);
  expect(figures('B')).toEqual([
    [0, 0],
    [1, 0],
    [0, 0],
  ]);
  expect(teams.A).toMatchObject({ sideOutRate: 1, longestRun: 3 });
  expect(teams.B).toMatchObject({ sideOutRate: 3 / 7, longestRun: 1 });
  expect(teams.B.players[2].sanctions).toEqual(['penalty']);
});

test('a set keeps its lineup as handed in, and the score of each timeout and substitution', () => {
  const [set] = statisticsOf(
    start().play('BA').timeout('B').play('A').sub('A', 7, 3).winSets('A').match,
  ).sets;
  expect(set.opening.lineups.A.positions).toEqual([1, 2, 3, 4, 5, 6]);
  expect(set.timeouts).toEqual([{ team: 'B', score: { A: 1, B: 1 } }]);
  expect(set.substitutions).toEqual([
    { team: 'A', playerIn: 7, playerOut: 3, score: { A: 2, B: 1 } },
  ]);
  expect(set.leads.slice(0, 4)).toEqual([-1, 0, 1, 2]);
});

test('durations run from the start to the last point, whatever is corrected later', () => {
  const player = { number: 9, name: '', libero: false };
  const table = start('beach').winSets('AA').correct({ kind: 'addPlayer', team: 'A', player });
  const { durationMs, sets } = statisticsOf(table.match);
  expect(sets.map((set) => set.durationMs)).toEqual([8 * 60_000, 8 * 60_000]);
  expect(durationMs).toBe(17 * 60_000);
});

test('a default has scores and nothing else', () => {
  const { durationMs, sets, teams } = statisticsOf(
    start().result({ kind: 'default', loser: 'B' }).match,
  );
  expect(durationMs).toBeNull();
  expect(sets[0]).toMatchObject({
    score: { A: 25, B: 0 },
    opening: null,
    durationMs: null,
    points: [],
  });
  expect(teams.A).toMatchObject({ sideOutRate: null, longestRun: 0 });
});

test("each set's points add up to its score", () => {
  const { sets } = statisticsOf(fiveSetMatch().match);
  expect(sets.map(({ points }) => points.at(-1).score)).toEqual(sets.map(({ score }) => score));
  expect(sets.map(({ winner }) => winner).join('')).toBe('ABABA');
});
