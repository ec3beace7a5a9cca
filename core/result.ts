/** The value of an operation that succeeded, or the expected error of one that did not. */
export type Result<T, E> = { ok: true; value: T } | { ok: false; error: E };

export const ok = <T>(value: T) => ({ ok: true, value }) as const;

export const err = <const E>(error: E) => ({ ok: false, error }) as const;
