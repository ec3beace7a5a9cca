import { expect, test } from 'vitest';
import { getCourtName } from '@/lib/i18n/tournamentWords';
import { translatorFor } from '@/lib/i18n/translate';

const COURTS = [
  { id: 1, name: 'Centre' },
  { id: 2, name: '' },
];

test.each([
  ['a named court', 1, 'Centre'],
  ['an unnamed court', 2, 'Court 2'],
  ['a removed court', 3, ''],
  ['no court', null, ''],
])('getCourtName handles %s', (_, courtId, expected) => {
  expect(getCourtName(translatorFor('en'), COURTS, courtId)).toBe(expected);
});
