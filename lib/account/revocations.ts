import pLimit from 'p-limit';
import * as z from 'zod';
import { toResult, type ErrorCode } from '@/lib/errors';
import { secretSlot, type SecretStorage } from './secrets';

/** Keeps the value under the 2 KB that every keychain accepts. */
const MAX_TOKENS = 20;

const ALREADY_INVALID: ErrorCode[] = ['unauthorized', 'accountDeleted'];

/** The tokens of ended sessions, which stay in the keychain until the server has revoked them. */
export function createRevocations(
  secrets: SecretStorage,
  revoke: (token: string) => Promise<void>,
) {
  const slot = secretSlot(secrets, 'revocations', z.array(z.string()));
  const runExclusive = pLimit(1);

  const updateTokens = (update: (tokens: string[]) => string[]) =>
    runExclusive(async () => {
      const tokens = update((await slot.read()) ?? []);
      await (tokens.length > 0 ? slot.write(tokens) : slot.clear());
    });

  return {
    add: (token: string) => updateTokens((tokens) => [...tokens, token].slice(-MAX_TOKENS)),

    /** Tries each token once. One that fails waits for the next call. */
    async sendAll() {
      for (const token of (await slot.read()) ?? []) {
        const result = await toResult(() => revoke(token));
        if (!result.ok && !ALREADY_INVALID.includes(result.error)) continue;
        await toResult(updateTokens((tokens) => tokens.filter((other) => other !== token)));
      }
    },
  };
}
