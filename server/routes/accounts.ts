import { Router } from 'express';
import { sessionRequestSchema, signInStartSchema } from '@/core/schemas/account';
import { asAccount } from '../auth/access';
import { deleteAccount } from '../auth/accounts';
import { signOut } from '../auth/sessions';
import { finishSignIn, redeemCode, startSignIn } from '../auth/signIn';
import type { Context } from '../context';
import { bodyReader } from '../http/body';
import { perMinute } from '../http/protection';
import { callerHandlers } from '../http/requests';
import { parseInput } from '../validation';

/** From one address. Each stores a row for someone who is not yet known. */
export const SIGN_INS_PER_MINUTE = 600;

const readSessionRequest = bodyReader(sessionRequestSchema, '1kb');

export function accountRoutes(context: Context) {
  const withCaller = callerHandlers(context);
  const { OIDC_LABEL, PUBLIC_URL } = context.settings;

  return Router()
    .get('/auth/provider', (_request, response) => response.json({ label: OIDC_LABEL }))
    .get('/auth/start', perMinute(SIGN_INS_PER_MINUTE), async (request, response) => {
      response.redirect(await startSignIn(context, parseInput(signInStartSchema, request.query)));
    })
    .get('/auth/callback', async (request, response) => {
      response.redirect(await finishSignIn(context, new URL(request.url, PUBLIC_URL).search));
    })
    .post('/auth/session', async (request, response) => {
      response.json(await redeemCode(context, await readSessionRequest(request)));
    })
    .post(
      '/auth/signout',
      withCaller(async (caller) => void (await signOut(context, asAccount(caller)))),
    )
    .delete(
      '/account',
      withCaller(async (caller) => void (await deleteAccount(context, asAccount(caller)))),
    );
}
