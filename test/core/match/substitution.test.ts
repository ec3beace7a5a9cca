import { describe, expect, test } from 'vitest';
import { legalSubstitutes } from '@/core/match/substitution';
import { start } from '@/test/support/table';

const afterSubs = (table, exchanges) =>
  exchanges.reduce((next, [on, off]) => next.sub('A', on, off), table);
const backAndForth = (count, on, off) =>
  Array.from({ length: count }, (_, index) => (index % 2 ? [off, on] : [on, off]));
const SIX = [
  [7, 1],
  [1, 7],
  [8, 2],
  [2, 8],
  [9, 3],
  [3, 9],
];

test.each([
  ['indoor', [], [2, 1], 'alreadyOnCourt'],
  ['indoor', [], [7, 8], 'notOnCourt'],
  ['indoor', [], [77, 1], 'notOnRoster'],
  ['indoor', SIX, [10, 4], 'substitutionLimit'],
  ['indoor', [[7, 5]], [8, 7], 'leavesOnlyFor'],
  [
    'indoor',
    [
      [7, 5],
      [5, 7],
    ],
    [8, 5],
    'alreadyLeft',
  ],
  [
    'indoor',
    [
      [7, 5],
      [5, 7],
    ],
    [7, 4],
    'alreadySubstitutedIn',
  ],
  [
    'indoor',
    [
      [7, 5],
      [5, 7],
    ],
    [7, 5],
    'alreadySubstitutedIn',
  ],
  ['usCollege', backAndForth(15, 7, 1), [8, 2], 'substitutionLimit'],
  ['snow', [], [2, 1], 'alreadyOnCourt'],
  [
    'snow',
    [
      [4, 1],
      [1, 2],
    ],
    [2, 3],
    'substitutionLimit',
  ],
  ['snowFivb', backAndForth(2, 4, 1), [4, 3], 'substitutionLimit'],
  ['beach', [], [3, 1], 'noSubstitutions'],
])('%s, after %j: %j is refused as %s', (preset, made, [on, off], violation) => {
  const table = afterSubs(start(preset), made);
  expect(() => table.sub('A', on, off)).toThrow(violation);
});

test('7 comes on for 5: 5 may return only for 7', () => {
  const table = start().sub('A', 7, 5).sub('A', 9, 4).play('BA');
  const violation = table.checkAction({
    type: 'substitution',
    team: 'A',
    payload: { playerIn: 5, playerOut: 9 },
  });
  expect(violation).toEqual({ code: 'returnsOnlyFor', player: 5, other: 7 });
  expect(table.sub('A', 5, 7).court('A')).toEqual([2, 3, 9, 5, 6, 1]);
});

test('the limit and the pairs start afresh with each set', () => {
  expect(afterSubs(start(), SIX).winSets('A').nextSet().sub('A', 7, 2).court('A')).toEqual([
    1, 7, 3, 4, 5, 6,
  ]);
});

describe.each([
  ['indoor', 7],
  ['snow', 4],
])('%s: a banned substitute', (preset, substitute) => {
  test('is out for the set when expelled', () => {
    const table = start(preset).card('expulsion', 'A', substitute);
    expect(() => table.sub('A', substitute, 1)).toThrow('expelled');
    expect(table.winSets('A').nextSet().sub('A', substitute, 1).court('A')).toContain(substitute);
  });

  test('is out for the match when disqualified', () => {
    const table = start(preset).card('disqualification', 'A', substitute).winSets('A').nextSet();
    expect(() => table.sub('A', substitute, 1)).toThrow('disqualified');
  });
});

describe.each([
  ['indoor', 'after six substitutions', SIX, 7, 4],
  [
    'indoor',
    'for a starter who has returned',
    [
      [7, 1],
      [1, 7],
    ],
    8,
    1,
  ],
  ['snow', 'after two substitutions', backAndForth(2, 4, 1), 4, 2],
])('%s: an exceptional substitution %s', (preset, _, made, on, injured) => {
  const before = afterSubs(start(preset), made);

  test('is the only way, and is refused while there is a legal one', () => {
    expect(legalSubstitutes(before.state, 'A', injured)).toEqual([]);
    expect(() => start(preset).sub('A', on, injured, true)).toThrow('legalSubstitutionExists');
  });

  test('is not counted, and puts the player out for the match', () => {
    const table = before.sub('A', on, injured, true);
    expect(table.court('A')).toContain(on);
    expect(table.state.courts.A.substitutions).toHaveLength(made.length);
    expect(() => table.winSets('A').nextSet().sub('A', injured, 3)).toThrow('outForMatch');
  });
});
