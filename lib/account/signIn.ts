import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import * as z from 'zod';
import type { SignInError } from '@/core/schemas/account';
import type { SyncApi } from '@/lib/api/syncApi';
import { AppError, type ErrorCode } from '@/lib/errors';
import { secretSlot, type SecretStorage } from './secrets';

/** The query that the server's redirect brings back. */
export interface SignInReply {
  state?: unknown;
  code?: unknown;
  error?: unknown;
}

export interface SignInBrowser {
  redirect: () => string;
  /** Null where the user turned back. */
  open: (url: string) => Promise<SignInReply | null>;
}

export interface SignInParts {
  secrets: SecretStorage;
  browser: SignInBrowser;
  randomBytes: (length: number) => Uint8Array;
}

/** Any other `error`, such as `access_denied`, is `unauthorized`. */
const REPLY_ERROR_CODES: ReadonlyMap<unknown, ErrorCode> = new Map<SignInError, ErrorCode>([
  ['temporarily_unavailable', 'unavailable'],
  ['expired', 'notFound'],
]);

const attemptSchema = z.object({
  state: z.string(),
  verifier: z.string(),
  returnTo: z.string().optional(),
});

/** Stored, since a browser leaves the page and Android may stop the app during sign-in. */
const attemptIn = (secrets: SecretStorage) => secretSlot(secrets, 'signIn', attemptSchema);

export const challengeOf = (verifier: string) =>
  base64urlnopad.encode(sha256(utf8ToBytes(verifier)));

export async function visitProvider(parts: SignInParts, api: SyncApi, returnTo?: string) {
  const { secrets, browser, randomBytes } = parts;
  const randomText = () => base64urlnopad.encode(randomBytes(32));
  const [state, verifier] = [randomText(), randomText()];
  await attemptIn(secrets).write({ state, verifier, returnTo });
  const query = { redirect: browser.redirect(), challenge: challengeOf(verifier), state };
  return browser.open(`${api.address}/auth/start?${new URLSearchParams(query)}`);
}

/** Trades the one-time code for a session, if this device asked for it. */
export async function redeemReply({ secrets }: SignInParts, api: SyncApi, reply: SignInReply) {
  const attempt = await attemptIn(secrets).read();
  if (!attempt || attempt.state !== reply.state) throw new AppError('unauthorized');
  await attemptIn(secrets).clear();
  if (typeof reply.code !== 'string')
    throw new AppError(REPLY_ERROR_CODES.get(reply.error) ?? 'unauthorized');
  const session = await api.openSession({ code: reply.code, verifier: attempt.verifier });
  return { session, returnTo: attempt.returnTo };
}
