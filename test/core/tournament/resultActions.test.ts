import { expect, it } from 'vitest';
import { listResultActions } from '@/core/tournament/view/resultActions';

it.each([
  ['a ready match', 'ready', 'match', ['type', 'default', 'doubleDefault', 'void']],
  ['a ready heat', 'ready', 'heat', ['type']],
  ['an abandoned match', 'noWinner', 'match', ['replay', 'awarded', 'void']],
  ['a match in conflict', 'conflict', 'match', []],
])('lists the organizer’s actions for %s', (_, state, kind, expected) => {
  expect(listResultActions({ state, kind }, { byPass: false })).toEqual(expected);
});

it.each([
  ['ready', ['type', 'default']],
  ['finished', ['change', 'default']],
  ['wrongTeams', []],
])('restricts a court pass’s actions for a %s match', (state, expected) => {
  expect(listResultActions({ state, kind: 'match' }, { byPass: true })).toEqual(expected);
});
