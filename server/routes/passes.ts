import { Router, type Request } from 'express';
import * as z from 'zod';
import { passScopeSchema } from '@/core/schemas/account';
import { courtNumberSchema } from '@/core/schemas/fixture';
import { asPass, ownKey } from '../auth/access';
import { issuePass, listPasses, revokePass } from '../auth/passes';
import type { Context } from '../context';
import { callerHandlers, idIn, numeral } from '../http/requests';
import { parseInput } from '../validation';

const courtParamsSchema = z.object({ court: numeral(courtNumberSchema) });
const courtIn = (request: Request) => parseInput(courtParamsSchema, request.params).court;

export function passRoutes(context: Context) {
  const withCaller = callerHandlers(context);

  return Router()
    .get(
      '/pass',
      withCaller(async (caller) => passScopeSchema.parse(asPass(caller))),
    )
    .get(
      '/tournaments/:id/passes',
      withCaller((caller, request) => listPasses(context, ownKey(caller, idIn(request)))),
    )
    .put(
      '/tournaments/:id/passes/:court',
      withCaller((caller, request) =>
        issuePass(context, ownKey(caller, idIn(request)), courtIn(request)),
      ),
    )
    .delete(
      '/tournaments/:id/passes/:court',
      withCaller(async (caller, request) => {
        await revokePass(context, ownKey(caller, idIn(request)), courtIn(request));
      }),
    );
}
