import { expect, it } from 'vitest';
import { findPrecedingFixture, sortForPass } from '@/core/tournament/view/startOrder';
import { organize } from '@/test/support/tournaments';

/** Matches 1 and 3 are on court 1, and matches 2 and 4 on court 2. */
const createKnockout = () => organize('singleElim', 8);

const findPrecedingNumber = (driver, number) =>
  findPrecedingFixture(driver.view.fixtures, driver.match(number))?.number;

it('finds nothing before the first match of each court', () => {
  const driver = createKnockout();
  expect([1, 2].map((number) => findPrecedingNumber(driver, number))).toEqual([
    undefined,
    undefined,
  ]);
});

it('finds the match that is due first on the same court', () => {
  expect(findPrecedingNumber(createKnockout(), 3)).toBe(1);
});

it('finds a later match that is in play on the same court', () => {
  const driver = createKnockout();
  driver.begin(3);
  expect(findPrecedingNumber(driver, 1)).toBe(3);
});

it.each([
  ['desk', [3, 2, 1]],
  ['team', [2, 3, 1]],
])('sorts the matches of a %s pass', (kind, expectedNumbers) => {
  const driver = organize('singleElim', 4, { options: { thirdPlace: false } });
  for (const number of [1, 2]) driver.record(number, '21-15 21-18');
  const sorted = sortForPass(driver.view.fixtures, { kind });
  expect(sorted.map(({ number }) => number)).toEqual(expectedNumbers);
});
