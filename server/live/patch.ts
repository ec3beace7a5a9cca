import { compare, getValueByPointer } from 'fast-json-patch';
import type { JSONPatchDocument } from 'immutable-json-patch';
import type { Details } from '@/core/public/types';
import type { FixtureView } from '@/core/tournament/view/types';

/**
 * Returns the RFC 6902 patch from the JSON of `previous` to the JSON of `next`. JSON omits an
 * `undefined` property while `compare` treats it as present, so operations on one are corrected.
 * Serializing first would lose the shared references that let `compare` skip unchanged fixtures.
 */
export function createJsonPatch(previous: object, next: object): JSONPatchDocument {
  const wasDefined = (path: string) => getValueByPointer(previous, path) !== undefined;
  return compare(previous, next).flatMap((operation): JSONPatchDocument => {
    switch (operation.op) {
      case 'add':
        return [operation];
      case 'replace':
        return [wasDefined(operation.path) ? operation : { ...operation, op: 'add' }];
      case 'remove':
        return wasDefined(operation.path) ? [operation] : [];
      default:
        throw new Error(`Unexpected JSON Patch operation: ${operation.op}`);
    }
  });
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
