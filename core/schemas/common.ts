import * as z from 'zod';

export const MAX_NAME_LENGTH = 60;

export const idSchema = z.uuid().lowercase();

/** UTC with milliseconds, so that instants sort as strings. */
export const instantSchema = z.iso.datetime({ precision: 3 }).regex(/^[12]/);

export const colourSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

/** PostgreSQL holds neither a NUL nor half of a surrogate pair. */
const STORABLE = /^[^\0\uD800-\uDFFF]*$/u;

export const textSchema = (maxLength: number) => z.string().max(maxLength).regex(STORABLE);

export const optionalNameSchema = textSchema(MAX_NAME_LENGTH).trim();

export const nameSchema = optionalNameSchema.min(1);

export const countSchema = z.int32().min(0);

export const sideSchema = z.enum(['A', 'B']);

export const sidesSchema = <T extends z.ZodType>(value: T) => z.object({ A: value, B: value });
