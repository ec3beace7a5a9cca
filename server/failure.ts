import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import type { Logger } from 'pino';
import type { FailureCode } from '@/core/schemas/failure';
import { toProtocol1Code } from './sync/protocol1';

/** A refusal whose message is meant for the caller. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    private readonly details: object = {},
  ) {
    super(message);
  }

  toBody(protocol: number) {
    const code = protocol === 1 ? toProtocol1Code(this.code) : this.code;
    return { error: { code, message: this.message }, ...this.details };
  }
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
