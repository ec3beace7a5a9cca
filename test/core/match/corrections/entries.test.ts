import { describe, expect, test } from 'vitest';
import { setRecords } from '@/core/match/setRecord';
import {
  changeEntry,
  createPoint,
  insertAfter,
  removeEntry,
  reverseCorrection,
} from '@/test/support/edits';
import { start } from '@/test/support/table';

const SIX_RALLIES = 'ABABAB';

const createSubstitution = (playerIn, playerOut) => ({
  type: 'substitution',
  team: 'A',
  payload: { playerIn, playerOut },
});
const createSanction = (kind, person) => ({
  type: 'sanction',
  team: 'A',
  payload: { kind, person },
});
const listStruck = ({ match }) => match.history.filter(({ mark }) => mark === 'struck');

describe('six rallies later', () => {
  test('a wrong substitution is changed', () => {
    const table = changeEntry(
      start().sub('A', 7, 5).play(SIX_RALLIES),
      1,
      createSubstitution(8, 4),
    );
    expect(table.state.courts).toEqual(start().sub('A', 8, 4).play(SIX_RALLIES).state.courts);
  });

  test('a timeout goes to the other team', () => {
    const { courts } = changeEntry(start().timeout('A').play(SIX_RALLIES), 1, {
      type: 'timeout',
      team: 'B',
    }).state;
    expect([courts.A.timeouts, courts.B.timeouts]).toEqual([0, 1]);
  });

  test('a penalty that is changed to a warning loses its point', () => {
    const table = changeEntry(
      start().card('penalty', 'A', 4).play(SIX_RALLIES),
      1,
      createSanction('warning', 4),
    );
    expect(table.state).toMatchObject({ score: { A: 3, B: 3 }, sanctions: [{ kind: 'warning' }] });
  });

  test('a rally that was entered twice is removed', () => {
    const table = removeEntry(start().play(`BB${SIX_RALLIES}`), 2);
    expect([table.score, table.match.history[2].mark]).toEqual(['3–4', 'struck']);
  });

  test('a missed timeout is recorded at its own score', () => {
    const table = insertAfter(start().play(`AA${SIX_RALLIES}`), 2, { type: 'timeout', team: 'B' });
    expect(setRecords(table.match)[0].timeouts).toEqual([{ team: 'B', score: { A: 2, B: 0 } }]);
  });
});

test('an inserted entry can itself be changed', () => {
  const table = insertAfter(start().play('AA'), 1, createPoint('A'));
  expect(changeEntry(table, 2, createPoint('B')).score).toBe('2–1');
});

test('an action that is illegal at its position is refused', () => {
  expect(() => insertAfter(start().play('AA'), 1, createSubstitution(2, 1))).toThrow(
    'alreadyOnCourt',
  );
});

test('removing the replacement of an expelled player is refused, so that no rally is lost', () => {
  const table = start().card('expulsion', 'A', 3).sub('A', 7, 3).play(SIX_RALLIES);
  expect(() => removeEntry(table, 2)).toThrow('replacementMissing');
});

describe('in an earlier set', () => {
  const table = start().playTo(25, 23).nextSet().play('ABB');

  test('a correction that leaves the set unfinished is refused', () => {
    expect(() => changeEntry(table, 2, createPoint('B'))).toThrow('setUnfinished');
  });

  test('the missing rallies finish the set', () => {
    expect(changeEntry(table, 2, createPoint('B'), ['A', 'A']).state).toMatchObject({
      finishedSets: [{ A: 26, B: 24 }],
      score: { A: 1, B: 2 },
    });
  });

  test('more missing rallies than the set needs are refused', () => {
    expect(() => removeEntry(table, 2, ['A', 'A'])).toThrow('setAlreadyOver');
  });

  test('rallies after the new end of the set are struck out, and the next set is untouched', () => {
    const corrected = insertAfter(table, 0, createPoint('A'));
    expect([listStruck(corrected).length, corrected.score]).toEqual([1, '1–2']);
  });

  test('a correction that makes a later lineup illegal is refused', () => {
    const withSubstitute = start().play('A').sub('A', 7, 3).winSets('A').nextSet();
    expect(() => insertAfter(withSubstitute, 2, createSanction('disqualification', 3))).toThrow(
      'breaksOtherSet',
    );
  });

  test('a correction that decides the match before a set that was played is refused', () => {
    const thirdSet = start('beach').playTo(21, 19).winSets('B').nextSet();
    expect(() => changeEntry(thirdSet, 2, createPoint('B'), ['B', 'B'])).toThrow('setAfterTheEnd');
  });
});

describe('after a correction that ends the set early', () => {
  const original = start().playTo(24, 24).timeout('A').play('AB');
  const table = changeEntry(original, 1, createPoint('A'));

  test('the struck entries are listed in their own set', () => {
    expect(listStruck(table).map(({ set }) => set)).toEqual([1, 1, 1]);
  });

  test.each([
    ['reversing it', () => reverseCorrection(table, -1)],
    ['changing the rally back', () => changeEntry(table, 1, createPoint('B'))],
  ])('%s brings the struck entries back', (_, correct) => {
    expect(correct().state).toEqual({ ...original.state, effects: [] });
  });

  test('reversing the reversal applies it again', () => {
    expect(reverseCorrection(reverseCorrection(table, -1), -1).state).toEqual(table.state);
  });
});

test('reversing an insertion keeps what was later inserted after it', () => {
  const withRally = insertAfter(start().play('AA'), 1, createPoint('B'));
  const withTimeout = insertAfter(withRally, 2, { type: 'timeout', team: 'A' });
  const table = reverseCorrection(withTimeout, -2);
  expect([table.score, table.state.courts.A.timeouts]).toEqual(['2–0', 1]);
});

test('a stored `rally` correction can be reversed', () => {
  const original = start().playTo(24, 24).play('AB');
  const strike = original.log.slice(-2).map(({ id }) => id);
  const table = original.correct({
    kind: 'rally',
    targetId: original.log[1].id,
    winner: 'A',
    strike,
  });
  expect(reverseCorrection(table, -1).score).toBe('25–25');
});
