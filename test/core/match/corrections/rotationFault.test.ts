import { expect, test } from 'vitest';
import { setRecords } from '@/core/match/setRecord';
import {
  changeEntry,
  createPoint,
  recordRotationFault,
  removeEntry,
  reverseCorrection,
} from '@/test/support/edits';
import { start } from '@/test/support/table';

const fiveOne = start().play('BAAAAA');
const threeCancelled = recordRotationFault(fiveOne, 'A', 3);

test('a fault on the rally that made 25–23 gives 24–24, and the opponent serves', () => {
  expect(recordRotationFault(start().playTo(25, 23), 'A', 1).state).toMatchObject({
    phase: 'playing',
    score: { A: 24, B: 24 },
    serving: 'B',
  });
});

test('a fault on match point reopens the match', () => {
  const table = recordRotationFault(start('beach').winSets('A').nextSet().playTo(21, 19), 'A', 1);
  expect([table.score, table.state.winner, table.match.endedAt]).toEqual(['20–20', null, null]);
});

test('a fault that reopens a set counts before a penalty of the interval', () => {
  const table = start().playTo(25, 23).card('penalty', 'B', 'coach');
  expect(recordRotationFault(table, 'A', 1).score).toBe('25–24');
});

test('a fault can cancel no points', () => {
  expect(recordRotationFault(fiveOne, 'A', 0).score).toBe('5–2');
});

test('the cancelled rallies are marked', () => {
  const marks = threeCancelled.match.history.slice(3, 7).map(({ mark }) => mark);
  expect(marks).toEqual([null, 'cancelled', 'cancelled', 'cancelled']);
});

test('the record of the set leaves out the cancelled points', () => {
  expect(setRecords(threeCancelled.match)[0].leads).toEqual([-1, 0, 1, 0]);
});

test('a cancelled side-out still rotates the team', () => {
  expect(recordRotationFault(fiveOne, 'A', 5).court('A')).toEqual(fiveOne.court('A'));
});

test('giving a cancelled rally away does not deduct its point again', () => {
  expect(changeEntry(threeCancelled, 5, createPoint('B')).score).toBe('2–3');
});

test('removing a cancelled rally does not deduct its point again', () => {
  expect(removeEntry(threeCancelled, 5).score).toBe('2–2');
});

test('a second fault cannot cancel the same points', () => {
  expect(() => recordRotationFault(threeCancelled, 'A', 3)).toThrow('tooManyPoints');
});

test('reversing a fault restores its points', () => {
  expect(reverseCorrection(threeCancelled, -1).score).toBe('5–1');
});

test('a rally that a stored `cancelPoints` deducted cannot be given away', () => {
  const table = fiveOne.correct({
    kind: 'cancelPoints',
    team: 'A',
    count: 3,
    pointToOpponent: true,
  });
  expect(() => changeEntry(table, 5, createPoint('B'))).toThrow('pointCancelled');
});
