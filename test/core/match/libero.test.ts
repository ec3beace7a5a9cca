import { expect, test } from 'vitest';
import { likelyOpening } from '@/core/match/lineup';
import { currentNotices } from '@/core/match/prompts';
import { start } from '@/test/support/table';

const fresh = start('indoor', { liberos: [13, 14] });
const onForFive = fresh.libero('A', 13, 5).play('A');
const change = (table, kind, player) =>
  table.press({ type: 'libero', team: 'A', payload: { kind, player } });

test.each([
  ['in the front row', () => fresh.libero('A', 13, 2), 'liberoBackRowOnly'],
  ['for the server', () => fresh.libero('A', 13, 1), 'liberoCannotServe'],
  ['by a regular player', () => fresh.libero('A', 7, 5), 'notLibero'],
  ['twice in one stoppage', () => fresh.libero('A', 13, 5).libero('A', 5, 13), 'liberoNeedsRally'],
  ['with both liberos on', () => onForFive.libero('A', 14, 6), 'liberoOnCourt'],
  [
    'for someone other than the replaced player',
    () => onForFive.libero('A', 7, 13),
    'liberoLeavesFor',
  ],
  [
    'straight after rotating off',
    () => onForFive.play('BA').libero('A', 13, 1),
    'liberoNeedsRally',
  ],
  ['as a substitution on', () => fresh.sub('A', 13, 5), 'liberoSubstituted'],
  ['as a substitution off', () => onForFive.sub('A', 7, 13), 'liberoSubstituted'],
  [
    'naming one while another is left',
    () => change(change(fresh, 'injury', 13), 'designate', 7),
    'cannotNameLibero',
  ],
])('a replacement is refused %s', (_, attempt, violation) => {
  expect(attempt).toThrow(violation);
});

test('replacements are unlimited and are no substitutions', () => {
  let table = onForFive;
  for (let round = 0; round < 5; round++)
    table = table.libero('A', 14, 13).play('A').libero('A', 13, 14).play('A');
  expect(table.court('A')).toEqual([1, 2, 3, 4, 13, 6]);
  expect(table.libero('A', 5, 13).court('A')).toEqual([1, 2, 3, 4, 5, 6]);
  expect(table.state.courts.A.substitutions).toEqual([]);
});

test('a receiving team can have its libero in I', () => {
  expect(fresh.libero('B', 13, 1).play('B').court('B')).toEqual([2, 3, 4, 5, 6, 13]);
});

test('the libero never rotates into IV: the replaced player returns, and the scorer is told', () => {
  const table = onForFive.play('BA');
  expect(table.court('A')).toEqual([2, 3, 4, 5, 6, 1]);
  expect(currentNotices(table.match)).toEqual([
    { kind: 'liberoOff', team: 'A', libero: 13, player: 5 },
  ]);
});

test('a replacement that was not recorded back blocks no substitution', () => {
  expect(onForFive.sub('A', 7, 5).play('BA').court('A')).toEqual([2, 3, 4, 7, 6, 1]);
});

test('in US college the libero serves, in one rotation only', () => {
  const table = start('usCollege', { liberos: [13] })
    .libero('A', 13, 5)
    .play('BA')
    .libero('A', 13, 2);
  expect(table.server).toBe('A13');
  const threeRotationsOn = table.play('BABABA');
  expect(() => threeRotationsOn.libero('A', 13, 5)).toThrow('liberoServesElsewhere');
  expect(threeRotationsOn.play('BABABA').libero('A', 13, 2).server).toBe('A13');
});

test.each([
  ['expelled', (table) => table.card('expulsion', 'A', 13), 'expelled'],
  ['injured', (table) => change(table, 'injury', 13), 'outForMatch'],
])(
  'for a libero who is %s, the replaced player or the other libero comes on at once',
  (_, lose, violation) => {
    const table = lose(fresh.libero('A', 13, 5));
    expect(table.court('A')).toEqual([1, 2, 3, 4, 5, 6]);
    expect(table.libero('A', 14, 5).play('A').state.courts.A).toMatchObject({
      actingLibero: { player: 14 },
      substitutions: [],
    });
    expect(() => table.libero('A', 13, 5)).toThrow(violation);
  },
);

test('a team left without a libero names a bench player, who stays one', () => {
  const without = change(change(fresh, 'injury', 13), 'injury', 14);
  expect(() => change(without, 'designate', 2)).toThrow('alreadyOnCourt');
  const table = change(without, 'designate', 7).libero('A', 7, 6);
  expect(table.court('A')).toEqual([1, 2, 3, 4, 5, 7]);
  expect(likelyOpening(table.winSets('A').state).lineups.A.liberos).toEqual([7]);
});

test('a libero expelled in the interval misses one set and is a libero again after it', () => {
  const interval = start('indoor', { liberos: [13] })
    .winSets('A')
    .card('expulsion', 'A', 13);
  expect(likelyOpening(interval.state).lineups.A.liberos).toEqual([]);
  expect(likelyOpening(interval.winSets('B').state).lineups.A.liberos).toEqual([13]);
});

const nextSetWith = (table, positions, liberos) =>
  table.nextSet({ lineups: { ...likelyOpening(table.state).lineups, A: { positions, liberos } } });

test('a libero stays one for the match', () => {
  const interval = fresh.winSets('A');
  const six = [1, 2, 3, 4, 5, 6];
  expect(() => nextSetWith(interval, [13, 2, 3, 4, 5, 6], [14])).toThrow('staysLibero');
  expect(() => nextSetWith(interval, six, [7, 14])).toThrow('staysLibero');
  expect(() => nextSetWith(interval, six, [14]).sub('A', 13, 5)).toThrow('liberoSubstituted');
  expect(nextSetWith(start().winSets('A'), six, [7]).libero('A', 7, 5).court('A')).toContain(7);
});

test('in US college a libero can start the next set, which saves a team that is one short', () => {
  const short = (preset) => start(preset, { liberos: [7] }).card('disqualification', 'A', 1);
  expect(nextSetWith(short('usCollege'), [7, 2, 3, 4, 5, 6], []).state.set).toBe(2);
  expect(short('indoor').state.winner).toBe('B');
});
