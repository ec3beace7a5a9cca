import { err, ok, type Result } from '@/core/result';
import type { RuleViolation } from '@/core/ruleViolation';
import type { FailureCode } from '@/core/schemas/failure';

/**
 * `notSaved`: the device's storage refused the write. `unreachable`: no valid reply came from the
 * server. `unexpected`: an exception other than an `AppError`, which is a bug. The rest are the
 * server's error codes, which the device also gives where it can tell.
 */
export type ErrorCode = FailureCode | 'notSaved' | 'unreachable' | 'unexpected';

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

export function reportUnexpectedError(error: unknown) {
  console.error('Unexpected exception', error);
  return err('unexpected');
}

export const toErrorResult = (error: unknown): { ok: false; error: ErrorCode } =>
  error instanceof AppError ? err(error.code) : reportUnexpectedError(error);

export const hasErrorCode = (error: unknown, ...codes: ErrorCode[]) =>
  error instanceof AppError && codes.includes(error.code);

/** The rejection handler for a write to the device's storage. */
export function throwNotSaved(cause: unknown): never {
  throw new AppError('notSaved', { cause });
}

/** Converts a rejection of `work` to an error result, so that screens never get an exception. */
export async function toResult<T>(work: Promise<T> | (() => Promise<T>)): Promise<AppResult<T>> {
  try {
    return ok(await (typeof work === 'function' ? work() : work));
  } catch (error) {
    return toErrorResult(error);
  }
}
