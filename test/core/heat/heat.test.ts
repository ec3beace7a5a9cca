import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { replayHeat } from '@/core/heat/replay';
import { summarize } from '@/core/log/summary';
import { Table } from '@/test/support/table';

const pairs = ['Dunes', 'Breakers', 'High Tide', 'Pier Two'].map((name) => ({
  id: randomUUID(),
  name,
  colour: '#112233',
}));
const heat = (target = 15) => new Table().press({ type: 'matchStart', payload: { pairs, target } });
const stateOf = (table) => replayHeat(table.log).heat.state;
const onTime = (table) => summarize(table.press({ type: 'setEnd', payload: { kind: 'time' } }).log);

test('holders who win score and stay, and the challengers go to the back', () => {
  const table = heat().play('A');
  expect(stateOf(table)).toMatchObject({ holder: 0, queue: [2, 3, 1] });
  expect(summarize(table.log)).toMatchObject({
    kind: 'heat',
    status: 'live',
    sets: [[1, 0, 0, 0]],
    serving: 2,
  });
});

test('challengers who win take the side without scoring', () => {
  const table = heat().play('B');
  expect(stateOf(table)).toMatchObject({ holder: 1, queue: [2, 3, 0] });
  expect(summarize(table.log).sets).toEqual([[0, 0, 0, 0]]);
});

test('the heat ends at the target, and Undo reopens it', () => {
  const table = heat(3).play('ABAAA');
  expect(summarize(table.log)).toMatchObject({ status: 'finished', ranking: [2, 0, 1, 3] });
  expect(() => table.play('A')).toThrow('matchOver');
  expect(summarize(table.undo().log)).toMatchObject({ status: 'live', ranking: null });
});

test.each([
  ['the longest run', 'ABBBBABBAA', [2, 2, 0, 0], [1, 0, 2, 3]],
  ['who reached the total first', 'BABBA', [1, 1, 0, 0], [1, 0, 2, 3]],
])('pairs level on points are ranked by %s', (_, rallies, totals, ranking) => {
  expect(onTime(heat().play(rallies))).toMatchObject({ sets: [totals], ranking });
});

test('totals can be typed in', () => {
  const type = (totals) => heat().press({ type: 'result', payload: { kind: 'totals', totals } });
  expect(summarize(type([4, 15, 9, 4]).log)).toMatchObject({
    ending: 'typed',
    ranking: [1, 2, 0, 3],
  });
  expect(() => type([4, 15])).toThrow('totalForEachPair');
});
