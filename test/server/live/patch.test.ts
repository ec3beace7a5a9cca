import fc from 'fast-check';
import { existsIn, immutableJSONPatch, parseJSONPointer } from 'immutable-json-patch';
import { expect, test } from 'vitest';
import { NO_PLAY } from '@/core/public/play';
import { publicView } from '@/core/public/view';
import { createDetailsPatch, createJsonPatch } from '@/server/live/patch';
import { createRedrawEdit, organize } from '@/test/support/tournaments';

const roundTripJson = (value) => JSON.parse(JSON.stringify(value));

/** Applies `patch` as RFC 6902 requires: only `add` may name a path that does not exist. */
const applyStrictly = (document, patch) =>
  patch.reduce((current, operation) => {
    if (operation.op !== 'add')
      expect(existsIn(current, parseJSONPointer(operation.path))).toBe(true);
    return immutableJSONPatch(current, [operation]);
  }, roundTripJson(document));

/** Few distinct keys, so that two documents have many paths in common. */
const { document } = fc.letrec((tie) => ({
  document: fc.dictionary(
    fc.constantFrom('a', 'b', 'c/~'),
    fc.oneof(tie('value'), fc.constant(undefined)),
    {
      noNullPrototype: true,
    },
  ),
  value: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(null, 0, 'text'),
    fc.array(tie('value'), { maxLength: 3 }),
    tie('document'),
  ),
}));

test('a property that was undefined is added', () => {
  expect(createJsonPatch({ group: undefined }, { group: 1 })).toEqual([
    { op: 'add', path: '/group', value: 1 },
  ]);
});

test('a property that was undefined is not removed', () => {
  expect(createJsonPatch({ group: undefined }, {})).toEqual([]);
});

test('a validated patch turns the previous JSON into the next, whichever keys are undefined', () => {
  const property = fc.property(document, document, (previous, next) => {
    const patch = roundTripJson(createJsonPatch(previous, next));
    expect(applyStrictly(previous, patch)).toStrictEqual(roundTripJson(next));
  });
  fc.assert(property, { numRuns: 1000 });
});

const getDetails = ({ tournament, view }) =>
  publicView({ kind: 'tournament', record: tournament, view }, {}, NO_PLAY).details;

const moveToLastDay = (driver) =>
  driver.edit({
    type: 'rescheduleFixture',
    fixtureId: driver.match(1).id,
    slot: { courtId: driver.court(1).id, time: driver.toInstant('12:00', '2027-06-11') },
  });

test('moving a fixture past all others takes one removal and one insertion', () => {
  const driver = organize('roundRobin', 10);
  expect(createDetailsPatch(getDetails(driver), getDetails(moveToLastDay(driver)))).toMatchObject([
    { op: 'remove', path: '/fixtures/0' },
    { op: 'add', path: '/fixtures/44' },
  ]);
});

test.each([
  ['a move', moveToLastDay],
  ['a delay', (driver) => driver.runLate(20)],
  ['a late entry', (driver) => driver.addTeam('Late')],
  ['a withdrawal', (driver) => driver.withdraw('T3')],
  ['a redraw', (driver) => driver.edit(createRedrawEdit(driver.tournament))],
])('the patch for %s reproduces the tournament', (_, applyChange) => {
  const driver = organize('roundRobin', 6);
  const previous = getDetails(driver);
  const next = getDetails(applyChange(driver));
  const patch = roundTripJson(createDetailsPatch(previous, next));
  expect(applyStrictly(previous, patch)).toStrictEqual(roundTripJson(next));
});
