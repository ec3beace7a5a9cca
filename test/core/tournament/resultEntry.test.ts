import { describe, expect, it } from 'vitest';
import { PRESETS } from '@/core/match/presets';
import { mostSets } from '@/core/match/setRules';
import type { MatchFormat } from '@/core/schemas/format';
import { range } from '@/core/tournament/lists';
import {
  findNextBox,
  findNextOpenMatch,
  isBoxComplete,
  type ScoreBox,
  type TypedSets,
} from '@/core/tournament/resultEntry';
import { organize } from '@/test/support/tournaments';

/** Types `digits` without a tap, and returns the boxes as '21-17 21-9'. */
function typeDigits(format: MatchFormat, digits: string) {
  const sets: TypedSets = range(mostSets(format)).map(() => ({ A: null, B: null }));
  let box: ScoreBox = { setIndex: 0, side: 'A' };
  for (const digit of digits) {
    const set = sets[box.setIndex];
    if (set) set[box.side] = Number(`${set[box.side] ?? ''}${digit}`);
    if (isBoxComplete(format, sets, box)) box = findNextBox(format, sets, box) ?? box;
  }
  return sets.flatMap(({ A, B }) => (A === null ? [] : `${A}-${B}`)).join(' ');
}

describe('typing a result', () => {
  it.each<[string, MatchFormat, string]>([
    ['two-digit scores', PRESETS.beach, '21-17 19-21 15-13'],
    ['one-digit scores', PRESETS.beach, '21-9 0-21 15-2'],
    ['a set past 30', PRESETS.indoorBestOfThree, '31-33 25-3 15-9'],
    ['a capped set', { ...PRESETS.beach, pointCap: 23 }, '3-21 22-23'],
    ['fixed sets after a 2–0 lead', { ...PRESETS.beach, fixedSets: 3 }, '21-10 21-10 8-15'],
    ['sets to 99', { ...PRESETS.beachSingleSet, pointsPerSet: 99 }, '101-103'],
  ])('needs no tap for %s', (_, format, score) => {
    expect(typeDigits(format, score.replace(/\D/g, ''))).toBe(score);
  });

  it('has no next box once the match is won', () => {
    const sets = [
      { A: 21, B: 9 },
      { A: 21, B: 9 },
      { A: null, B: null },
    ];
    expect(findNextBox(PRESETS.beach, sets, { setIndex: 1, side: 'B' })).toBeNull();
  });
});

describe('findNextOpenMatch', () => {
  it('skips a live match', () => {
    const driver = organize('roundRobin', 4).begin(2);
    expect(findNextOpenMatch(driver.view.fixtures, driver.match(1).id)?.number).toBe(3);
  });

  it('wraps around to an earlier match', () => {
    const driver = organize('singleElim', 4);
    expect(findNextOpenMatch(driver.view.fixtures, driver.match(2).id)?.number).toBe(1);
  });

  it('never returns the current match', () => {
    const driver = organize('singleElim', 2);
    expect(findNextOpenMatch(driver.view.fixtures, driver.match(1).id)).toBeUndefined();
  });
});
