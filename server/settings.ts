import * as z from 'zod';
import { parseInput } from './validation';

const required = z.string('must be set');
const whole = (min: number, max: number) => z.coerce.number().int().min(min).max(max);
const address = (protocol: RegExp, example: string) =>
  required.pipe(z.url({ protocol, error: `must be an address such as ${example}`, abort: true }));
const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);

const settingsSchema = z
  .object({
    DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    PUBLIC_URL: address(/^https?$/, 'https://scores.example.org')
      .transform((url) => new URL(url))
      .refine((url) => url.href === `${url.origin}/`, 'must have no path')
      .transform((url) => url.origin),
    OIDC_ISSUER: address(/^https?$/, 'https://id.example.org'),
    OIDC_CLIENT_ID: required,
    OIDC_CLIENT_SECRET: required,
    OIDC_LABEL: required.max(40),
    OIDC_PROMPT: z.enum(['login', 'select_account']).default('login'),
    OIDC_SIGN_OUT_URL: address(/^https?$/, 'https://id.example.org/logout').optional(),
    PASS_KEY: required.min(32, 'must be at least 32 random characters'),
    HOST: z.string().optional(),
    PORT: whole(1, 65_535).default(4000),
    TRUSTED_PROXIES: whole(0, 10).default(0),
    EXTRA_REDIRECTS: listOf(z.url()),
    APPLE_APP_ID: z
      .string()
      .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be TEAMID.bundle.identifier')
      .optional(),
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_FINGERPRINTS: listOf(
      z
        .string()
        .toUpperCase()
        .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be a SHA-256 fingerprint'),
    ),
    REQUESTS_PER_MINUTE: whole(1, 10_000_000).default(150_000),
    MAX_CONNECTIONS: whole(10, 1_000_000).default(30_000),
    DATABASE_CONNECTIONS: whole(1, 500).default(10),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine(
    (settings) => Boolean(settings.ANDROID_PACKAGE) === settings.ANDROID_FINGERPRINTS.length > 0,
    'ANDROID_PACKAGE and ANDROID_FINGERPRINTS: set both or neither',
  );

export type Settings = z.infer<typeof settingsSchema>;

const GOOGLE_ISSUER = /^https:\/\/accounts\.google\.com\/?$/;

/** Google ignores `prompt=login`, and its discovery document has no `end_session_endpoint`. */
const GOOGLE_DEFAULTS = {
  OIDC_PROMPT: 'select_account',
  OIDC_SIGN_OUT_URL: 'https://accounts.google.com/Logout',
};

/** Throws, naming each setting at fault. An empty value counts as not set. */
export const readSettings = (environment: Record<string, string | undefined>): Settings =>
  parseInput(settingsSchema, {
    ...(GOOGLE_ISSUER.test(environment.OIDC_ISSUER ?? '') && GOOGLE_DEFAULTS),
    ...Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  });
