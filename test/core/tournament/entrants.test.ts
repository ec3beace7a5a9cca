import { describe, expect, it } from 'vitest';
import { createEntrantNameSchema, toEntrant } from '@/core/tournament/entrants';
import { createBadge } from '@/test/support/tournaments';

function acceptsRename(existingNames, name) {
  const entrants = existingNames.map((existing) => toEntrant(createBadge(existing)));
  return createEntrantNameSchema(entrants[0], entrants).safeParse(name).success;
}

describe('createEntrantNameSchema', () => {
  it('rejects the name of another entrant, ignoring case and accents', () => {
    expect(acceptsRename(['Dunes', 'Köln'], 'koln')).toBe(false);
  });

  it('accepts a different spelling of the entrant’s own name', () => {
    expect(acceptsRename(['Dunes', 'Köln'], 'DUNES')).toBe(true);
  });

  it('accepts an unchanged name that a merge has duplicated', () => {
    expect(acceptsRename(['Dunes', 'Dunes'], 'Dunes')).toBe(true);
  });
});
