import { expect, test } from 'vitest';
import { getAvailableCorrection } from '@/core/match/correctable';
import { start } from '@/test/support/table';

const getCorrectionAt = ({ match }, index) =>
  getAvailableCorrection(match.state, match.history.at(index));

test('a rally of the current set can be given to the opponent', () => {
  expect(getCorrectionAt(start().play('AB'), 1)).toMatchObject({ kind: 'rally', winner: 'B' });
});

test('a rally of the finished set can be corrected during the interval', () => {
  expect(getCorrectionAt(start().winSets('A'), 1)).toMatchObject({ kind: 'rally' });
});

test('a rally cannot be corrected after the next set has started', () => {
  expect(getCorrectionAt(start().winSets('A').nextSet(), 1)).toBeNull();
});

test('the opening of an earlier set can be corrected', () => {
  expect(getCorrectionAt(start().winSets('A').nextSet(), 0)).toEqual({ kind: 'opening', set: 1 });
});

test('a timeout has no correction', () => {
  expect(getCorrectionAt(start().timeout('A'), 1)).toBeNull();
});
