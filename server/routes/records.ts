import { Router } from 'express';
import type * as z from 'zod';
import { matchRecordSchema } from '@/core/schemas/match';
import { PROTOCOL_HEADER } from '@/core/schemas/protocol';
import { ruleSetSchema } from '@/core/schemas/ruleSet';
import { publishRequestSchema, putSchema } from '@/core/schemas/sync';
import { teamSchema } from '@/core/schemas/team';
import { tournamentSchema } from '@/core/schemas/tournament';
import { ownKey } from '../auth/access';
import type { Caller } from '../auth/callers';
import type { Context } from '../context';
import { Failure } from '../failure';
import { bodyReader } from '../http/body';
import { getProtocol } from '../http/protocol';
import { callerHandlers, idIn } from '../http/requests';
import { deleteMatch, deleteRuleSet, deleteTeam, deleteTournament } from '../sync/deleting';
import { setPublication, type Publishable } from '../sync/publishing';
import { putMatch, putRuleSet, putTeam, putTournament, type Put } from '../sync/saving';

const readPublishRequest = bodyReader(publishRequestSchema, '1kb');

export function recordRoutes(context: Context) {
  const withCaller = callerHandlers(context);

  function saving<T extends { id: string }>(
    schema: z.ZodType<Put<T>>,
    limit: string,
    save: (context: Context, caller: Caller, put: Put<T>) => Promise<object | undefined>,
    { minProtocol = 1 } = {},
  ) {
    const readPut = bodyReader(schema, limit);
    return withCaller(async (caller, request) => {
      const protocol = getProtocol(request);
      if (protocol < minProtocol) {
        throw new Failure(
          'updateRequired',
          `Update the app: this call needs the header ${PROTOCOL_HEADER}: ${minProtocol}.`,
        );
      }
      const put = await readPut(request);
      if (put.record.id !== idIn(request)) {
        throw new Failure('invalid', 'record.id: must be the id in the address');
      }
      return save(context, caller, { ...put, protocol });
    });
  }

  const deleting = (remove: typeof deleteTeam) =>
    withCaller((caller, request) => remove(context, ownKey(caller, idIn(request))));

  const publishing = (kind: Publishable) =>
    withCaller(async (caller, request) => {
      const key = ownKey(caller, idIn(request));
      const options = await readPublishRequest(request);
      return setPublication(context, kind, key, { published: true, ...options });
    });

  const unpublishing = (kind: Publishable) =>
    withCaller((caller, request) =>
      setPublication(context, kind, ownKey(caller, idIn(request)), { published: false }),
    );

  return Router()
    .put('/rule-sets/:id', saving(putSchema(ruleSetSchema), '20kb', putRuleSet))
    .delete('/rule-sets/:id', deleting(deleteRuleSet))
    .put('/teams/:id', saving(putSchema(teamSchema), '100kb', putTeam))
    .delete('/teams/:id', deleting(deleteTeam))
    .put('/matches/:id', saving(putSchema(matchRecordSchema), '100kb', putMatch))
    .delete('/matches/:id', deleting(deleteMatch))
    .post('/matches/:id/publish', publishing('match'))
    .delete('/matches/:id/publish', unpublishing('match'))
    .put(
      '/tournaments/:id',
      saving(putSchema(tournamentSchema), '3mb', putTournament, { minProtocol: 2 }),
    )
    .delete('/tournaments/:id', deleting(deleteTournament))
    .post('/tournaments/:id/publish', publishing('tournament'))
    .delete('/tournaments/:id/publish', unpublishing('tournament'));
}
