import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { reconcileLineup } from '@/components/lineup/draft';
import { unstartedMatch } from '@/core/match/state';
import { setupFor } from '@/test/support/table';

describe('reconcileLineup', () => {
  const lineup = { positions: [10, 2, null, 4, 5, 6], liberos: [7, 12] };
  const reconcileWith = (setup, teamId = setup.teams.A.id) =>
    reconcileLineup(unstartedMatch(setup), 'A', { teamId, lineup });

  test('keeps a lineup whose team and format are unchanged', () => {
    expect(reconcileWith(setupFor('indoor'))).toEqual(lineup);
  });

  test('removes only the numbers that are no longer on the roster', () => {
    expect(reconcileWith(setupFor('indoor', { rosterSize: 9 }))).toEqual({
      positions: [null, 2, null, 4, 5, 6],
      liberos: [7],
    });
  });

  test('truncates the liberos to maxLiberos', () => {
    expect(reconcileWith(setupFor('indoor', { format: { maxLiberos: 1 } })).liberos).toEqual([7]);
  });

  test('returns null for another team', () => {
    expect(reconcileWith(setupFor('indoor'), randomUUID())).toBeNull();
  });

  test('returns null for another number of positions', () => {
    expect(reconcileWith(setupFor('beach'))).toBeNull();
  });
});
