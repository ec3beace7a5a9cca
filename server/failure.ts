import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import type { Logger } from 'pino';
import type * as z from 'zod';
import type { FailureCode } from '@/core/schemas/failure';

/** A refusal whose message is meant for the caller. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    private readonly details: object = {},
  ) {
    super(message);
  }

  get body() {
    return { error: { code: this.code, message: this.message }, ...this.details };
  }
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Failure('invalid', 'What was sent is not JSON.');
  }
}

const MAX_ISSUES_NAMED = 10;

/** The input as its schema reads it. Anything else is refused, naming the fields at fault. */
export function checked<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const causes = result.error.issues
    .slice(0, MAX_ISSUES_NAMED)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message));
  throw new Failure('invalid', causes.join('; '));
}

/** SQLSTATE classes: connection, rolled back, out of resources, shut down or timed out. */
const PASSING_FAULT = /^(08|25P03|40|53|55|57)/;

const isOutage = (error: unknown) =>
  error instanceof DrizzleQueryError &&
  (!(error.cause instanceof DatabaseError) || PASSING_FAULT.test(error.cause.code ?? ''));

export const createOutageFailure = () =>
  new Failure('unavailable', 'The database is not available. Try again shortly.');

/** What to tell the caller of anything thrown. What is not the caller's fault is logged. */
export function asFailure(error: unknown, logger: Logger): Failure {
  if (error instanceof Failure) return error;
  if (isOutage(error)) {
    logger.warn({ err: error }, 'The database did not answer');
    return createOutageFailure();
  }
  logger.error({ err: error }, 'A request failed');
  return new Failure('internal', 'Something went wrong on the server.');
}
