import { describe, expect, it } from 'vitest';
import { needsStateLabel } from '@/core/tournament/view/queries';
import { getDisplayedScore } from '@/core/tournament/view/score';
import { organize } from '@/test/support/tournaments';

describe('needsStateLabel', () => {
  it.each([
    ['played', false],
    ['typed', false],
    ['default', true],
    ['incomplete', true],
    ['awarded', true],
    ['void', true],
  ])('for the ending %s is %s', (ending, expected) => {
    const fixture = organize('singleElim', 2).record(1, '21-9 21-9', { ending }).match(1);
    expect(needsStateLabel(fixture)).toBe(expected);
  });

  it('is true for no unplayed fixture except a pending second final', () => {
    const { view } = organize('doubleElim', 5, { options: { secondFinal: true } });
    expect(view.fixtures.filter(needsStateLabel)).toMatchObject([{ section: 'secondFinal' }]);
  });
});

describe('getDisplayedScore', () => {
  it('is null for an unplayed fixture', () => {
    expect(getDisplayedScore(organize('singleElim', 2).match(1))).toBeNull();
  });

  it('gives the points of the current set in a live match', () => {
    const live = { status: 'live', ending: null, ranking: null };
    const fixture = organize('singleElim', 2).record(1, '21-9 5-7', live).match(1);
    expect(getDisplayedScore(fixture)).toEqual([5, 7]);
  });

  it('gives the sets won in a finished match', () => {
    const fixture = organize('singleElim', 2).record(1, '21-9 21-9').match(1);
    expect(getDisplayedScore(fixture)).toEqual([2, 0]);
  });

  it('gives the points in a finished heat', () => {
    const fixture = organize('sideOutQualification', 3).record(1, '15-9-4').match(1);
    expect(getDisplayedScore(fixture)).toEqual([15, 9, 4]);
  });
});
