import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { and, eq, gt, isNull, lt } from 'drizzle-orm';
import { AuthorizationResponseError } from 'openid-client';
import type * as z from 'zod';
import type { sessionRequestSchema, SignInError, signInStartSchema } from '@/core/schemas/account';
import type { Context } from '../context';
import { signIns } from '../db/schema';
import { Failure } from '../failure';
import type { Settings } from '../settings';
import { upsertAccount } from './accounts';
import { hashOf, randomSecret } from './secrets';
import { instantIn, openSession } from './sessions';

const TIME_TO_SIGN_IN = 15 * millisecondsInMinute;
const CODE_LIFE = 2 * millisecondsInMinute;

export const NATIVE_REDIRECT = 'rallybook://sign-in';
export const WEB_REDIRECT_PATH = '/app/sign-in';
export const NOTICE_PATH = '/auth/notice';

export type SignInNoticeName = 'expired' | 'unavailable' | 'sign-out';

const getNoticePath = (name: SignInNoticeName) => `${NOTICE_PATH}/${name}`;

export const allowedRedirects = ({ PUBLIC_URL, EXTRA_REDIRECTS }: Settings) => [
  PUBLIC_URL + WEB_REDIRECT_PATH,
  NATIVE_REDIRECT,
  ...EXTRA_REDIRECTS,
];

type Return = Pick<typeof signIns.$inferSelect, 'appRedirect' | 'appState'>;

const backToApp = (
  { appRedirect, appState }: Return,
  outcome: { code: string } | { error: SignInError },
) => `${appRedirect}?${new URLSearchParams({ state: appState, ...outcome })}`;

/** A person is looking at this browser, so whatever fails leads back to the app, which explains it. */
function failedSignIn({ logger }: Context, signIn: Return, err: unknown) {
  const refused = err instanceof AuthorizationResponseError && err.error === 'access_denied';
  if (!refused) logger.warn({ err }, 'A sign-in failed');
  return backToApp(signIn, { error: refused ? 'access_denied' : 'temporarily_unavailable' });
}

/** Where to send the browser. The sign-in is kept in the database, so any server can finish it. */
export async function startSignIn(context: Context, request: z.infer<typeof signInStartSchema>) {
  const { db, provider, settings } = context;
  if (!allowedRedirects(settings).includes(request.redirect)) {
    throw new Failure('invalid', 'redirect: not an address that this server returns to');
  }
  const state = randomSecret();
  const signIn = {
    stateHash: hashOf(state),
    nonce: randomSecret(),
    verifier: randomSecret(),
    appRedirect: request.redirect,
    appChallenge: request.challenge,
    appState: request.state,
    expiresAt: instantIn(context, TIME_TO_SIGN_IN),
  };
  try {
    await db.delete(signIns).where(lt(signIns.expiresAt, instantIn(context, -millisecondsInDay)));
    await db.insert(signIns).values(signIn);
    return (await provider.loginPage({ ...signIn, state })).href;
  } catch (error) {
    return failedSignIn(context, signIn, error);
  }
}

async function issueCode(context: Context, query: string) {
  const { db, provider } = context;
  const state = new URLSearchParams(query).get('state') ?? '';
  const awaited = and(eq(signIns.stateHash, hashOf(state)), isNull(signIns.codeHash));
  const [signIn] = await db.select().from(signIns).where(awaited);
  if (!signIn) return getNoticePath('expired');
  if (signIn.expiresAt < instantIn(context, 0)) return backToApp(signIn, { error: 'expired' });
  try {
    const accountId = await upsertAccount(db, await provider.identify(query, { ...signIn, state }));
    const code = randomSecret();
    await db
      .update(signIns)
      .set({ accountId, codeHash: hashOf(code), expiresAt: instantIn(context, CODE_LIFE) })
      .where(awaited);
    return backToApp(signIn, { code });
  } catch (error) {
    return failedSignIn(context, signIn, error);
  }
}

function reportOutage({ logger }: Context, err: unknown) {
  logger.warn({ err }, 'The database or the sign-in provider did not answer');
  return getNoticePath('unavailable');
}

/** Where to send the browser that the provider has sent back with `query`. */
export const finishSignIn = (context: Context, query: string) =>
  issueCode(context, query).catch((error: unknown) => reportOutage(context, error));

/** Where to send a browser to end its session at the provider. */
export async function getProviderSignOutUrl(context: Context) {
  try {
    return (await context.provider.findSignOutUrl()) ?? getNoticePath('sign-out');
  } catch (error) {
    return reportOutage(context, error);
  }
}

/** A code is good for one try, right or wrong. */
export async function redeemCode(
  context: Context,
  { code, verifier }: z.infer<typeof sessionRequestSchema>,
) {
  const [signIn] = await context.db
    .delete(signIns)
    .where(and(eq(signIns.codeHash, hashOf(code)), gt(signIns.expiresAt, instantIn(context, 0))))
    .returning();
  if (!signIn?.accountId || signIn.appChallenge !== hashOf(verifier)) {
    throw new Failure('unauthorized', 'The sign-in code is wrong, used or expired.');
  }
  return openSession(context, signIn.accountId);
}
