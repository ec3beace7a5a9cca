import type { Refusal } from '@/core/log/refusal';
import type { FailureCode } from '@/core/schemas/failure';
import type { TournamentRefusal } from '@/core/tournament/refusal';

/**
 * `notSaved`: the device's storage refused the write. `unreachable`: no valid reply came from the
 * server. The rest are the server's refusals, which the device also gives where it can tell.
 */
export type Problem = FailureCode | 'notSaved' | 'unreachable';

export class ProblemError extends Error {
  constructor(
    readonly problem: Problem,
    options?: ErrorOptions,
  ) {
    super(problem, options);
  }
}

export type Outcome<T = void, P = Problem> = { ok: true; value: T } | { ok: false; problem: P };

/** The outcome of something that the rules can refuse as well. */
export type Ruled<T, R = Refusal | TournamentRefusal> =
  Outcome<T> | { ok: false; problem: 'refused'; refusal: R };

export const succeeded = <T>(value: T) => ({ ok: true, value }) as const;

export const failed = <const P>(problem: P) => ({ ok: false, problem }) as const;

export const refused = <R>(refusal: R) => ({ ok: false, problem: 'refused', refusal }) as const;

export const failureOf = (error: unknown) =>
  failed<Problem>(error instanceof ProblemError ? error.problem : 'notSaved');

export const hasProblem = (error: unknown, ...problems: Problem[]) =>
  error instanceof ProblemError && problems.includes(error.problem);

/** Screens get an outcome to show, never an exception. */
export async function outcomeOf<T>(work: Promise<T> | (() => Promise<T>)): Promise<Outcome<T>> {
  try {
    return succeeded(await (typeof work === 'function' ? work() : work));
  } catch (error) {
    return failureOf(error);
  }
}
