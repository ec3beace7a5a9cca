import { Router } from 'express';
import type * as z from 'zod';
import { matchRecordSchema } from '@/core/schemas/match';
import { publishRequestSchema, putSchema } from '@/core/schemas/sync';
import { teamSchema } from '@/core/schemas/team';
import { tournamentSchema } from '@/core/schemas/tournament';
import { ownKey } from '../auth/access';
import type { Caller } from '../auth/callers';
import type { Context } from '../context';
import { Failure } from '../failure';
import { bodyReader } from '../http/body';
import { callerHandlers, idIn } from '../http/requests';
import { deleteMatch, deleteTeam, deleteTournament } from '../sync/deleting';
import { setPublication, type Publishable } from '../sync/publishing';
import { putMatch, putTeam, putTournament, type Put } from '../sync/saving';

const readPublishRequest = bodyReader(publishRequestSchema, '1kb');

export function recordRoutes(context: Context) {
  const withCaller = callerHandlers(context);

  function saving<T extends { id: string }>(
    schema: z.ZodType<Put<T>>,
    limit: string,
    save: (context: Context, caller: Caller, put: Put<T>) => Promise<object | undefined>,
  ) {
    const readPut = bodyReader(schema, limit);
    return withCaller(async (caller, request) => {
      const put = await readPut(request);
      if (put.record.id !== idIn(request)) {
        throw new Failure('invalid', 'record.id: must be the id in the address');
      }
      return save(context, caller, put);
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
    .put('/teams/:id', saving(putSchema(teamSchema), '100kb', putTeam))
    .delete('/teams/:id', deleting(deleteTeam))
    .put('/matches/:id', saving(putSchema(matchRecordSchema), '20kb', putMatch))
    .delete('/matches/:id', deleting(deleteMatch))
    .post('/matches/:id/publish', publishing('match'))
    .delete('/matches/:id/publish', unpublishing('match'))
    .put('/tournaments/:id', saving(putSchema(tournamentSchema), '3mb', putTournament))
    .delete('/tournaments/:id', deleting(deleteTournament))
    .post('/tournaments/:id/publish', publishing('tournament'))
    .delete('/tournaments/:id/publish', unpublishing('tournament'));
}
