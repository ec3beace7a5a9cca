import { expect, test } from 'vitest';
import * as z from 'zod';
import { applyFieldChange, fillEmptyFields, listFieldChanges } from '@/core/commands/fields';

const schema = z.object({
  note: z.string().optional(),
  pair: z.object({ a: z.int(), b: z.int() }).optional(),
  map: z.record(z.string(), z.string()).optional(),
});

/** Applies the changes from `before` to `after` on `target`, after a round trip through JSON. */
const rebaseEdit = (before, after, target) =>
  JSON.parse(JSON.stringify(listFieldChanges(schema, before, after))).reduce(
    applyFieldChange,
    target,
  );

test('an optional field can be removed', () => {
  expect(rebaseEdit({ note: 'x' }, {}, { note: 'x' })).toStrictEqual({});
});

test('an object field changes as a whole', () => {
  const after = { pair: { a: 2, b: 1 } };
  expect(rebaseEdit({ pair: { a: 1, b: 1 } }, after, { pair: { a: 1, b: 3 } })).toEqual(after);
});

test('a map field changes key by key', () => {
  const edited = rebaseEdit({ map: { a: '1' } }, { map: { b: '2' } }, { map: { a: '1', c: '3' } });
  expect(edited).toStrictEqual({ map: { b: '2', c: '3' } });
});

test('filling empty fields overwrites no value', () => {
  const source = { note: 'new', map: { a: 'new', b: 'new' } };
  expect(fillEmptyFields(schema, { note: '', map: { a: 'kept' } }, source)).toEqual({
    note: 'new',
    map: { a: 'kept', b: 'new' },
  });
});
