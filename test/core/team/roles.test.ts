import { expect, test } from 'vitest';
import { assignRole } from '@/core/team/roles';

test('assigning a captain demotes the previous captain', () => {
  expect(assignRole(['captain', 'libero', 'player'], 2, 'captain')).toEqual([
    'player',
    'libero',
    'captain',
  ]);
});

test('assigning a libero leaves the other roles unchanged', () => {
  expect(assignRole(['captain', 'libero', 'player'], 2, 'libero')).toEqual([
    'captain',
    'libero',
    'libero',
  ]);
});
