import fc from 'fast-check';
import { applyPatch } from 'fast-json-patch';
import { expect, test } from 'vitest';
import { createJsonPatch } from '@/server/live/patch';

const roundTripJson = (value) => JSON.parse(JSON.stringify(value));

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
  const validateOperations = true;
  const property = fc.property(document, document, (previous, next) => {
    const patch = roundTripJson(createJsonPatch(previous, next));
    const { newDocument } = applyPatch(roundTripJson(previous), patch, validateOperations);
    expect(newDocument).toStrictEqual(roundTripJson(next));
  });
  fc.assert(property, { numRuns: 1000 });
});
