import { Router, type Request } from 'express';
import * as z from 'zod';
import { cursorSchema, pushRequestSchema } from '@/core/schemas/sync';
import type { Caller } from '../auth/callers';
import type { Context } from '../context';
import { checked } from '../failure';
import { bodyReader } from '../http/body';
import { callerHandlers, idIn, numeral } from '../http/requests';
import { accountChanges, noChanges } from '../sync/changes';
import { downloadMatch, storeEvents } from '../sync/events';
import { passChanges } from '../sync/passChanges';

const readPush = bodyReader(pushRequestSchema, '2mb');
const sinceSchema = z.object({ since: numeral(cursorSchema).default(0) });

/** A cursor ahead of the counter dates from before a backup was restored, so it starts again. */
function cursorIn(request: Request, { latestChange }: Caller) {
  const { since } = checked(sinceSchema, request.query);
  return since > latestChange ? 0 : since;
}

export function syncRoutes(context: Context) {
  const withCaller = callerHandlers(context);
  const { db } = context;

  return Router()
    .post(
      '/sync/events',
      withCaller(async (caller, request, response) => {
        const reply = await storeEvents(context, caller, await readPush(request));
        if (reply.merged) response.status(409);
        return reply;
      }),
    )
    .get(
      '/sync/changes',
      withCaller(async (caller, request) => {
        const since = cursorIn(request, caller);
        if (since === caller.latestChange) return noChanges(since);
        return caller.kind === 'pass'
          ? passChanges(db, caller, since)
          : accountChanges(db, caller, since);
      }),
    )
    .get(
      '/matches/:id',
      withCaller((caller, request) =>
        downloadMatch(context, caller, idIn(request), cursorIn(request, caller)),
      ),
    );
}
