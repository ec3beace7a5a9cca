import * as z from 'zod';
import { idSchema, instantSchema } from './common';

const urlSafe = (minLength: number) =>
  z
    .string()
    .min(minLength)
    .max(128)
    .regex(/^[\w.~-]+$/);

/** `GET /auth/provider` */
export const providerSchema = z.object({ label: z.string() });

/** The query of `GET /auth/start`. The browser returns to `redirect` with `state`, and `code` or `error`. */
export const signInStartSchema = z.object({
  redirect: z.string().max(500),
  /** The base64url SHA-256 of the verifier. */
  challenge: urlSafe(43),
  state: urlSafe(16),
});

/** The `error` of a sign-in that returns without a `code`. */
export type SignInError = 'access_denied' | 'temporarily_unavailable' | 'expired';

/** `POST /auth/session` */
export const sessionRequestSchema = z.object({ code: urlSafe(1), verifier: urlSafe(43) });

const accountSchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  email: z.string().nullable(),
});

export const sessionSchema = z.object({
  token: z.string(),
  expiresAt: instantSchema,
  account: accountSchema,
});

export type Account = z.infer<typeof accountSchema>;
export type Session = z.infer<typeof sessionSchema>;
