import type { Fixture } from '@/core/schemas/fixture';
import type { Tournament } from '@/core/schemas/tournament';
import { listFixtures, patchFixtures } from '../record';
import { isBye } from '../sources';
import { compareByTimeAndCourt } from '../view/queries';

/**
 * Gives each match that has no number the lowest that is unused, in order of play. With `afresh`,
 * every match is numbered again.
 */
export function numberFixtures(tournament: Tournament, { afresh = false } = {}): Tournament {
  const fixtures = listFixtures(tournament);
  const usedNumbers = new Set(afresh ? [] : fixtures.map(({ number }) => number));
  const changes = new Map<string, Partial<Fixture>>();
  let nextNumber = 1;
  for (const fixture of fixtures
    .filter(({ number }) => afresh || !number)
    .sort(compareByTimeAndCourt)) {
    while (usedNumbers.has(nextNumber)) nextNumber++;
    const number = fixture.sides.some(isBye) ? null : nextNumber++;
    if (number !== fixture.number) changes.set(fixture.id, { number });
  }
  return patchFixtures(tournament, changes);
}
