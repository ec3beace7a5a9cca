import { appendToJSONPointer, type JSONPatchDocument } from 'immutable-json-patch';
import type { Details } from '@/core/public/types';
import type { FixtureView } from '@/core/tournament/view/types';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/**
 * Returns the RFC 6902 patch from the JSON of `previous` to the JSON of `next`. As in JSON, an
 * `undefined` property counts as absent. A value that both share by reference is not visited.
 */
export function createJsonPatch(previous: object, next: object): JSONPatchDocument {
  const patch: JSONPatchDocument = [];

  function compareMember(parentPath: string, key: string | number, from: unknown, to: unknown) {
    if (from === to) return;
    const path = appendToJSONPointer(parentPath, key);
    if (to === undefined) patch.push({ op: 'remove', path });
    else if (from === undefined) patch.push({ op: 'add', path, value: to });
    else compareValues(path, from, to);
  }

  function compareValues(path: string, from: unknown, to: unknown) {
    if (Array.isArray(from) && Array.isArray(to)) {
      // Surplus items are removed from the end, so that no index shifts.
      for (let index = from.length - 1; index >= to.length; index--)
        compareMember(path, index, from[index], undefined);
      to.forEach((item, index) => compareMember(path, index, from[index], item));
    } else if (isRecord(from) && isRecord(to)) {
      for (const key in to) compareMember(path, key, from[key], to[key]);
      for (const key in from) if (!(key in to)) compareMember(path, key, from[key], undefined);
    } else patch.push({ op: 'replace', path, value: to });
  }

  compareValues('', previous, next);
  return patch;
}

/**
 * Removes the fixtures that left their slot and inserts them at their new index. A comparison by
 * index would otherwise rewrite every fixture in between.
 */
function reorderFixtures(previous: FixtureView[], next: FixtureView[]) {
  const patch: JSONPatchDocument = [];
  if (next.every(({ id }, index) => id === previous[index]?.id))
    return { patch, fixtures: previous };

  const getKey = ({ id, time, court }: FixtureView) => `${id}/${time}/${court}`;
  const nextKeys = new Set(next.map(getKey));
  const previousKeys = new Set(previous.map(getKey));
  const fixtures: FixtureView[] = [];
  for (const fixture of previous) {
    if (nextKeys.has(getKey(fixture))) fixtures.push(fixture);
    else patch.push({ op: 'remove', path: `/fixtures/${fixtures.length}` });
  }
  for (const [index, fixture] of next.entries()) {
    if (previousKeys.has(getKey(fixture))) continue;
    fixtures.splice(index, 0, fixture);
    patch.push({ op: 'add', path: `/fixtures/${index}`, value: fixture });
  }
  return { patch, fixtures };
}

/** As `createJsonPatch`, with a size that follows the number of fixtures that moved. */
export function createDetailsPatch(previous: Details, next: Details): JSONPatchDocument {
  if (previous.kind !== 'tournament' || next.kind !== 'tournament') {
    return createJsonPatch(previous, next);
  }
  const { patch, fixtures } = reorderFixtures(previous.fixtures, next.fixtures);
  return [...patch, ...createJsonPatch({ ...previous, fixtures }, next)];
}
