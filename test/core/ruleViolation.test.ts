import { expect, test } from 'vitest';
import { MATCH_VIOLATION_CODES } from '@/core/log/violation';
import { CATALOGUES } from '@/lib/i18n/catalogues';

test('no match violation shares its code with a tournament violation', () => {
  const tournamentCodes = Object.keys(CATALOGUES.en.tournament.refusal);
  expect(MATCH_VIOLATION_CODES.filter((code) => tournamentCodes.includes(code))).toEqual([]);
});
