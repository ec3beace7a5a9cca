import { describe, expect, test } from 'vitest';
import { applyShirtNumbers, matchShirtsSchema } from '@/core/team/shirtNumbers';

describe('matchShirtsSchema', () => {
  test('reports a duplicate number at its later index', () => {
    const { error } = matchShirtsSchema.safeParse({ shirts: [0, 7, 0] });
    expect(error.issues).toMatchObject([{ path: ['shirts', 2], params: { player: 0 } }]);
  });

  test('accepts several absent players', () => {
    expect(matchShirtsSchema.safeParse({ shirts: [null, 7, null] }).success).toBe(true);
  });
});

describe('applyShirtNumbers', () => {
  const ana = { id: 'ana', name: 'Ana', number: 7, role: 'player' };
  const bea = { id: 'bea', name: 'Bea', number: 9, role: 'player' };
  const roster = { players: [ana, bea], captain: 7 };

  test('keeps the same person as captain when numbers are swapped', () => {
    expect(applyShirtNumbers(roster, [9, 7]).captain).toBe(9);
  });

  test('removes an absent player', () => {
    expect(applyShirtNumbers(roster, [0, null]).players).toEqual([{ ...ana, number: 0 }]);
  });

  test('clears the captain when that player is absent', () => {
    expect(applyShirtNumbers(roster, [null, 9]).captain).toBeNull();
  });
});
