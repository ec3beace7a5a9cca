import { compare, getValueByPointer } from 'fast-json-patch';
import type { JSONPatchDocument } from 'immutable-json-patch';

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
