import { expect, it } from 'vitest';
import { listResultActions } from '@/core/tournament/view/resultActions';

it.each([
  ['a ready match', 'ready', 'league', ['type', 'default', 'void']],
  ['a ready heat', 'ready', 'heat', ['type']],
  ['an abandoned match', 'noWinner', 'league', ['replay', 'awarded', 'void']],
  ['a match in conflict', 'conflict', 'league', []],
])('lists the organizer’s actions for %s', (_, state, stage, expected) => {
  expect(listResultActions({ state, stage }, { byPass: false })).toEqual(expected);
});

it.each([
  ['ready', ['type', 'default']],
  ['finished', ['change', 'default']],
  ['wrongTeams', []],
])('restricts a court pass’s actions for a %s match', (state, expected) => {
  expect(listResultActions({ state, stage: 'league' }, { byPass: true })).toEqual(expected);
});
