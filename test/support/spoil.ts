import fc from 'fast-check';

const oddValue = fc.oneof(
  fc.constantFrom<unknown>(
    undefined,
    null,
    true,
    [],
    {},
    [[]],
    { toString: 1 },
    JSON.parse('{"__proto__":{"a":1}}'),
  ),
  fc.constantFrom(-1, 0, 0.5, 100, 32_768, 2 ** 31, 2 ** 53, 1e308),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '\ud800',
    '\\',
    'NULL',
    '{"}',
    "'; drop table events; --",
    'x'.repeat(3000),
  ),
  fc.constantFrom(
    '0000-01-01T00:00:00.000Z',
    '1000-01-01T00:00:00.000Z',
    '2999-12-31T23:59:59.999Z',
    '2027-02-30T00:00:00.000Z',
  ),
  fc.uuid(),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }),
);

/** The value with one part of it, at any depth, replaced or added. */
function spoiled(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== 'object' || value === null) return oddValue;
  const parts = Object.entries(value);
  const inside = fc
    .constantFrom<[string, unknown]>(...(parts.length > 0 ? parts : Object.entries({ 0: null })))
    .chain(([key, part]) =>
      spoiled(part).map((odd) => Object.assign(structuredClone(value), { [key]: odd })),
    );
  return fc.oneof({ arbitrary: oddValue, weight: 1 }, { arbitrary: inside, weight: 12 });
}

export function spoiledJson(value: object) {
  const json = JSON.stringify(value);
  return fc.oneof(
    { arbitrary: spoiled(value).map((odd) => JSON.stringify(odd ?? null)), weight: 8 },
    { arbitrary: fc.nat(json.length - 1).map((length) => json.slice(0, length)), weight: 1 },
    { arbitrary: fc.constant('['.repeat(9000) + ']'.repeat(9000)), weight: 1 },
  );
}

/** The address with one of its ids, numbers or query values replaced. */
export function spoiledPath(path: string) {
  const values = path.match(/(?<=\/)[\da-f-]+(?=[/?]|$)|(?<==)[^&]+|\w+\.png/g) ?? [];
  const oddText = fc.oneof(
    fc.constantFrom(
      '%',
      '%00',
      '%ED%A0%80',
      '-1',
      '1.5',
      '1e3',
      '9'.repeat(30),
      '1&since=2&state=3',
    ),
    fc.string({ unit: 'binary', minLength: 3 }).map(encodeURIComponent),
  );
  if (values.length === 0) return oddText.map((odd) => `${path}?${odd}`);
  return fc
    .tuple(fc.constantFrom(...values), oddText)
    .map(
      ([value, odd]) =>
        path.slice(0, path.lastIndexOf(value)) +
        odd +
        path.slice(path.lastIndexOf(value) + value.length),
    );
}
