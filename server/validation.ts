import type * as z from 'zod';
import { Failure } from './failure';

const MAX_REPORTED_ISSUES = 10;

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Failure('invalid', 'The input is not JSON.');
  }
}

/** Parses `input` with `schema`, or throws an `invalid` failure that names the invalid fields. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const messages = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message));
  throw new Failure('invalid', messages.join('; '));
}
