import { expect, it } from 'vitest';
import { listResultActions } from '@/core/tournament/view/resultActions';

it.each([
  ['a ready match', 'ready', 'match', ['type', 'default', 'doubleDefault', 'void']],
  ['a ready heat', 'ready', 'heat', ['type']],
  ['an abandoned match', 'noWinner', 'match', ['replay', 'awarded', 'void']],
  ['a match in conflict', 'conflict', 'match', []],
])('lists the organizer’s actions for %s', (_, state, kind, expected) => {
  expect(listResultActions({ state, kind })).toEqual(expected);
});

it.each([
  ['ready', ['type', 'default']],
  ['finished', ['change', 'default']],
  ['wrongTeams', []],
])('restricts a court pass’s actions for a %s match', (state, expected) => {
  expect(listResultActions({ state, kind: 'match' }, 'court')).toEqual(expected);
});

const createLiveFixture = (points) => ({
  state: 'live',
  kind: 'match',
  score: { ending: null, sets: [points] },
});

it('lets a court pass cancel a match only before its first point', () => {
  expect(listResultActions(createLiveFixture([0, 0]), 'court')).toEqual(['type', 'cancel']);
  expect(listResultActions(createLiveFixture([0, 1]), 'court')).toEqual(['type']);
});

it.each([
  ['finished', ['change', 'default', 'doubleDefault', 'clear']],
  ['wrongTeams', ['clear']],
])('gives a desk pass the actions for a %s match that leave the draw alone', (state, expected) => {
  expect(listResultActions({ state, kind: 'match' }, 'desk')).toEqual(expected);
});
