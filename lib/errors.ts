import { err, ok, type Result } from '@/core/result';
import type { RuleViolation } from '@/core/ruleViolation';
import type { FailureCode } from '@/core/schemas/failure';

/**
 * `notSaved`: the device's storage refused the write. `unreachable`: no valid reply came from the
 * server. The rest are the server's error codes, which the device also gives where it can tell.
 */
export type ErrorCode = FailureCode | 'notSaved' | 'unreachable';

export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

export type AppResult<T = void> = Result<T, ErrorCode>;

/** The result of a store action that the rules can also reject. */
export type ActionResult<T = void> = Result<T, ErrorCode | RuleViolation>;

export const toErrorResult = (error: unknown) =>
  err<ErrorCode>(error instanceof AppError ? error.code : 'notSaved');

export const hasErrorCode = (error: unknown, ...codes: ErrorCode[]) =>
  error instanceof AppError && codes.includes(error.code);

/** Converts a rejection of `work` to an error result, so that screens never get an exception. */
export async function toResult<T>(work: Promise<T> | (() => Promise<T>)): Promise<AppResult<T>> {
  try {
    return ok(await (typeof work === 'function' ? work() : work));
  } catch (error) {
    return toErrorResult(error);
  }
}
