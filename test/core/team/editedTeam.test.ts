import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { editedTeamSchema } from '@/core/team/editedTeam';
import { issueWords } from '@/lib/i18n/issueWords';
import { translatorFor } from '@/lib/i18n/catalogues';

function faultsOf(numbers, fields = {}) {
  const players = numbers.map((number) => ({ id: randomUUID(), number, name: '', role: 'player' }));
  const team = { id: randomUUID(), name: 'Dunes', code: '', colour: '#1F66E0', players, ...fields };
  const { error } = editedTeamSchema.safeParse(team, { error: issueWords(translatorFor('en')) });
  return error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
}

test('a roster holds forty players, 0 among them', () => {
  expect(faultsOf([...Array(40).keys()])).toEqual([]);
  expect(faultsOf([...Array(41).keys()])).toEqual(['players: The limit is 40.']);
});

test('every fault is explained at once, at its own field', () => {
  expect(faultsOf([7, 100, NaN, null, 7], { name: '  ', code: 'DUNES' })).toEqual([
    'name: Fill this in.',
    'code: Use at most 4 characters.',
    'players.1.number: The highest is 99.',
    'players.2.number: Enter a whole number.',
    'players.3.number: Fill this in.',
    'players.4.number: Another player has this number.',
  ]);
});
