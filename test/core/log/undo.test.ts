import { expect, test } from 'vitest';
import { RESET } from '@/core/log/applyAction';
import { summarize } from '@/core/log/summary';
import { nextUndo } from '@/core/log/undo';
import { setupFor, start } from '@/test/support/table';

test('five undos in a row are the most, and a new action restores them', () => {
  const first = start().play('AAAAAB');
  const table = first.play('AB').timeout('A').sub('B', 7, 1).play('A');
  expect([0, 1, 4].map((undos) => nextUndo(table.undo(undos).log).value.available)).toEqual([
    5, 4, 1,
  ]);
  expect(table.undo(5).state).toEqual(first.state);
  expect(() => table.undo(6)).toThrow('undoLimit');
  expect(nextUndo(table.undo(5).play('A').log).value.available).toBe(5);
});

test('there are no more undos than actions, and the start is not one', () => {
  expect(nextUndo(start().play('AB').log).value.available).toBe(2);
  expect(() => start().play('AB').undo(3)).toThrow('nothingToUndo');
});

test('an undo is an event that names its target', () => {
  const { log } = start().play('A').timeout('B').undo(2);
  expect(log.slice(-2).map(({ payload }) => payload)).toEqual([
    { targetId: log[2].id, targetSeq: 3 },
    { targetId: log[1].id, targetSeq: 2 },
  ]);
});

test('the start of a set is one action, and the next Undo reopens the set before as it was', () => {
  const setPoint = start().timeout('A').sub('B', 7, 1).playTo(24, 20);
  const next = setPoint.play('A').nextSet();
  expect(next.undo().state.phase).toBe('beforeSet');
  expect(next.undo(2).state).toEqual(setPoint.state);
});

test('Undo after match point makes the match live again', () => {
  const { log } = start('beach').winSets('AA').undo();
  expect(summarize(log)).toMatchObject({
    status: 'live',
    ranking: null,
    endedAt: null,
    sets: [
      [21, 0],
      [20, 0],
    ],
  });
});

test('a reset erases nothing, and the match can start afresh', () => {
  const reset = start().play('AAB').press(RESET);
  expect([summarize(reset.log), reset.log.length]).toEqual([null, 5]);
  const again = reset.press({ type: 'matchStart', payload: setupFor('beach') }).play('B');
  expect(summarize(again.log)).toMatchObject({ discipline: 'beach', sets: [[0, 1]] });
  expect(() => again.undo(2)).toThrow('nothingToUndo');
});
