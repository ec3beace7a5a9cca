import type * as z from 'zod';
import { AppError, type ErrorCode } from '@/lib/errors';

/** Undefined where the text is not JSON of that shape. */
export function parseJson<T>(text: string, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function checked<T>(
  value: unknown,
  schema: z.ZodType<T>,
  problem: ErrorCode = 'invalid',
): T {
  const result = schema.safeParse(value);
  if (!result.success) throw new AppError(problem, { cause: result.error });
  return result.data;
}
