import { base64 } from '@scure/base';
import { strFromU8, strToU8, unzlibSync, zlibSync } from 'fflate';
import * as z from 'zod';

const MIN_COMPRESSED_LENGTH = 50_000;

/** Records never change in place, so each is compressed once however often its entry is written. */
const packedValues = new WeakMap<object, object | string>();

/** ASCII decodes without `TextDecoder`, which on a phone is a slow polyfill. */
const escapeNonAscii = (json: string) =>
  json.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

function compressIfLarge(value: object) {
  const json = JSON.stringify(value);
  if (json.length < MIN_COMPRESSED_LENGTH) return value;
  return base64.encode(zlibSync(strToU8(escapeNonAscii(json), true), { level: 1 }));
}

/** `value` itself if it is small, otherwise its JSON as zlib in base64. */
export function packJson(value: object) {
  const packed = packedValues.get(value) ?? compressIfLarge(value);
  packedValues.set(value, packed);
  return packed;
}

/** Parses what `packJson` returned for a value of `schema`. */
export const createPackedSchema = <T extends object>(schema: z.ZodType<T>) =>
  z.union([
    schema,
    z.string().transform((packed, context) => {
      try {
        const value = schema.parse(JSON.parse(strFromU8(unzlibSync(base64.decode(packed)), true)));
        packedValues.set(value, packed);
        return value;
      } catch {
        context.addIssue('The compressed value cannot be parsed');
        return z.NEVER;
      }
    }),
  ]);
