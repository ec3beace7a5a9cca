import { Router, type Request } from 'express';
import * as z from 'zod';
import { targetKeySchema, type PassScope } from '@/core/schemas/pass';
import { asPass, ownKey } from '../auth/access';
import { issuePass, listPasses, revokePass } from '../auth/passes';
import type { Context } from '../context';
import { callerHandlers, idIn } from '../http/requests';
import { parseInput } from '../validation';

const targetParamsSchema = z.object({ target: targetKeySchema });
const parseTarget = (request: Request) => parseInput(targetParamsSchema, request.params).target;

export function passRoutes(context: Context) {
  const withCaller = callerHandlers(context);

  return Router()
    .get(
      '/pass',
      withCaller(async (caller): Promise<PassScope> => {
        const { target, tournamentId, expiresAt } = asPass(caller);
        return { ...target, tournamentId, expiresAt };
      }),
    )
    .get(
      '/tournaments/:id/passes',
      withCaller((caller, request) => listPasses(context, ownKey(caller, idIn(request)))),
    )
    .put(
      '/tournaments/:id/passes/:target',
      withCaller((caller, request) =>
        issuePass(context, ownKey(caller, idIn(request)), parseTarget(request)),
      ),
    )
    .delete(
      '/tournaments/:id/passes/:target',
      withCaller(async (caller, request) => {
        await revokePass(context, ownKey(caller, idIn(request)), parseTarget(request));
      }),
    );
}
