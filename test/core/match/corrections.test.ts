import { expect, test } from 'vitest';
import { statisticsOf } from '@/core/match/statistics';
import { start } from '@/test/support/table';

const withLineup = ({ state }, positions, set = state.set) => {
  const opening = state.openings[set];
  return {
    kind: 'opening',
    set,
    opening: { ...opening, lineups: { ...opening.lineups, A: { positions, liberos: [] } } },
  };
};
const rally = (table, fromEnd, winner) => ({
  kind: 'rally',
  targetId: table.log.at(-fromEnd).id,
  winner,
});

test.each([
  ['the first set', start()],
  ['a later set', start().winSets('B').nextSet({ firstServer: 'A' })],
])('a wrong lineup noticed at 6–4 of %s is corrected, and the score stays', (_, begun) => {
  const before = begun.play('AAABBBBAAA');
  const table = before.correct(withLineup(before, [7, 8, 9, 10, 11, 12]));
  expect([table.score, table.server, table.court('A')]).toEqual([
    '6–4',
    'A8',
    [8, 9, 10, 11, 12, 7],
  ]);
  expect(table.log.slice(0, -1)).toEqual(before.log);
  expect(table.undo().state).toEqual(before.state);
});

test('a wrong first server is corrected', () => {
  const before = start('beach').play('AB');
  const table = before.correct({
    kind: 'opening',
    set: 1,
    opening: { ...before.state.openings[1], firstServer: 'B' },
  });
  expect([before.server, table.server, table.score]).toEqual(['B1', 'B2', '1–1']);
});

test('a rally ten points back goes to the other team, and serve and rotation follow', () => {
  const before = start().play('AAAAAABBABABA');
  const table = before.correct(rally(before, 10, 'B'));
  const right = start().play('AAABAABBABABA');
  expect([table.score, table.server, table.state.courts]).toEqual([
    right.score,
    right.server,
    right.state.courts,
  ]);
  expect(table.match.history[4].mark).toBe('corrected');
  expect(table.match.history.at(-1).action.type).toBe('correction');
});

test('correcting a rally reopens a set that it had wrongly ended, until the next has begun', () => {
  const ended = start().playTo(25, 23);
  const correction = rally(ended, 2, 'B');
  expect(ended.correct(correction).play('A').state).toMatchObject({
    set: 1,
    score: { A: 25, B: 24 },
  });
  expect(ended.correct(correction).match.history.at(-1)).toMatchObject({
    set: 1,
    score: { A: 24, B: 24 },
  });
  expect(() => ended.nextSet().correct(correction)).toThrow('notCurrentSet');
});

test('a correction that would make later events illegal names them, and can strike them', () => {
  const before = start().play('AB').sub('A', 7, 5).play('A');
  const payload = withLineup(before, [1, 2, 3, 4, 7, 6]);
  const substitution = before.log[3];
  expect(before.checkAction({ type: 'correction', payload })).toEqual({
    code: 'breaksLaterEvents',
    broken: [{ event: substitution, violation: { code: 'alreadyOnCourt', player: 7 } }],
  });
  const table = before.correct({ ...payload, strike: [substitution.id] });
  expect([table.score, table.state.courts.A.substitutions, table.match.history[3].mark]).toEqual([
    '2–1',
    [],
    'struck',
  ]);
});

test("after a rotation fault the team's points are cancelled, and the opponent's stay", () => {
  const before = start().play('AABABAAA');
  const cancel = (count) =>
    before.correct({ kind: 'cancelPoints', team: 'A', count, pointToOpponent: true });
  expect([cancel(4).score, cancel(4).server]).toEqual(['2–3', 'B4']);
  expect(cancel(4).court('A')).toEqual(before.court('A'));
  expect(statisticsOf(cancel(4).match).sets[0].leads).toEqual([1, 2, 1, 0, -1]);
  expect(() => cancel(7)).toThrow('tooManyPoints');
});

test('a late player joins the roster, under a free number', () => {
  const add = (table, number) =>
    table.correct({
      kind: 'addPlayer',
      team: 'B',
      player: { number, name: 'Late', libero: false },
    });
  const before = start().play('AB');
  expect(add(before, 20).sub('B', 20, 1).court('B')).toContain(20);
  expect(add(before, 20).undo().state).toEqual(before.state);
  expect(() => add(before, 12)).toThrow('numberTaken');
  expect(() => add(start('indoor', { rosterSize: 40 }), 50)).toThrow('rosterFull');
});

test('a libero who arrives late can replace at once', () => {
  const table = start()
    .play('A')
    .correct({ kind: 'addPlayer', team: 'A', player: { number: 20, name: '', libero: true } });
  expect(table.libero('A', 20, 5).court('A')).toEqual([1, 2, 3, 4, 20, 6]);
});

test('names change during play', () => {
  const names = (name) => ({ name, colour: '#112233', players: [{ number: 2, name: 'Işık' }] });
  const table = start('beach')
    .play('A')
    .correct({ kind: 'names', teams: { A: names('Łódź'), B: names('Зенит') } });
  expect(table.state.teams.B).toMatchObject({
    name: 'Зенит',
    players: [{ name: '' }, { number: 2, name: 'Işık' }],
  });
  expect(table.score).toBe('1–0');
});

const arrive = (table) =>
  table.correct({ kind: 'addPlayer', team: 'A', player: { number: 20, name: '', libero: false } });

test('a late player changes nothing that happened before', () => {
  const forfeited = start('indoor', { rosterSize: 6 }).play('AA').card('expulsion', 'A', 3);
  expect(arrive(forfeited).state.finishedSets).toEqual([{ A: 2, B: 25 }]);
  expect(arrive(forfeited.nextSet().play('A')).sub('A', 20, 1).state.set).toBe(2);

  const benchUsed = start('indoor', { rosterSize: 7 }).sub('A', 7, 5).sub('A', 5, 1, true);
  expect(arrive(benchUsed).court('A')).toEqual([5, 2, 3, 4, 7, 6]);
});

test('a player who was left off the roster can be added, and then put into the lineup', () => {
  const before = arrive(start().play('AA'));
  const table = before.correct(withLineup(before, [20, 2, 3, 4, 5, 6]));
  expect([table.server, table.state.teams.A.players.length]).toEqual(['A20', 13]);
});
