import { expect, test } from 'vitest';
import { getCourtName } from '@/lib/i18n/tournamentWords';
import { translatorFor } from '@/lib/i18n/catalogues';

const COURTS = [
  { number: 1, name: 'Centre' },
  { number: 2, name: '' },
];

test.each([
  ['a named court', 1, 'Centre'],
  ['an unnamed court', 2, 'Court 2'],
  ['a removed court', 3, ''],
  ['no court', null, ''],
])('getCourtName handles %s', (_, courtNumber, expected) => {
  expect(getCourtName(translatorFor('en'), COURTS, courtNumber)).toBe(expected);
});
