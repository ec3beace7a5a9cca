import * as z from 'zod';

const failureCodeSchema = z.enum([
  'invalid',
  'unauthorized',
  'accountDeleted',
  'forbidden',
  'notFound',
  'staleVersion',
  'deleted',
  'tooLarge',
  'quotaExceeded',
  'updateRequired',
  'rateLimited',
  'internal',
  'unavailable',
]);

export type FailureCode = z.infer<typeof failureCodeSchema>;

export const FAILURE_STATUS: Record<FailureCode, number> = {
  invalid: 400,
  unauthorized: 401,
  accountDeleted: 401,
  forbidden: 403,
  notFound: 404,
  staleVersion: 409,
  deleted: 410,
  tooLarge: 413,
  quotaExceeded: 403,
  updateRequired: 426,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
};

/** The body of every refusal. That of `staleVersion` also holds the server's entry as `current`. */
export const failureSchema = z.object({
  error: z.object({ code: failureCodeSchema, message: z.string() }),
});
